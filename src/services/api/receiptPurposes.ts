import {OTHER_PURPOSES_KEY, summarySchema} from '../../../domain/summary';
import type {FirebaseClients} from '../../platform/firebase';
import {fetchDocuments} from './documents';
import type {QueryDescriptor} from './queryDescriptor';
import type {SummaryScope} from './summaries';

export function describeEventSummaries({orgId, collectorUid}: SummaryScope): QueryDescriptor {
  return {
    orgId,
    collection: 'summaries',
    filters: [
      {field: 'period', operator: '==', value: 'event'},
      {field: 'collectorUid', operator: '==', value: collectorUid},
    ],
  };
}

/** Returns the purposes on the receipts of `scope`, typed and retired ones included. It reads one summary per event. */
export async function fetchReceiptPurposes(firebase: FirebaseClients, scope: SummaryScope): Promise<string[]> {
  const summaries = await fetchDocuments(
    firebase,
    describeEventSummaries(scope),
    summarySchema.pick({byPurpose: true}),
  );
  const entries = summaries.flatMap(({byPurpose}) => Object.entries(byPurpose));
  return [...new Set(entries.filter(([key]) => key !== OTHER_PURPOSES_KEY).map(([, {name}]) => name))].sort();
}
