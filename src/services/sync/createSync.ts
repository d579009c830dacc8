import pLimit from 'p-limit';
import type {StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../../platform/device';
import type {KeyValueStorage} from '../../platform/storage';
import {ConnectionError} from '../api/apiError';
import type {DonorApi} from '../api/donors';
import {createCache} from './cache';
import {getDocumentId} from './change';
import {coalesceCalls} from './coalesceCalls';
import {createLocalEdits, type LocalEdits} from './localEdits';
import {createLocalView, type DonorLookups} from './localView';
import {createOutbox} from './outbox';
import type {Author} from './overlay';
import {downloadChangedDonors, recheckRecentDonors, storeOpenItems} from './pull';
import {createPush} from './push';
import type {SyncContext} from './syncContext';
import {createSyncStore, type SyncState} from './syncStore';

/** One member's donors and pending items on the phone: a cache of the server's, with an outbox applied on top. */
export interface Sync extends LocalEdits, DonorLookups {
  store: StoreApi<SyncState>;
  /** Reads storage, once. Every other asynchronous method does so itself. */
  loadFromStorage(): Promise<void>;
  /** Sends the outbox. */
  pushChanges(): Promise<void>;
  /** Downloads the changed donors and the open items. */
  pullChanges(): Promise<void>;
  /** Finds donors whose write committed after a pull had passed its `updatedAt`. */
  recheckDonors(): Promise<void>;
  /** Sends the queued entries that a receipt refers to, and returns the donor's id on the server. */
  sendDependencies(ids: {donorId: string; pendingItemId?: string | null}): Promise<{donorId: string}>;
  /** Applies the server's changes as they happen. */
  watchServer(onError: (error: unknown) => void): Unsubscribe;
  /** While suspended, no request starts and no response is stored: another instance may own the storage. */
  setSuspended(isSuspended: boolean): void;
}

export function createSync(storage: KeyValueStorage, api: DonorApi, author: Author): Sync {
  const cache = createCache(storage);
  const outbox = createOutbox(storage);
  const view = createLocalView(cache, outbox, author);
  const {store, publishState} = createSyncStore(cache, outbox, view);
  const limitOperations = pLimit(1);
  let isSuspended = false;

  function runExclusively<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return limitOperations(async () => {
      if (isSuspended) {
        throw new ConnectionError(`The sync of orgId ${author.orgId} is suspended`);
      }
      if (!store.getState().isLoaded) {
        await outbox.loadEntries();
        // Merging each shard into the view as it is read avoids one long sort of every donor.
        await cache.loadFromStorage(view.applyChanges);
        publishState();
      }
      try {
        return await operation();
      } finally {
        publishState();
      }
    });
  }

  const context: SyncContext = {orgId: author.orgId, api, cache, outbox, runExclusively};
  const pushEntries = createPush(context);
  const pushAllEntries = coalesceCalls(() => pushEntries(() => true));
  const pullDonors = coalesceCalls(() => downloadChangedDonors(context));

  return {
    ...createLocalEdits(context, view),
    findDonor: view.findDonor,
    findDonorByMobile: view.findDonorByMobile,
    store,
    loadFromStorage: () => runExclusively(() => undefined),
    async pushChanges() {
      try {
        await pushAllEntries();
        store.setState({hasPushFailed: false});
      } catch (error) {
        store.setState({hasPushFailed: true});
        throw error;
      }
    },
    async pullChanges() {
      store.setState({pullError: null});
      try {
        await Promise.all([pullDonors(), api.fetchOpenItems().then(items => storeOpenItems(context, items))]);
      } catch (error) {
        store.setState({pullError: error});
        throw error;
      }
    },
    recheckDonors: coalesceCalls(() => recheckRecentDonors(context)),
    async sendDependencies({donorId, pendingItemId}) {
      await pushEntries(({change}) => [cache.resolveDonorId(donorId), pendingItemId].includes(getDocumentId(change)));
      return {donorId: cache.resolveDonorId(donorId)};
    },
    watchServer(onError) {
      const subscriptions = [
        api.latestDonorSource.subscribe({next: () => pullDonors().catch(onError), error: onError}),
        api.openItemsSource.subscribe({next: items => storeOpenItems(context, items).catch(onError), error: onError}),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    setSuspended(value) {
      isSuspended = value;
    },
  };
}
