import {createHash} from 'node:crypto';

/** Wraps around, so any `index` is valid for a list that is not empty. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Selects pseudo-randomly. The same `key` selects the same item, so every run seeds the same figures. */
export function selectItem<Item>(items: readonly Item[], key: string): Item {
  return getItem(items, createHash('sha256').update(key).digest().readUInt32BE());
}
