import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/storage';
import {listKeys, readCachedValue, writeStoredValue} from '../storage/storedValue';

// The longest possible donor is about 2 KB of JSON, so a full shard stays well under Android's 1 MB.
const SHARD_CAPACITY = 250;

/** Documents in memory, with a copy in storage that is split so that one change rewrites one shard. */
export interface ShardedCollection<Item> {
  items: ReadonlyMap<string, Item>;
  /** Returns the ids of the items that were loaded, put or removed since the previous call. */
  takeChangedIds(): string[];
  /** Returns false if a shard was unreadable; its items are then absent. */
  loadShards(onShardLoaded?: () => void): Promise<boolean>;
  /** Ignores an item that equals the current one, which keeps its identity. */
  putItem(item: Item): void;
  removeItem(id: string): void;
  /** Writes the changed shards. A shard whose write fails is written by the next call. */
  persistShards(): Promise<void>;
}

interface Shard {
  key: string;
  ids: Set<string>;
  isDirty: boolean;
}

function hasCapacity({ids}: Shard): boolean {
  return ids.size < SHARD_CAPACITY;
}

export function createShardedCollection<Item extends {id: string}>(
  storage: KeyValueStorage,
  keyPrefix: string,
  itemSchema: z.ZodType<Item>,
): ShardedCollection<Item> {
  const shardSchema = z.array(itemSchema);
  const items = new Map<string, Item>();
  const shards: Shard[] = [];
  const changedIds: string[] = [];

  function addShard(): Shard {
    const shard = {key: keyPrefix + shards.length, ids: new Set<string>(), isDirty: false};
    shards.push(shard);
    return shard;
  }

  function findShard(id: string): Shard | undefined {
    return items.has(id) ? shards.find(({ids}) => ids.has(id)) : undefined;
  }

  /** Tries the last shard first, because a download fills the shards in order. */
  function findFreeShard(): Shard | undefined {
    return shards.slice(-1).find(hasCapacity) ?? shards.find(hasCapacity);
  }

  function setItem(shard: Shard, item: Item): void {
    items.set(item.id, item);
    shard.ids.add(item.id);
    changedIds.push(item.id);
  }

  async function loadShards(onShardLoaded?: () => void): Promise<boolean> {
    const shardCount = (await listKeys(storage, keyPrefix)).length;
    while (shards.length < shardCount) {
      const shard = addShard();
      const storedItems = await readCachedValue(storage, shard.key, shardSchema);
      shard.isDirty = storedItems === null;
      // An interrupted write can leave an item that was removed and added again in two shards.
      storedItems?.filter(({id}) => !items.has(id)).forEach(item => setItem(shard, item));
      onShardLoaded?.();
    }
    return shards.every(({isDirty}) => !isDirty);
  }

  function putItem(item: Item): void {
    const currentItem = items.get(item.id);
    if (currentItem && (currentItem === item || JSON.stringify(currentItem) === JSON.stringify(item))) {
      return;
    }
    const shard = findShard(item.id) ?? findFreeShard() ?? addShard();
    setItem(shard, item);
    shard.isDirty = true;
  }

  function removeItem(id: string): void {
    const shard = findShard(id);
    if (shard) {
      items.delete(id);
      shard.ids.delete(id);
      changedIds.push(id);
      shard.isDirty = true;
    }
  }

  // Shards are written in index order, so the stored indexes have no gap.
  async function persistShards(): Promise<void> {
    for (const shard of shards.filter(({isDirty}) => isDirty)) {
      const shardItems = [...shard.ids].map(id => items.get(id));
      await writeStoredValue(storage, shard.key, shardItems);
      shard.isDirty = false;
    }
  }

  return {items, takeChangedIds: () => changedIds.splice(0), loadShards, putItem, removeItem, persistShards};
}
