import {shallow} from 'zustand/vanilla/shallow';

/** `previous` is undefined for an insertion, and `current` for a removal. */
export interface ItemChange<Item> {
  previous: Item | undefined;
  current: Item | undefined;
}

/** An update costs a binary search for each changed item, and a native copy of the array. */
interface SortedList<Item> {
  itemsById: ReadonlyMap<string, Item>;
  /** The array is never modified; it is replaced when an item changes. */
  getItems(): Item[];
  /** Replaces the item of each id with `getItem(id)`, or removes it if that is undefined. Returns what differed. */
  updateItems(ids: string[], getItem: (id: string) => Item | undefined): ItemChange<Item>[];
}

/**
 * Orders by the code units of `getSortKey`, which must be unique. Hermes runs localeCompare through the operating
 * system, which is too slow for thousands of names.
 */
export function createSortedList<Item extends object>(getSortKey: (item: Item) => string): SortedList<Item> {
  const itemsById = new Map<string, Item>();
  const sortKeysByItem = new Map<Item | undefined, string>();
  let items: Item[] = [];

  function findLowerBound(sortKey: string, startIndex: number): number {
    let low = startIndex;
    let high = items.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((sortKeysByItem.get(items[middle]) ?? '') < sortKey) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  /** Each value, of one item or none, replaces the item that has its sort key or is inserted at that key. */
  function mergeReplacements(replacementsByKey: Map<string, Item[]>): Item[] {
    const segments: Item[][] = [];
    let startIndex = 0;
    for (const sortKey of [...replacementsByKey.keys()].sort()) {
      const index = findLowerBound(sortKey, startIndex);
      segments.push(items.slice(startIndex, index), replacementsByKey.get(sortKey) ?? []);
      startIndex = sortKeysByItem.get(items[index]) === sortKey ? index + 1 : index;
    }
    // Unlike flat, concat copies each segment as a block.
    return new Array<Item>().concat(...segments, items.slice(startIndex));
  }

  function updateItems(ids: string[], getItem: (id: string) => Item | undefined): ItemChange<Item>[] {
    const changes: ItemChange<Item>[] = [];
    const replacementsByKey = new Map<string, Item[]>();
    for (const id of ids) {
      const previous = itemsById.get(id);
      const current = getItem(id);
      if (shallow(previous, current)) {
        continue;
      }
      if (previous) {
        itemsById.delete(id);
        replacementsByKey.set(getSortKey(previous), []);
      }
      if (current) {
        const sortKey = getSortKey(current);
        itemsById.set(id, current);
        sortKeysByItem.set(current, sortKey);
        replacementsByKey.set(sortKey, [current]);
      }
      changes.push({previous, current});
    }
    if (changes.length > 0) {
      items = mergeReplacements(replacementsByKey);
      changes.forEach(({previous}) => sortKeysByItem.delete(previous));
    }
    return changes;
  }

  return {itemsById, getItems: () => items, updateItems};
}
