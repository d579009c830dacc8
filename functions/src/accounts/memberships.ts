import type {DecodedIdToken} from 'firebase-admin/auth';
import type {Firestore, QueryDocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import type {Member} from '../../../domain/member';
import {type Organization, organizationSchema} from '../../../domain/organization';
import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import {requireActiveMember, requireOwner} from '../common/membership';

/** Returns the member documents of `uid` in every organization, whatever their status. */
export async function listMemberships(firestore: Firestore, uid: string): Promise<QueryDocumentSnapshot[]> {
  return (await firestore.collectionGroup('members').where('uid', '==', uid).get()).docs;
}

/** Returns the active members among `memberships`. Throws if any of them refuses the session of `idToken`. */
export function requireCurrentSession(memberships: QueryDocumentSnapshot[], idToken: DecodedIdToken): Member[] {
  return memberships
    .filter(snapshot => snapshot.get('status') === 'active')
    .map(snapshot => requireActiveMember(snapshot, idToken));
}

export function hasOwnedOrganization(memberships: QueryDocumentSnapshot[]): boolean {
  return memberships.some(membership => membership.get('role') === 'owner');
}

/** Throws unless `uid` is the owner of `orgId`. */
export async function readOwnedOrganization(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
  uid: string,
): Promise<Organization> {
  const [memberSnapshot, organizationSnapshot] = await transaction.getAll(
    firestore.doc(getDocumentPath(orgId, 'members', uid)),
    firestore.doc(getOrganizationPath(orgId)),
  );
  requireOwner(memberSnapshot);
  return organizationSchema.parse(organizationSnapshot?.data());
}
