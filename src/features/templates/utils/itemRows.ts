import { EQUIPMENT_KINDS } from '@/shared/constants';

import type { ItemValues } from './templateForm';

interface HeaderRow {
  type: 'header';
  kind: ItemValues['equipmentKind'];
  itemCount: number;
}

export interface ItemRow {
  type: 'item';
  item: ItemValues;
  /** Indexes into the template's items. The neighbours are of the same kind. */
  index: number;
  previousIndex: number | undefined;
  nextIndex: number | undefined;
}

export type EditorRow = HeaderRow | ItemRow;

/** Groups `items` by equipment kind, with a header before each non-empty group. */
export function buildEditorRows(items: ItemValues[]): EditorRow[] {
  const entries = items.map((item, index) => ({ item, index }));
  return EQUIPMENT_KINDS.flatMap((kind): EditorRow[] => {
    const group = entries.filter(({ item }) => item.equipmentKind === kind);
    const itemRows = group.map((entry, groupIndex): ItemRow => ({
      type: 'item',
      ...entry,
      previousIndex: group[groupIndex - 1]?.index,
      nextIndex: group[groupIndex + 1]?.index,
    }));
    return group.length > 0
      ? [{ type: 'header', kind, itemCount: group.length }, ...itemRows]
      : [];
  });
}

export function getRowKey(row: EditorRow): string {
  return row.type === 'header' ? row.kind : row.item.id || String(row.index);
}

export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
