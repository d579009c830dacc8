import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {ReceiptPayload} from '../../../domain/callables/receipts';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import {parseDocument} from '../common/documents';
import {createCallableError} from '../common/errors';

const COMPARED_FIELDS = ['donorId', 'amountPaise', 'purpose', 'mode', 'reference'] as const;

/**
 * Returns the receipt that an earlier call with `payload` issued, or null if its id is unused.
 * Every mismatch throws the same error, so a caller learns nothing about another collector's receipt.
 */
export function findReplayedReceipt(
  snapshot: DocumentSnapshot | undefined,
  payload: ReceiptPayload,
  isSameRequest: (receipt: Receipt) => boolean,
): Receipt | null {
  const receipt = parseDocument(receiptSchema, snapshot);
  if (receipt && !(isSameRequest(receipt) && COMPARED_FIELDS.every(field => receipt[field] === payload[field]))) {
    throw createCallableError(
      'already-exists',
      'RECEIPT_CONFLICT',
      `receiptId ${payload.receiptId} was already used by a different request`,
    );
  }
  return receipt;
}
