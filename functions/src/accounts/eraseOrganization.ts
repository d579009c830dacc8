import type {Firestore} from 'firebase-admin/firestore';
import {type Member, memberSchema} from '../../../domain/member';
import {getCollectionPath, getOrganizationPath} from '../../../domain/paths';
import type {FunctionDependencies} from '../dependencies';
import {getAccount} from '../signIn/accountStore';
import {eraseAccount} from './eraseAccount';
import {listMemberships} from './memberships';

/** True for a collector account, and for a personal one that exists only because of this organization's invite. */
async function isAccountDependent(firestore: Firestore, {uid, role, accountKind}: Member): Promise<boolean> {
  if (accountKind === 'collector') {
    return true;
  }
  const [account, memberships] = await Promise.all([getAccount(firestore, uid), listMemberships(firestore, uid)]);
  return role === 'member' && !account?.hasSignedIn && memberships.length === 1;
}

/** The purchase documents stay, because a purchase without one could be redeemed again. */
async function detachPurchases(firestore: Firestore, orgId: string): Promise<void> {
  const purchases = await firestore.collection('purchases').where('orgId', '==', orgId).get();
  await Promise.all(purchases.docs.map(({ref}) => ref.update({orgId: null})));
}

export async function eraseOrganization(dependencies: FunctionDependencies, orgId: string): Promise<void> {
  const {firestore} = dependencies;
  const {docs: memberSnapshots} = await firestore.collection(getCollectionPath(orgId, 'members')).get();
  // Rules and functions both require an active member, so nothing is written during the erasure.
  await Promise.all(memberSnapshots.map(({ref}) => ref.update({status: 'removed'})));

  for (const snapshot of memberSnapshots) {
    const member = memberSchema.parse(snapshot.data());
    if (await isAccountDependent(firestore, member)) {
      await eraseAccount(dependencies, member.uid);
    }
  }
  await detachPurchases(firestore, orgId);
  // Media and verification tokens are stored under the organization.
  await firestore.recursiveDelete(firestore.doc(getOrganizationPath(orgId)));
}
