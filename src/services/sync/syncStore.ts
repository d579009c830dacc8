import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Cache} from './cache';
import {isDonorChange} from './change';
import {isReadable, type Outbox, type UnsentChange} from './outbox';
import {type Author, type LocalDonor, type LocalPendingItem, overlayDonors, overlayPendingItems} from './overlay';
import {comparePendingItems, updateSortedDonors} from './sorting';

export interface SyncState {
  /** Whether the outbox and the cache have been read from storage. */
  isLoaded: boolean;
  /** Sorted by name. Includes archived donors. */
  donors: LocalDonor[];
  /** Includes tombstones. */
  donorsById: ReadonlyMap<string, LocalDonor>;
  pendingItems: LocalPendingItem[];
  unsentChanges: UnsentChange[];
  hasDownloadedDonors: boolean;
  hasDownloadedPendingItems: boolean;
  /** Why the latest download failed, or null. */
  pullError: unknown;
  /** Whether the latest attempt to send the outbox failed. */
  hasPushFailed: boolean;
}

interface SyncStore {
  store: StoreApi<SyncState>;
  /** Rebuilds the state from the cache and the outbox. A list whose inputs are unchanged keeps its identity. */
  publishState(): void;
}

export function createSyncStore(cache: Cache, outbox: Outbox, author: Author): SyncStore {
  const store = createStore<SyncState>(() => ({
    isLoaded: false,
    donors: [],
    donorsById: new Map(),
    pendingItems: [],
    unsentChanges: [],
    hasDownloadedDonors: false,
    hasDownloadedPendingItems: false,
    pullError: null,
    hasPushFailed: false,
  }));
  let previousDonorInputs: unknown[] = [];
  let previousItemInputs: unknown[] = [];

  function publishState(): void {
    const {hasDownloadedDonors, hasDownloadedPendingItems} = cache.getProgress();
    const unsentChanges = outbox.getUnsentChanges();
    const entries = unsentChanges.filter(isReadable);
    const state = {...store.getState(), isLoaded: true, unsentChanges, hasDownloadedDonors, hasDownloadedPendingItems};

    const donorInputs = [cache.donors.getRevision(), ...entries.filter(({change}) => isDonorChange(change))];
    if (!shallow(donorInputs, previousDonorInputs)) {
      const donorsById = overlayDonors(cache.donors.items, entries, author, cache.resolveDonorId);
      state.donors = updateSortedDonors(state.donors, state.donorsById, donorsById);
      state.donorsById = donorsById;
      previousDonorInputs = donorInputs;
    }
    const itemInputs = [cache.pendingItems.getRevision(), unsentChanges];
    if (!shallow(itemInputs, previousItemInputs)) {
      const items = overlayPendingItems(cache.pendingItems.items, entries, author, cache.resolveDonorId);
      state.pendingItems = items.sort(comparePendingItems);
      previousItemInputs = itemInputs;
    }
    store.setState(state);
  }

  return {store, publishState};
}
