import fc from 'fast-check';
import { updateChunks } from '@/services/sync/chunks';

const idArbitrary = fc.integer({ min: 0, max: 40 }).map(String);
const updateArbitrary = fc.record({
  changed: fc.uniqueArray(
    fc.record({
      id: idArbitrary,
      text: fc.nat(30_000).map(length => 'x'.repeat(length)),
    }),
    { selector: record => record.id },
  ),
  removedIds: fc.array(idArbitrary),
});

it('holds the same records as a map after any updates', () => {
  const property = fc.property(fc.array(updateArbitrary), updates => {
    const expected = new Map();
    let chunks = [];
    for (const { changed, removedIds } of updates) {
      changed.forEach(record => expected.set(record.id, record));
      removedIds.forEach(id => expected.delete(id));
      chunks = updateChunks(chunks, changed, new Set(removedIds));
    }

    expect(chunks.flat()).toHaveLength(expected.size);
    expect(
      chunks.flat().every(record => expected.get(record.id) === record),
    ).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});

it('replaces only the chunk of a changed record', () => {
  const chunks = [[{ id: 'a' }], [{ id: 'b' }, { id: 'c' }]];

  const updatedChunks = updateChunks(chunks, [{ id: 'b' }], new Set());

  expect(updatedChunks[0]).toBe(chunks[0]);
});

it('adds a new record to the smallest chunk', () => {
  const chunks = [[{ id: 'a' }, { id: 'b' }], [{ id: 'c' }]];

  const updatedChunks = updateChunks(chunks, [{ id: 'd' }], new Set());

  expect(updatedChunks).toEqual([chunks[0], [{ id: 'c' }, { id: 'd' }]]);
});
