import {type Member, memberSchema} from '../../../domain/member';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';

export function describeMemberships(uid: string): QueryDescriptor {
  return {orgId: null, collection: 'members', filters: [{field: 'uid', operator: '==', value: uid}]};
}

export function watchMemberships(firebase: FirebaseClients, uid: string): LiveSource<Member[]> {
  return watchDocuments(firebase, describeMemberships(uid), memberSchema);
}

/** Owner only. Includes invited and removed members. */
export function watchMembers(firebase: FirebaseClients, orgId: string): LiveSource<Member[]> {
  return watchDocuments(firebase, {orgId, collection: 'members', filters: []}, memberSchema);
}
