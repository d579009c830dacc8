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
import {createOutbox} from './outbox';
import type {Author} from './overlay';
import {downloadChangedDonors, recheckRecentDonors, storeOpenItems} from './pull';
import {createPush} from './push';
import type {SyncContext} from './syncContext';
import {createSyncStore, type SyncState} from './syncStore';

/** One member's donors and pending items on the phone: a cache of the server's, with an outbox applied on top. */
export interface Sync extends LocalEdits {
  store: StoreApi<SyncState>;
  /** Reads storage, once. Every other asynchronous method does so itself. */
  load(): Promise<void>;
  /** Sends the outbox. */
  push(): Promise<void>;
  /** Downloads the changed donors and the open items. */
  pull(): Promise<void>;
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
  const {store, publishState} = createSyncStore(cache, outbox, author);
  const limitOperations = pLimit(1);
  let isSuspended = false;

  function runExclusively<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return limitOperations(async () => {
      if (isSuspended) {
        throw new ConnectionError(`The sync of orgId ${author.orgId} is suspended`);
      }
      if (!store.getState().isLoaded) {
        await outbox.load();
        await cache.load();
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
    ...createLocalEdits(context, store),
    store,
    load: () => runExclusively(() => undefined),
    async push() {
      try {
        await pushAllEntries();
        store.setState({hasPushFailed: false});
      } catch (error) {
        store.setState({hasPushFailed: true});
        throw error;
      }
    },
    async pull() {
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
