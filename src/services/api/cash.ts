import {type CashBalance, cashBalanceSchema, type Handover, handoverSchema} from '../../../domain/cashBalance';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';
import {watchFirstDocument} from './watchFirstDocument';

export function watchCashBalance(
  firebase: FirebaseClients,
  orgId: string,
  collectorUid: string,
): LiveSource<CashBalance | null> {
  return watchFirstDocument(
    firebase,
    {orgId, collection: 'cashBalances', filters: [{field: 'collectorUid', operator: '==', value: collectorUid}]},
    cashBalanceSchema,
  );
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
