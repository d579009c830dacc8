import type {Auth} from 'firebase-admin/auth';
import {getAccountPath} from '../../../domain/paths';
import type {FunctionDependencies} from '../dependencies';
import {getAccount} from '../signIn/accountStore';
import {eraseSignInRecords} from '../signIn/challenges';
import {listMemberships} from './memberships';

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  // An account has no Auth user until its first sign-in.
  const {users} = await auth.getUsers([{uid}]);
  if (users.length > 0) {
    await auth.deleteUser(uid);
  }
}

/** The member documents keep their names, because receipts, totals and cash balances refer to them. */
export async function eraseAccount(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const {firestore, auth} = dependencies;
  const account = await getAccount(firestore, uid);
  if (account) {
    await eraseSignInRecords(dependencies, account);
  }
  // Without its document the account can neither sign in nor be invited, so nothing undoes the later steps.
  await firestore.recursiveDelete(firestore.doc(getAccountPath(uid)));
  const memberships = await listMemberships(firestore, uid);
  await Promise.all(memberships.map(({ref}) => ref.update({status: 'removed', phone: null, email: null})));
  await deleteAuthUser(auth, uid);
}
