import {type Receipt, receiptSchema} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import type {ReceiptLookup} from '../../../domain/receiptLookup';
import type {FirebaseClients} from '../../platform/firebase';
import {fetchDocuments} from './documents';
import type {QueryDescriptor} from './queryDescriptor';
import {buildEqualityFilters} from './receipts';

export function describeReceiptLookup(
  orgId: string,
  scope: ReceiptCriteria,
  {field, value}: ReceiptLookup,
): QueryDescriptor {
  return {orgId, collection: 'receipts', filters: [...buildEqualityFilters(scope), {field, operator: '==', value}]};
}

/** The server does not compare a lookup's prefix, because its letter case can differ. */
export async function fetchLookupCandidates(
  firebase: FirebaseClients,
  orgId: string,
  scope: ReceiptCriteria,
  lookups: ReceiptLookup[],
): Promise<Receipt[]> {
  const descriptors = lookups.map(lookup => describeReceiptLookup(orgId, scope, lookup));
  return (await Promise.all(descriptors.map(descriptor => fetchDocuments(firebase, descriptor, receiptSchema)))).flat();
}
