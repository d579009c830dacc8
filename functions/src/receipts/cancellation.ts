import {type DocumentSnapshot, FieldValue} from 'firebase-admin/firestore';
import type {Donor} from '../../../domain/donor';
import type {Member} from '../../../domain/member';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import {parseDocument} from '../common/documents';
import {createCallableError} from '../common/errors';
import {deleteMedia} from '../media/storage';
import {updateTotals} from './totals';
import type {TransactionContext} from './transactionQueues';
import {updateUtrIndex} from './utrIndex';

interface Cancellation {
  owner: Member;
  reason: string;
  replacedBy: Receipt['replacedBy'];
  donorLastReceipt: Donor['lastReceipt'];
}

export function requireReceipt(snapshot: DocumentSnapshot | undefined): Receipt {
  const receipt = parseDocument(receiptSchema, snapshot);
  if (!receipt) {
    throw createCallableError('not-found', 'RECEIPT_NOT_FOUND', `receiptId ${snapshot?.id} must name a receipt`);
  }
  return receipt;
}

/** Returns the value of the donor's `lastReceipt` after `receipt` is cancelled. */
export async function readDonorLastReceipt(
  {transaction, getCollection}: TransactionContext,
  receipt: Receipt,
): Promise<Donor['lastReceipt']> {
  const {docs} = await transaction.get(
    getCollection('receipts')
      .where('donorId', '==', receipt.donorId)
      .where('status', '==', 'issued')
      .orderBy('seq', 'desc')
      .limit(2),
  );
  const lastReceipt = parseDocument(
    receiptSchema,
    docs.find(({id}) => id !== receipt.id),
  );
  return lastReceipt && {amountPaise: lastReceipt.amountPaise, eventId: lastReceipt.eventId};
}

/** Cancels `receipt`, subtracts it from every total and returns its new state. Its number stays consumed. */
export function writeCancellation(
  context: TransactionContext,
  receipt: Receipt,
  {owner, reason, replacedBy, donorLastReceipt}: Cancellation,
): Receipt {
  const {transaction, organizationReference, getCollection, clock} = context;
  const now = clock.now();
  const changes = {
    status: 'cancelled',
    cancelReason: reason,
    cancelledBy: owner.uid,
    cancelledByName: owner.name,
    replacedBy,
    pdfPath: null,
  } as const;
  const cancelledReceipt = {...receipt, ...changes, cancelledAt: now.getTime()};
  transaction.update(getCollection('receipts').doc(receipt.id), {...changes, cancelledAt: now});
  transaction.update(getCollection('donors').doc(receipt.donorId), {
    totalAmount: FieldValue.increment(-receipt.amountPaise),
    lastReceipt: donorLastReceipt,
    updatedAt: FieldValue.serverTimestamp(),
  });
  updateTotals(context, cancelledReceipt);
  updateUtrIndex(context, cancelledReceipt);
  if (receipt.pdfPath !== null) {
    deleteMedia(transaction, organizationReference.firestore.doc(receipt.pdfPath));
  }
  return cancelledReceipt;
}
