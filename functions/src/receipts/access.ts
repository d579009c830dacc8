import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {Member} from '../../../domain/member';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import {parseDocument} from '../common/documents';
import {createCallableError} from '../common/errors';

/** A receipt and its archived PDF name the donor, so only its collector and the owner can read them. */
export function requireReadableReceipt(member: Member, receiptSnapshot: DocumentSnapshot): Receipt {
  const receipt = parseDocument(receiptSchema, receiptSnapshot);
  if (!receipt || (member.role !== 'owner' && receipt.collectorUid !== member.uid)) {
    throw createCallableError(
      'permission-denied',
      'PERMISSION_DENIED',
      `receiptId ${receiptSnapshot.id} must name a receipt that uid ${member.uid} can read`,
    );
  }
  return receipt;
}
