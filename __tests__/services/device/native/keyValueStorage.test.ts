import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { setInstallationFlag } from '@/services/device/native/installationFlags';
import { createKeyValueStorage } from '@/services/device/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('plantroom');
const storage = createKeyValueStorage();
const manyKeys = Array.from({ length: 2000 }, (_, index) => `key-${index}`);
const manyEntries = Object.fromEntries(manyKeys.map(key => [key, key]));

beforeEach(() => database.clear());
afterEach(() => jest.restoreAllMocks());

test('getMany returns null for an absent key', async () => {
  await storage.setMany({ present: 'value' });

  expect(await storage.getMany(['present', 'absent'])).toEqual({
    present: 'value',
    absent: null,
  });
});

test('getMany reads in batches below the SQLite variable limit', async () => {
  await storage.setMany(manyEntries);
  const getMany = jest.spyOn(database, 'getMany');

  expect(await storage.getMany(manyKeys)).toEqual(manyEntries);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
    900, 900, 200,
  ]);
});

test('setMany writes all entries in one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany(manyEntries);

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('removeMany removes the keys of every batch', async () => {
  await storage.setMany({ ...manyEntries, kept: 'value' });

  await storage.removeMany(manyKeys);

  expect(await storage.getAllKeys()).toEqual(['kept']);
});

test('getAllKeys omits the installation flags', async () => {
  await setInstallationFlag('tokenWritten');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed write rejects', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(storage.setMany({ key: 'value' })).rejects.toThrow(
    'SQLITE_FULL',
  );
});
