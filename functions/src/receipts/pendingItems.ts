import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {ReceiptPayload} from '../../../domain/callables/receipts';
import {type PendingItem, pendingItemSchema} from '../../../domain/pendingItem';
import type {Receipt} from '../../../domain/receipt';
import {parseDocument, type Stored} from '../common/documents';
import {createCallableError} from '../common/errors';
import type {TransactionContext} from './transactionQueues';

export function requireOpenItem(
  snapshot: DocumentSnapshot | undefined,
  {pendingItemId, donorId}: ReceiptPayload,
): PendingItem {
  const item = parseDocument(pendingItemSchema, snapshot);
  if (item?.status === 'collected') {
    throw createCallableError(
      'failed-precondition',
      'PENDING_ITEM_ALREADY_COLLECTED',
      `The status of pendingItemId ${pendingItemId} must be open; found collected`,
    );
  }
  if (item?.status !== 'open' || item.donorId !== donorId) {
    throw createCallableError(
      'failed-precondition',
      'PENDING_ITEM_UNAVAILABLE',
      `pendingItemId ${pendingItemId} must name an open item of donorId ${donorId}`,
    );
  }
  return item;
}

export function closeItem(
  {transaction, getCollection, clock}: TransactionContext,
  item: PendingItem,
  {receiptId, amountPaise, shouldKeepRemainder}: ReceiptPayload,
): void {
  const items = getCollection('pendingItems');
  transaction.update(items.doc(item.id), {status: 'collected', receiptId, amountPaise: item.amountPaise});
  if (shouldKeepRemainder && amountPaise < item.amountPaise) {
    const remainderReference = items.doc();
    const remainder: Stored<PendingItem> = {
      ...item,
      id: remainderReference.id,
      amountPaise: item.amountPaise - amountPaise,
      status: 'open',
      receiptId: null,
      createdAt: clock.now(),
    };
    transaction.create(remainderReference, remainder);
  }
}

/** Returns the item that `receipt` closed, with `amountPaise` reduced to the part that the receipt covered. */
export async function readCoveredItem(
  {transaction, getCollection}: TransactionContext,
  {pendingItemId, amountPaise}: Receipt,
): Promise<PendingItem | null> {
  if (pendingItemId === null) {
    return null;
  }
  const item = parseDocument(
    pendingItemSchema,
    await transaction.get(getCollection('pendingItems').doc(pendingItemId)),
  );
  return item && {...item, amountPaise: Math.min(item.amountPaise, amountPaise)};
}

export function reopenItem({transaction, getCollection}: TransactionContext, {id, amountPaise}: PendingItem): void {
  transaction.update(getCollection('pendingItems').doc(id), {status: 'open', receiptId: null, amountPaise});
}
