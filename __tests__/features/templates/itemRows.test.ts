import { buildEditorRows, moveItem } from '@/features/templates/utils/itemRows';

const ITEMS = ['pump', 'heatingUnit', 'pump'].map(equipmentKind => ({
  equipmentKind,
}));

it('groups items by equipment kind, with neighbours of the same kind', () => {
  expect(buildEditorRows(ITEMS)).toMatchObject([
    { kind: 'heatingUnit', itemCount: 1 },
    { index: 1, previousIndex: undefined, nextIndex: undefined },
    { kind: 'pump', itemCount: 2 },
    { index: 0, previousIndex: undefined, nextIndex: 2 },
    { index: 2, previousIndex: 0, nextIndex: undefined },
  ]);
});

it.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])(
  'moves the item at index %i to index %i',
  (fromIndex, toIndex, expectedItems) => {
    expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(
      expectedItems,
    );
  },
);
