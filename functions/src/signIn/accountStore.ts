import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {type Account, accountSchema} from '../../../domain/account';
import {getAccountPath} from '../../../domain/paths';
import {parseDocument, type Stored} from '../common/documents';
import {createCallableError} from '../common/errors';
import type {DatabaseDependencies} from '../dependencies';

const MAX_CODE_TIME_COUNT = 50;

/** A personal account is a phone and an e-mail; a collector account is a phone and an organization. */
export type AccountIdentity = Pick<Account, 'phone' | 'email' | 'orgId'>;

export function queryAccountsByPhone(firestore: Firestore, phone: string): Query {
  return firestore.collection('accounts').where('phone', '==', phone);
}

export async function getAccount(firestore: Firestore, uid: string): Promise<Account | null> {
  return parseDocument(accountSchema, await firestore.doc(getAccountPath(uid)).get());
}

export async function requirePersonalAccount(firestore: Firestore, uid: string): Promise<Account> {
  const account = await getAccount(firestore, uid);
  if (account?.kind !== 'personal') {
    throw createCallableError(
      'permission-denied',
      'PERSONAL_ACCOUNT_REQUIRED',
      `The caller's account kind must be personal; found ${account?.kind ?? 'no account'}`,
    );
  }
  return account;
}

/** A caller that goes on to assign `identity` holds the phone's lock, which keeps the identity unique. */
export async function findAccount(
  firestore: Firestore,
  {phone, email, orgId}: AccountIdentity,
): Promise<Account | null> {
  const query = queryAccountsByPhone(firestore, phone).where('email', '==', email).where('orgId', '==', orgId).limit(1);
  const {docs} = await query.get();
  return parseDocument(accountSchema, docs[0]);
}

/** Returns the new account's uid. */
export function createAccount(
  {firestore, clock}: DatabaseDependencies,
  transaction: Transaction,
  fields: AccountIdentity & Partial<Pick<Account, 'name' | 'language'>>,
): string {
  const reference = firestore.collection('accounts').doc();
  const account: Stored<Account> = {
    uid: reference.id,
    kind: fields.orgId === null ? 'personal' : 'collector',
    name: null,
    language: null,
    createdAt: clock.now(),
    ...fields,
  };
  transaction.create(reference, account);
  return account.uid;
}

/** A collector's code lets the owner sign in as that collector, so the collector can see when each was made. */
export async function recordSignInCode({firestore, clock}: DatabaseDependencies, uid: string): Promise<void> {
  const reference = firestore.doc(getAccountPath(uid));
  await firestore.runTransaction(async transaction => {
    const {signInCodeTimes = []} = accountSchema.parse((await transaction.get(reference)).data());
    const times = [clock.now(), ...signInCodeTimes.map(timeMs => new Date(timeMs))];
    transaction.update(reference, {signInCodeTimes: times.slice(0, MAX_CODE_TIME_COUNT)});
  });
}
