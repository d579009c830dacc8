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
  const remainderReference = shouldKeepRemainder && amountPaise < item.amountPaise ? items.doc() : null;
  transaction.update(items.doc(item.id), {
    status: 'collected',
    receiptId,
    amountPaise: item.amountPaise,
    remainderItemId: remainderReference?.id ?? item.remainderItemId ?? null,
  });
  if (remainderReference) {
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

async function readItem(
  {transaction, getCollection}: TransactionContext,
  itemId: string | null | undefined,
): Promise<PendingItem | null> {
  return itemId
    ? parseDocument(pendingItemSchema, await transaction.get(getCollection('pendingItems').doc(itemId)))
    : null;
}

/** Returns the item that `receipt` closed, with `amountPaise` reduced to the part that the receipt covered. */
export async function readCoveredItem(
  context: TransactionContext,
  {pendingItemId, amountPaise}: Receipt,
): Promise<PendingItem | null> {
  const item = await readItem(context, pendingItemId);
  return item && {...item, amountPaise: Math.min(item.amountPaise, amountPaise)};
}

/** Closes `item` for a replacement receipt. A change of the amount is transferred from or to its open remainder. */
export async function closeCorrectedItem(
  context: TransactionContext,
  item: PendingItem,
  payload: ReceiptPayload,
): Promise<void> {
  const differencePaise = payload.amountPaise - item.amountPaise;
  const isRemainderAffected = differencePaise > 0 || payload.shouldKeepRemainder;
  const remainder = isRemainderAffected ? await readItem(context, item.remainderItemId) : null;
  if (remainder?.status !== 'open' || remainder.donorId !== item.donorId) {
    closeItem(context, item, payload);
    return;
  }
  const transferPaise = Math.min(differencePaise, remainder.amountPaise);
  context.transaction.update(
    context.getCollection('pendingItems').doc(remainder.id),
    transferPaise < remainder.amountPaise ? {amountPaise: remainder.amountPaise - transferPaise} : {status: 'dropped'},
  );
  closeItem(context, {...item, amountPaise: item.amountPaise + transferPaise}, payload);
}

export function reopenItem({transaction, getCollection}: TransactionContext, {id, amountPaise}: PendingItem): void {
  transaction.update(getCollection('pendingItems').doc(id), {status: 'open', receiptId: null, amountPaise});
}
