import {type DocumentReference, type DocumentSnapshot, FieldValue} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Receipt} from '../../../domain/receipt';
import {parseDocument} from '../common/documents';
import type {TransactionContext} from './transactionQueues';

/** `upiReferences/{utr}` lists the issued receipts that carry the UTR. */
const utrIndexSchema = z.object({receiptNumbers: z.array(z.string())});

/** Returns null for a payment without a UTR. */
export function getUtrIndexReference(
  {getCollection}: TransactionContext,
  {mode, reference}: Pick<Receipt, 'mode' | 'reference'>,
): DocumentReference | null {
  return mode === 'upi' && reference !== null ? getCollection('upiReferences').doc(reference) : null;
}

export function parseUtrIndex(snapshot: DocumentSnapshot | undefined): string[] {
  return parseDocument(utrIndexSchema, snapshot)?.receiptNumbers ?? [];
}

/** Adds an issued `receipt` to the index, or removes a cancelled one. */
export function updateUtrIndex(context: TransactionContext, receipt: Receipt): void {
  const indexReference = getUtrIndexReference(context, receipt);
  if (indexReference) {
    const receiptNumbers =
      receipt.status === 'issued' ? FieldValue.arrayUnion(receipt.number) : FieldValue.arrayRemove(receipt.number);
    context.transaction.set(indexReference, {receiptNumbers}, {merge: true});
  }
}
