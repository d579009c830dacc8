import {randomBytes} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import type {ReceiptPayload} from '../../../domain/callables/receipts';
import type {Donor} from '../../../domain/donor';
import type {OrganizationEvent} from '../../../domain/event';
import type {Member} from '../../../domain/member';
import type {Organization} from '../../../domain/organization';
import type {Receipt} from '../../../domain/receipt';
import {buildReceiptSnapshot} from '../../../domain/receiptSnapshot';
import type {Stored} from '../common/documents';
import {updateTotals} from './totals';
import type {TransactionContext} from './transactionQueues';
import {updateUtrIndex} from './utrIndex';

const VERIFICATION_TOKEN_BYTES = 16;

interface ReceiptSources {
  payload: ReceiptPayload;
  caller: Member;
  organization: Organization;
  donor: Donor;
  event: OrganizationEvent;
  isPurposeItemized: boolean;
}

export function buildReceipt(
  {payload, caller, organization, donor, event, isPurposeItemized}: ReceiptSources,
  now: Date,
): Receipt {
  const isUpi = payload.mode === 'upi';
  return {
    id: payload.receiptId,
    orgId: organization.id,
    number: `${organization.receiptPrefix}-${organization.nextReceiptNo}`,
    seq: organization.nextReceiptNo,
    donorId: donor.id,
    donorName: donor.name,
    donorMobile: donor.mobile,
    donorAddress: donor.address,
    amountPaise: payload.amountPaise,
    purpose: payload.purpose,
    isPurposeItemized,
    mode: payload.mode,
    reference: payload.reference,
    verifiedBy: isUpi ? caller.uid : null,
    verifiedByName: isUpi ? caller.name : null,
    collectorUid: caller.uid,
    collectorName: caller.name,
    issuedAt: now.getTime(),
    eventId: event.id,
    pendingItemId: payload.pendingItemId ?? null,
    snapshot: buildReceiptSnapshot(organization, event.name),
    verificationToken: randomBytes(VERIFICATION_TOKEN_BYTES).toString('hex'),
    status: 'issued',
    cancelReason: null,
    cancelledBy: null,
    cancelledByName: null,
    cancelledAt: null,
    replaces: null,
    replacedBy: null,
    pdfPath: null,
  };
}

/** Stores `receipt`, consumes its number and adds it to every total. */
export function writeIssuance(context: TransactionContext, receipt: Receipt): void {
  const {transaction, organizationReference, getCollection} = context;
  const {amountPaise, eventId} = receipt;
  const storedReceipt: Stored<Receipt> = {...receipt, issuedAt: new Date(receipt.issuedAt), cancelledAt: null};
  transaction.create(getCollection('receipts').doc(receipt.id), storedReceipt);
  transaction.update(organizationReference, {nextReceiptNo: receipt.seq + 1, receiptsIssued: FieldValue.increment(1)});
  transaction.update(getCollection('donors').doc(receipt.donorId), {
    totalAmount: FieldValue.increment(amountPaise),
    receiptCount: FieldValue.increment(1),
    lastReceipt: {amountPaise, eventId},
    updatedAt: FieldValue.serverTimestamp(),
  });
  updateTotals(context, receipt);
  updateUtrIndex(context, receipt);
}
