import type {Organization} from '../../../domain/organization';
import {buildReceiptSnapshot} from '../../../domain/receiptSnapshot';
import type {PrintableReceipt, ReceiptFields} from './receiptViewModel';

/** Returns an unissued receipt. Only the server assigns the sequence number and the verification token. */
export function buildReceiptPreview(
  organization: Organization,
  eventName: string | null,
  fields: ReceiptFields,
): PrintableReceipt {
  return {
    ...fields,
    number: `${organization.receiptPrefix}-…`,
    snapshot: buildReceiptSnapshot(organization, eventName),
    verificationToken: null,
    status: 'issued',
    cancelReason: null,
    replaces: null,
    replacedBy: null,
  };
}
