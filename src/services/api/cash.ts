import {type CashBalance, cashBalanceSchema, type Handover, handoverSchema} from '../../../domain/cashBalance';
import {getDocumentPath} from '../../../domain/paths';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocument, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';

export function watchCashBalance(
  firebase: FirebaseClients,
  orgId: string,
  collectorUid: string,
): LiveSource<CashBalance | null> {
  return watchDocument(firebase, getDocumentPath(orgId, 'cashBalances', collectorUid), cashBalanceSchema);
}

/** Owner only. */
export function watchCashBalances(firebase: FirebaseClients, orgId: string): LiveSource<CashBalance[]> {
  return watchDocuments(firebase, {orgId, collection: 'cashBalances', filters: []}, cashBalanceSchema);
}

export function describeHandovers(orgId: string, collectorUid: string, limit: number): QueryDescriptor {
  return {
    orgId,
    collection: 'handovers',
    filters: [{field: 'collectorUid', operator: '==', value: collectorUid}],
    orderBy: [{field: 'recordedAt', direction: 'desc'}],
    limit,
  };
}

/** Newest first. */
export function watchHandovers(
  firebase: FirebaseClients,
  orgId: string,
  collectorUid: string,
  limit: number,
): LiveSource<Handover[]> {
  return watchDocuments(firebase, describeHandovers(orgId, collectorUid, limit), handoverSchema);
}
