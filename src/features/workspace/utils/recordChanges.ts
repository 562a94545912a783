import isEqual from 'fast-deep-equal';
import type { FieldValues } from 'react-hook-form';

export function getChangedFields<Values extends FieldValues>(
  baseValues: Values,
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !isEqual(value, baseValues[name]),
    ),
  ) as Partial<Values>;
}

type ListItem = string | { id?: string | null };

/** An item that the server has not stored yet is identified by its content. */
function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : (item.id ?? JSON.stringify(item));
}

function indexItems(items: ListItem[]): Map<string, ListItem> {
  return new Map(items.map(item => [getItemKey(item), item]));
}

/** A write replaces the whole list, so it must also carry the remote changes. */
function mergeLists(
  baseItems: ListItem[],
  localItems: ListItem[],
  remoteItems: ListItem[],
): ListItem[] {
  const baseByKey = indexItems(baseItems);
  const localByKey = indexItems(localItems);
  const remoteByKey = indexItems(remoteItems);
  const keptItems = localItems.flatMap(item => {
    const key = getItemKey(item);
    if (!baseByKey.has(key)) {
      return [item];
    }
    const remoteItem = remoteByKey.get(key);
    if (remoteItem === undefined) {
      return [];
    }
    return [isEqual(item, baseByKey.get(key)) ? remoteItem : item];
  });
  const addedItems = remoteItems.filter(item => {
    const key = getItemKey(item);
    return !baseByKey.has(key) && !localByKey.has(key);
  });
  return [...keptItems, ...addedItems];
}

/** Applies the changes from `baseValues` to `localValues` on top of `remoteValues`. */
export function mergeChanges<Values extends FieldValues>(
  baseValues: Values,
  localValues: Values,
  remoteValues: Values,
): Values {
  const changes = Object.entries(getChangedFields(baseValues, localValues)).map(
    ([name, value]) => [
      name,
      Array.isArray(value)
        ? mergeLists(baseValues[name], value, remoteValues[name])
        : value,
    ],
  );
  return { ...remoteValues, ...Object.fromEntries(changes) };
}
