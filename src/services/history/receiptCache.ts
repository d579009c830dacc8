import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Receipt} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import type {Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {RECENT_RECEIPT_COUNT, watchRecentReceipts} from '../api/receiptChanges';
import {reportUnexpectedError} from '../expectedError';
import type {Workspace} from '../storage/workspace';
import {mergeReceipts} from './mergeReceipts';
import {readStoredReceipts, readSyncedSeq, replaceStoredReceipts, writeSyncedSeq} from './storedReceipts';

export interface ReceiptCache {
  /** The stored receipts and all that were recorded since the launch, newest first. */
  store: StoreApi<Receipt[]>;
  /** Updates `store` at once, and resolves when the most recent receipts are on the phone. It never rejects. */
  recordReceipt(receipt: Receipt): Promise<void>;
  /** Follows the receipts of `scope` that were issued or cancelled on any phone since the last sync. */
  startSync(scope: ReceiptCriteria): Unsubscribe;
}

export function createReceiptCache(
  {firebase, crashReporter}: Pick<PlatformServices, 'firebase' | 'crashReporter'>,
  {orgId, storage}: Pick<Workspace, 'orgId' | 'storage'>,
): ReceiptCache {
  const store = createStore<Receipt[]>(() => []);
  const enqueueTask = pLimit(1);
  let storedReceipts: Receipt[] = [];

  // The listeners of a removed member are rejected, which is expected; the session handles the removal.
  function reportError(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
  }

  function mergeIntoStore(updates: Receipt[]): void {
    store.setState(receipts => mergeReceipts(receipts, updates), true);
  }

  async function loadReceipts(): Promise<void> {
    storedReceipts = await readStoredReceipts(storage);
    mergeIntoStore(storedReceipts);
  }

  async function saveReceipts(syncedSeq: number | undefined): Promise<void> {
    const recentReceipts = store.getState().slice(0, RECENT_RECEIPT_COUNT);
    await replaceStoredReceipts(storage, storedReceipts, recentReceipts);
    storedReceipts = recentReceipts;
    if (syncedSeq !== undefined) {
      await writeSyncedSeq(storage, syncedSeq);
    }
  }

  function recordReceipts(receipts: Receipt[], syncedSeq?: number): Promise<void> {
    mergeIntoStore(receipts);
    return enqueueTask(saveReceipts, syncedSeq).catch(reportError);
  }

  async function subscribeToChanges(scope: ReceiptCriteria): Promise<Unsubscribe[]> {
    const syncedSeq = await readSyncedSeq(storage);
    const subscriptions = [
      watchRecentReceipts(firebase, orgId, scope, syncedSeq + 1).subscribe({
        next: receipts => recordReceipts(receipts, receipts[0]?.seq),
        error: reportError,
      }),
    ];
    const oldestReceipt = storedReceipts.at(-1);
    if (oldestReceipt) {
      const cancellations = watchRecentReceipts(firebase, orgId, {...scope, status: 'cancelled'}, oldestReceipt.seq);
      subscriptions.push(cancellations.subscribe({next: recordReceipts, error: reportError}));
    }
    return subscriptions;
  }

  enqueueTask(loadReceipts).catch(reportError);

  return {
    store,
    recordReceipt: receipt => recordReceipts([receipt]),
    startSync(scope) {
      const subscriptions = enqueueTask(subscribeToChanges, scope);
      return () => void subscriptions.then(unsubscribes => unsubscribes.forEach(unsubscribe => unsubscribe()));
    },
  };
}
