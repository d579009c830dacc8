import {z} from 'zod';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import type {KeyValueStorage} from '../../platform/storage';
import {listKeys, readCachedValue, writeStoredValue} from '../storage/storedValue';
import {compareNewestFirst} from './mergeReceipts';

// Each receipt has its own key: together they can exceed the 1 MB limit of a value, and a change rewrites only one.
const RECEIPT_KEY_PREFIX = 'recentReceipts/';
const SYNCED_SEQ_KEY = 'recentReceiptsSyncedSeq';

function getReceiptKey({id}: Receipt): string {
  return RECEIPT_KEY_PREFIX + id;
}

/** Newest first. */
export async function readStoredReceipts(storage: KeyValueStorage): Promise<Receipt[]> {
  const keys = await listKeys(storage, RECEIPT_KEY_PREFIX);
  const receipts = await Promise.all(keys.map(key => readCachedValue(storage, key, receiptSchema)));
  const unreadableKeys = keys.filter((_key, index) => receipts[index] === null);
  if (unreadableKeys.length > 0) {
    // Without the synced seq, the next sync downloads the recent receipts again.
    await storage.removeMany([SYNCED_SEQ_KEY, ...unreadableKeys]);
  }
  return receipts.filter(receipt => receipt !== null).sort(compareNewestFirst);
}

/** Writes only the difference between `storedReceipts` and `receipts`. */
export async function replaceStoredReceipts(
  storage: KeyValueStorage,
  storedReceipts: Receipt[],
  receipts: Receipt[],
): Promise<void> {
  const receiptIds = new Set(receipts.map(({id}) => id));
  const changedReceipts = receipts.filter(receipt => !storedReceipts.includes(receipt));
  await Promise.all(changedReceipts.map(receipt => writeStoredValue(storage, getReceiptKey(receipt), receipt)));
  await storage.removeMany(storedReceipts.filter(({id}) => !receiptIds.has(id)).map(getReceiptKey));
}

/** Returns the `seq` up to which no recent receipt is missing from the storage, or 0 before the first sync. */
export async function readSyncedSeq(storage: KeyValueStorage): Promise<number> {
  return (await readCachedValue(storage, SYNCED_SEQ_KEY, z.int())) ?? 0;
}

export function writeSyncedSeq(storage: KeyValueStorage, seq: number): Promise<void> {
  return writeStoredValue(storage, SYNCED_SEQ_KEY, seq);
}
