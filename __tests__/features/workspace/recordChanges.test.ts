import {
  getChangedFields,
  mergeChanges,
} from '@/features/workspace/utils/recordChanges';

const PUMP = { id: 'pump', label: 'Pump' };
const VALVE = { id: 'valve', label: 'Valve' };
const METER = { id: 'meter', label: 'Meter' };

function mergeItems({ base, local, remote }) {
  return mergeChanges({ items: base }, { items: local }, { items: remote })
    .items;
}

it('compares fields by value', () => {
  const changes = getChangedFields(
    { name: 'Birch', items: [PUMP] },
    { name: 'Elm', items: [{ ...PUMP }] },
  );

  expect(changes).toEqual({ name: 'Elm' });
});

it('keeps a local change and takes the remote value of every other field', () => {
  const merged = mergeChanges(
    { name: 'Birch', notes: '' },
    { name: 'Elm', notes: '' },
    { name: 'Oak', notes: 'Key at reception' },
  );

  expect(merged).toEqual({ name: 'Elm', notes: 'Key at reception' });
});

it.each([
  [
    'keeps the additions of both sides',
    { base: [], local: [{ label: 'New' }], remote: [PUMP] },
    [{ label: 'New' }, PUMP],
  ],
  [
    'keeps the removals of both sides',
    {
      base: [PUMP, VALVE, METER],
      local: [PUMP, VALVE],
      remote: [VALVE, METER],
    },
    [VALVE],
  ],
  [
    'keeps the item edits of both sides',
    {
      base: [PUMP, VALVE],
      local: [{ ...PUMP, label: 'P-1' }, VALVE],
      remote: [PUMP, { ...VALVE, label: 'V-1' }],
    },
    [
      { ...PUMP, label: 'P-1' },
      { ...VALVE, label: 'V-1' },
    ],
  ],
  [
    'lists an ID that both sides added once',
    { base: ['a'], local: ['a', 'b'], remote: ['a', 'b', 'c'] },
    ['a', 'b', 'c'],
  ],
  [
    'replaces a queued item with its stored copy',
    {
      base: [{ label: 'Pump' }],
      local: [{ label: 'Pump' }, { label: 'New' }],
      remote: [PUMP],
    },
    [{ label: 'New' }, PUMP],
  ],
])('a list merge %s', (_name, lists, expectedItems) => {
  expect(mergeItems(lists)).toEqual(expectedItems);
});
