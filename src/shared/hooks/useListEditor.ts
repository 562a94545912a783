import { useState } from 'react';

import { useDisclosure } from './useDisclosure';

/** Adds, edits and removes the items of a form's list, one at a time, in a sheet. */
export function useListEditor<Item>(
  items: Item[],
  onChange: (items: Item[]) => void,
) {
  const sheet = useDisclosure();
  // Holds a copy, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<{
    index: number;
    item: Item;
  } | null>(null);

  function commitItems(nextItems: Item[]): void {
    // A second tap during the closing animation must not apply twice.
    if (sheet.isOpen) {
      onChange(nextItems);
      sheet.close();
    }
  }

  return {
    isOpen: sheet.isOpen,
    close: sheet.close,
    /** Undefined while a new item is added. */
    selectedItem: selection?.item,
    openNewItem(): void {
      setSelection(null);
      sheet.open();
    },
    openItem(item: Item, index: number): void {
      setSelection({ index, item });
      sheet.open();
    },
    saveItem(item: Item): void {
      commitItems(
        selection
          ? items.map((other, index) =>
              index === selection.index ? item : other,
            )
          : [...items, item],
      );
    },
    removeItem(): void {
      commitItems(items.filter((_, index) => index !== selection?.index));
    },
  };
}

export type ListEditor<Item> = ReturnType<typeof useListEditor<Item>>;
