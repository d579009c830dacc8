import type {DateKey, DateRange} from '../../../domain/istDate';
import {getPeriodRange, type ReceiptPeriod} from '../../../domain/receiptFilter';
import {type Summary, summarySchema} from '../../../domain/summary';
import type {FirebaseClients} from '../../platform/firebase';
import {fetchDocuments} from './documents';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';
import {describeSummary} from './receiptTotals';
import {watchFirstDocument} from './watchFirstDocument';

export interface SummaryScope {
  orgId: string;
  /** Null selects the organization's summaries, which only its owner can read. */
  collectorUid: string | null;
}

export function describeDaySummaries({orgId, collectorUid}: SummaryScope, range: DateRange): QueryDescriptor {
  return {
    orgId,
    collection: 'summaries',
    filters: [
      {field: 'period', operator: '==', value: 'day'},
      {field: 'collectorUid', operator: '==', value: collectorUid},
      {field: 'periodKey', operator: '>=', value: range.startKey},
      {field: 'periodKey', operator: '<=', value: range.endKey},
    ],
    orderBy: [{field: 'periodKey', direction: 'asc'}],
  };
}

function describeEventSummary({orgId, collectorUid}: SummaryScope, eventId: string): QueryDescriptor {
  return describeSummary(orgId, {period: 'event', periodKey: eventId, collectorUid});
}

/** A day with no receipt has no summary. */
export function watchDaySummaries(
  firebase: FirebaseClients,
  scope: SummaryScope,
  range: DateRange,
): LiveSource<Summary[]> {
  return watchDocuments(firebase, describeDaySummaries(scope, range), summarySchema);
}

/** The value is null until the event has a receipt. */
export function watchEventSummary(
  firebase: FirebaseClients,
  scope: SummaryScope,
  eventId: string,
): LiveSource<Summary | null> {
  return watchFirstDocument(firebase, describeEventSummary(scope, eventId), summarySchema);
}

/** Downloads one summary for an event, and at most one per day for any other period. */
export function fetchPeriodSummaries(
  firebase: FirebaseClients,
  scope: SummaryScope,
  period: ReceiptPeriod,
  todayKey: DateKey,
): Promise<Summary[]> {
  const descriptor =
    period.type === 'event'
      ? describeEventSummary(scope, period.eventId)
      : describeDaySummaries(scope, getPeriodRange(period, todayKey));
  return fetchDocuments(firebase, descriptor, summarySchema);
}
