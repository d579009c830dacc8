import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Cache} from './cache';
import type {LocalView} from './localView';
import type {Outbox, UnsentChange} from './outbox';
import type {LocalDonor, LocalPendingItem} from './overlay';

export interface SyncState {
  /** Whether the outbox and the cache have been read from storage. */
  isLoaded: boolean;
  /** Sorted by name. Includes archived donors. */
  donors: LocalDonor[];
  /** The donors that the latest change of `donors` added or replaced. */
  changedDonors: LocalDonor[];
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
  /** Updates the state from the cache and the outbox. A list with no changed document keeps its identity. */
  publishState(): void;
}

export function createSyncStore(cache: Cache, outbox: Outbox, view: LocalView): SyncStore {
  const store = createStore<SyncState>(() => ({
    isLoaded: false,
    donors: [],
    changedDonors: [],
    pendingItems: [],
    unsentChanges: [],
    hasDownloadedDonors: false,
    hasDownloadedPendingItems: false,
    pullError: null,
    hasPushFailed: false,
  }));

  function publishState(): void {
    view.applyChanges();
    const donors = view.getDonors();
    const {hasDownloadedDonors, hasDownloadedPendingItems} = cache.getProgress();
    store.setState(state => ({
      isLoaded: true,
      donors,
      changedDonors: donors === state.donors ? state.changedDonors : view.takeChangedDonors(),
      pendingItems: view.getPendingItems(),
      unsentChanges: outbox.getUnsentChanges(),
      hasDownloadedDonors,
      hasDownloadedPendingItems,
    }));
  }

  return {store, publishState};
}
