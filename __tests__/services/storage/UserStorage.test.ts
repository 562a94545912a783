import { UserStorage } from '@/services/storage/UserStorage';

import { createMemoryStorage } from '../../support/memoryStores';

const ANDROID_ROW_BYTES = 2_000_000;

let device;
let storage;

beforeEach(() => {
  device = createMemoryStorage();
  storage = new UserStorage(device, 'user-1');
});

describe.each([
  ['three-byte characters', '€'.repeat(1_500_000)],
  ['surrogate pairs', '🔧'.repeat(1_000_000)],
])('a value above 2 MB of %s', (_, largeValue) => {
  beforeEach(() => storage.write({ 'drafts/1': largeValue }));

  it('is stored in rows that Android can read', () => {
    const sizes = [...device.values.values()].map(row =>
      Buffer.byteLength(row),
    );

    expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_BYTES);
  });

  it('is read back whole after its rows were encoded as UTF-8', async () => {
    device.values.forEach((row, key) =>
      device.values.set(key, Buffer.from(row).toString()),
    );

    const values = await storage.readByPrefix('drafts/');

    expect([...values.values()].map(value => value === largeValue)).toEqual([
      true,
    ]);
  });

  it('is replaced by a short value', async () => {
    await storage.write({ 'drafts/1': 'short' });

    expect(await storage.read('drafts/1')).toBe('short');
  });

  it('leaves no row when it is removed', async () => {
    await storage.remove(['drafts/1']);

    expect(device.values.size).toBe(0);
  });
});
