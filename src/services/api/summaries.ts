import type {DateKey, DateRange} from '../../../domain/istDate';
import {getDocumentPath} from '../../../domain/paths';
import {getPeriodRange, type ReceiptPeriod} from '../../../domain/receiptFilter';
import {getSummaryId, type Summary, summarySchema} from '../../../domain/summary';
import type {FirebaseClients} from '../../platform/firebase';
import {fetchDocument, fetchDocuments} from './documents';
import {type LiveSource, watchDocument, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';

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

function getEventSummaryPath({orgId, collectorUid}: SummaryScope, eventId: string): string {
  return getDocumentPath(orgId, 'summaries', getSummaryId({period: 'event', periodKey: eventId, collectorUid}));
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
  return watchDocument(firebase, getEventSummaryPath(scope, eventId), summarySchema);
}

/** Downloads one summary for an event, and at most one per day for any other period. */
export async function fetchPeriodSummaries(
  firebase: FirebaseClients,
  scope: SummaryScope,
  period: ReceiptPeriod,
  todayKey: DateKey,
): Promise<Summary[]> {
  if (period.type !== 'event') {
    return fetchDocuments(firebase, describeDaySummaries(scope, getPeriodRange(period, todayKey)), summarySchema);
  }
  const summary = await fetchDocument(firebase, getEventSummaryPath(scope, period.eventId), summarySchema);
  return summary ? [summary] : [];
}
