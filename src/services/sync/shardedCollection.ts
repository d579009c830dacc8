import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/storage';
import {readCachedValue, writeStoredValue} from '../storage/storedValue';

// The longest possible donor is about 2 KB of JSON, so a full shard stays well under Android's 1 MB.
const SHARD_CAPACITY = 250;

/** Documents in memory, with a copy in storage that is split so that one change rewrites one shard. */
export interface ShardedCollection<Item> {
  items: ReadonlyMap<string, Item>;
  /** Increases whenever `items` changes. */
  getRevision(): number;
  /** Returns false if a shard was unreadable; its items are then absent. */
  load(): Promise<boolean>;
  /** Ignores an item that equals the current one, which keeps its identity. */
  put(item: Item): void;
  remove(id: string): void;
  /** Writes the changed shards. A shard whose write fails is written by the next call. */
  persist(): Promise<void>;
}

interface Shard {
  key: string;
  ids: Set<string>;
  isDirty: boolean;
}

export function createShardedCollection<Item extends {id: string}>(
  storage: KeyValueStorage,
  keyPrefix: string,
  itemSchema: z.ZodType<Item>,
): ShardedCollection<Item> {
  const shardSchema = z.array(itemSchema);
  const items = new Map<string, Item>();
  const shards: Shard[] = [];
  let revision = 0;

  function addShard(): Shard {
    const shard = {key: keyPrefix + shards.length, ids: new Set<string>(), isDirty: false};
    shards.push(shard);
    return shard;
  }

  function findShard(id: string): Shard | undefined {
    return items.has(id) ? shards.find(({ids}) => ids.has(id)) : undefined;
  }

  async function load(): Promise<boolean> {
    const shardCount = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix)).length;
    while (shards.length < shardCount) {
      const shard = addShard();
      const storedItems = await readCachedValue(storage, shard.key, shardSchema);
      shard.isDirty = storedItems === null;
      // An interrupted write can leave an item that was removed and added again in two shards.
      for (const item of storedItems?.filter(({id}) => !items.has(id)) ?? []) {
        items.set(item.id, item);
        shard.ids.add(item.id);
      }
    }
    revision += 1;
    return shards.every(({isDirty}) => !isDirty);
  }

  function put(item: Item): void {
    const currentItem = items.get(item.id);
    if (currentItem && JSON.stringify(currentItem) === JSON.stringify(item)) {
      return;
    }
    const shard = findShard(item.id) ?? shards.find(({ids}) => ids.size < SHARD_CAPACITY) ?? addShard();
    items.set(item.id, item);
    shard.ids.add(item.id);
    shard.isDirty = true;
    revision += 1;
  }

  function remove(id: string): void {
    const shard = findShard(id);
    if (shard) {
      items.delete(id);
      shard.ids.delete(id);
      shard.isDirty = true;
      revision += 1;
    }
  }

  // Shards are written in index order, so the stored indexes have no gap.
  async function persist(): Promise<void> {
    for (const shard of shards.filter(({isDirty}) => isDirty)) {
      const shardItems = [...shard.ids].map(id => items.get(id));
      await writeStoredValue(storage, shard.key, shardItems);
      shard.isDirty = false;
    }
  }

  return {items, getRevision: () => revision, load, put, remove, persist};
}
