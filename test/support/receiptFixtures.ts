import {getOrganizationPath} from '../../domain/paths';
import {createId} from '../../src/services/createId';
import {readCollection} from './recount';

/** Advances the counters as if `count` receipts had been issued. */
export function setIssuedCount({firestore}, orgId, count) {
  return firestore.doc(getOrganizationPath(orgId)).update({receiptsIssued: count, nextReceiptNo: count + 1});
}

export async function cancelReceipt(backend, {orgId, uid}, {id}, reason = 'Wrong amount') {
  const {receipt} = await backend.callFunction(uid, 'cancelReceipt', {orgId, receiptId: id, reason});
  return receipt;
}

/** Returns the replacement, which repeats `original` apart from `fields`. */
export async function correctReceipt(backend, {orgId, uid}, original, fields = {}) {
  const {donorId, amountPaise, purpose, mode, reference} = original;
  const {receipt} = await backend.callFunction(uid, 'correctReceipt', {
    orgId,
    receiptId: original.id,
    reason: 'Wrong amount',
    payload: {
      receiptId: createId(),
      donorId,
      amountPaise,
      purpose,
      mode,
      reference,
      isPaymentVerified: true,
      ...fields,
    },
  });
  return receipt;
}

/** Returns the amounts of the open pending items, smallest first. */
export async function readOpenAmounts(backend, orgId) {
  const items = await readCollection(backend, orgId, 'pendingItems');
  return items
    .filter(({status}) => status === 'open')
    .map(({amountPaise}) => amountPaise)
    .sort((first, second) => first - second);
}

export function listSequence(length) {
  return Array.from({length}, (_, index) => index + 1);
}
