import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';
import {type Donor, donorSchema} from '../../../domain/donor';
import {type PendingItem, pendingItemSchema} from '../../../domain/pendingItem';
import type {KeyValueStorage} from '../../platform/storage';
import {donorCursorSchema} from '../api/donors';
import {readCachedValue, writeStoredValue} from '../storage/storedValue';
import {createShardedCollection, type ShardedCollection} from './shardedCollection';

const PROGRESS_KEY = 'sync/progress';
const MERGED_IDS_KEY = 'sync/mergedDonorIds';

const progressSchema = z.object({
  donorCursor: donorCursorSchema.nullable(),
  /** The start of the range before `donorCursor` in which a write may still appear, or null. */
  recheckCursor: donorCursorSchema.nullable(),
  /** By the phone's clock. */
  cursorMovedAt: z.number(),
  /** Whether a download has ever reached the end. Until then, an empty list does not mean that there is none. */
  hasDownloadedDonors: z.boolean(),
  hasDownloadedPendingItems: z.boolean(),
});
type Progress = z.infer<typeof progressSchema>;

const INITIAL_PROGRESS: Progress = {
  donorCursor: null,
  recheckCursor: null,
  cursorMovedAt: 0,
  hasDownloadedDonors: false,
  hasDownloadedPendingItems: false,
};

/** The phone's copy of what the server has confirmed. Calls must not overlap. */
export interface Cache {
  /** Includes tombstones, so that a late response cannot restore a deleted donor. */
  donors: ShardedCollection<Donor>;
  pendingItems: ShardedCollection<PendingItem>;
  /** Awaits the storage before each shard, so that the JavaScript thread is free between two. */
  loadFromStorage(onShardLoaded?: () => void): Promise<void>;
  getProgress(): Progress;
  updateProgress(fields: Partial<Progress>): void;
  /** Ignores a version that is older than the cached one. */
  putDonor(donor: Donor): void;
  replacePendingItems(openItems: PendingItem[]): void;
  /** Returns the id under which the server keeps a donor that this phone created as `donorId`. */
  resolveDonorId(donorId: string): string;
  recordMergedDonor(localId: string, serverId: string): Promise<void>;
  persistChanges(): Promise<void>;
}

export function createCache(storage: KeyValueStorage): Cache {
  const donors = createShardedCollection(storage, 'sync/donors/', donorSchema);
  const pendingItems = createShardedCollection(storage, 'sync/pendingItems/', pendingItemSchema);
  let progress = INITIAL_PROGRESS;
  let storedProgress = INITIAL_PROGRESS;
  let mergedDonorIds: Record<string, string> = {};

  function updateProgress(fields: Partial<Progress>): void {
    progress = {...progress, ...fields};
  }

  async function writeProgress(newProgress: Progress): Promise<void> {
    if (!shallow(newProgress, storedProgress)) {
      await writeStoredValue(storage, PROGRESS_KEY, newProgress);
      storedProgress = newProgress;
    }
  }

  return {
    donors,
    pendingItems,
    async loadFromStorage(onShardLoaded) {
      mergedDonorIds = (await readCachedValue(storage, MERGED_IDS_KEY, z.record(z.string(), z.string()))) ?? {};
      storedProgress = (await readCachedValue(storage, PROGRESS_KEY, progressSchema)) ?? INITIAL_PROGRESS;
      const areDonorsIntact = await donors.loadShards(onShardLoaded);
      const areItemsIntact = await pendingItems.loadShards(onShardLoaded);
      if (!areDonorsIntact || !areItemsIntact) {
        // The cursor is reset before the unreadable shard is rewritten, so that a restart still downloads its donors.
        await writeProgress(INITIAL_PROGRESS);
      }
      progress = storedProgress;
    },
    getProgress: () => progress,
    updateProgress,
    putDonor(donor) {
      if (donor.updatedAt >= (donors.items.get(donor.id)?.updatedAt ?? 0)) {
        donors.putItem(donor);
      }
    },
    replacePendingItems(openItems) {
      const openIds = new Set(openItems.map(({id}) => id));
      [...pendingItems.items.keys()].filter(id => !openIds.has(id)).forEach(pendingItems.removeItem);
      openItems.forEach(pendingItems.putItem);
      updateProgress({hasDownloadedPendingItems: true});
    },
    resolveDonorId: donorId => mergedDonorIds[donorId] ?? donorId,
    async recordMergedDonor(localId, serverId) {
      const updatedIds = {...mergedDonorIds, [localId]: serverId};
      await writeStoredValue(storage, MERGED_IDS_KEY, updatedIds);
      mergedDonorIds = updatedIds;
    },
    async persistChanges() {
      await donors.persistShards();
      await pendingItems.persistShards();
      // The cursor is written after the shards, so it never passes a donor that is not stored.
      await writeProgress(progress);
    },
  };
}
