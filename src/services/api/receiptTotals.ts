import {count, getAggregateFromServer, sum} from 'firebase/firestore';
import type {ReceiptStatus} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import {type Subtotal, type Summary, type SummaryKey, summarySchema} from '../../../domain/summary';
import type {FirebaseClients} from '../../platform/firebase';
import {awaitRequest} from './apiError';
import {fetchDocuments} from './documents';
import {buildQuery, type QueryDescriptor} from './queryDescriptor';
import {buildEqualityFilters, getExclusiveBounds} from './receipts';

/** `totalPaise` and `receiptCount` exclude cancelled receipts. */
export type ReceiptTotals = Pick<Summary, 'totalPaise' | 'receiptCount' | 'cancelledCount'>;

interface SumDescriptor extends QueryDescriptor {
  sumField: string;
}

const totalsSchema = summarySchema.pick({totalPaise: true, receiptCount: true, cancelledCount: true});
const EMPTY_TOTALS: ReceiptTotals = {totalPaise: 0, receiptCount: 0, cancelledCount: 0};

export function describeReceiptSum(orgId: string, criteria: ReceiptCriteria, status: ReceiptStatus): SumDescriptor {
  const filters = buildEqualityFilters({...criteria, status});
  if (criteria.range) {
    const [lowerBound, upperBound] = getExclusiveBounds(criteria.range);
    filters.push(
      {field: 'issuedAt', operator: '>', value: lowerBound},
      {field: 'issuedAt', operator: '<', value: upperBound},
    );
  }
  return {
    orgId,
    collection: 'receipts',
    filters,
    // The order lets sums with and without a date range share one index.
    orderBy: [{field: 'issuedAt', direction: 'asc'}],
    sumField: 'amountPaise',
  };
}

async function fetchStatusSubtotal(
  {firestore}: FirebaseClients,
  orgId: string,
  criteria: ReceiptCriteria,
  status: ReceiptStatus,
): Promise<Subtotal> {
  if (criteria.status && criteria.status !== status) {
    return EMPTY_TOTALS;
  }
  const descriptor = describeReceiptSum(orgId, criteria, status);
  const aggregates = {totalPaise: sum(descriptor.sumField), receiptCount: count()};
  return (await awaitRequest(getAggregateFromServer(buildQuery(firestore, descriptor), aggregates))).data();
}

/** Returns the key of the summary that covers exactly the receipts of `criteria`, or null if none does. */
function findSummaryKey({eventId, range, collectorUid, ...otherFields}: ReceiptCriteria): SummaryKey | null {
  if (Object.values(otherFields).some(value => value !== undefined)) {
    return null;
  }
  const scope = {collectorUid: collectorUid ?? null};
  if (eventId) {
    return range ? null : {period: 'event', periodKey: eventId, ...scope};
  }
  return range && range.startKey === range.endKey ? {period: 'day', periodKey: range.startKey, ...scope} : null;
}

export function describeSummary(orgId: string, key: SummaryKey): QueryDescriptor {
  return {
    orgId,
    collection: 'summaries',
    filters: Object.entries(key).map(([field, value]) => ({field, operator: '==', value})),
  };
}

/** Reads one summary where possible, and otherwise has the server add up its index. It downloads no receipt. */
export async function fetchReceiptTotals(
  firebase: FirebaseClients,
  orgId: string,
  criteria: ReceiptCriteria,
): Promise<ReceiptTotals> {
  const summaryKey = findSummaryKey(criteria);
  if (summaryKey) {
    // Without the limit, the SDK would answer from Home's identical listener, which can lag behind a new receipt.
    const [totals] = await fetchDocuments(firebase, {...describeSummary(orgId, summaryKey), limit: 1}, totalsSchema);
    return totals ?? EMPTY_TOTALS;
  }
  const [issued, cancelled] = await Promise.all([
    fetchStatusSubtotal(firebase, orgId, criteria, 'issued'),
    fetchStatusSubtotal(firebase, orgId, criteria, 'cancelled'),
  ]);
  return {...issued, cancelledCount: cancelled.receiptCount};
}
