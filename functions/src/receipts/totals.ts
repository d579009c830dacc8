import {FieldValue} from 'firebase-admin/firestore';
import type {Receipt} from '../../../domain/receipt';
import {getIstDateKey} from '../../../domain/istDate';
import {getSummaryId, OTHER_PURPOSES_KEY, type SummaryKey} from '../../../domain/summary';
import {hashPurpose} from './purposes';
import type {TransactionContext} from './transactionQueues';

export function listSummaryKeys({issuedAt, eventId, collectorUid}: Receipt): SummaryKey[] {
  return [null, collectorUid].flatMap((uid): SummaryKey[] => [
    {period: 'day', periodKey: getIstDateKey(issuedAt), collectorUid: uid},
    {period: 'event', periodKey: eventId, collectorUid: uid},
  ]);
}

/** Adds an issued `receipt` to its four summaries and its collector's cash balance, or subtracts a cancelled one. */
export function updateTotals({transaction, getCollection}: TransactionContext, receipt: Receipt): void {
  const {amountPaise, collectorUid, mode, purpose} = receipt;
  const isCancelled = receipt.status === 'cancelled';
  const sign = isCancelled ? -1 : 1;
  const subtotal = {totalPaise: FieldValue.increment(sign * amountPaise), receiptCount: FieldValue.increment(sign)};
  const changes = {
    ...subtotal,
    cancelledPaise: FieldValue.increment(isCancelled ? amountPaise : 0),
    cancelledCount: FieldValue.increment(isCancelled ? 1 : 0),
    byMode: {[mode]: subtotal},
    byDay: {[getIstDateKey(receipt.issuedAt)]: subtotal},
    // An old receipt can carry a name that its collector has since changed.
    byCollector: {[collectorUid]: isCancelled ? subtotal : {...subtotal, name: receipt.collectorName}},
    byPurpose: receipt.isPurposeItemized
      ? {[hashPurpose(purpose)]: {...subtotal, name: purpose}}
      : {[OTHER_PURPOSES_KEY]: {...subtotal, name: ''}},
  };
  for (const key of listSummaryKeys(receipt)) {
    transaction.set(getCollection('summaries').doc(getSummaryId(key)), {...key, ...changes}, {merge: true});
  }
  if (mode === 'cash') {
    const balanceChanges = {collectorUid, collectedPaise: subtotal.totalPaise};
    transaction.set(getCollection('cashBalances').doc(collectorUid), balanceChanges, {merge: true});
  }
}
