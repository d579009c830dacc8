import type {CallableRequest, CallableResponse} from '../../../domain/callables';
import {getAccountPath} from '../../../domain/paths';
import {createCallableError} from '../common/errors';
import type {FunctionDependencies} from '../dependencies';
import {type AccountIdentity, createAccount, findAccount, getAccount} from './accountStore';
import {consumeChallenge} from './challenges';
import {runWithPhoneLock} from './phoneLock';
import {createSignInToken} from './signInToken';
import {countRequest, decrementCounters} from './throttle';

function findOrCreateAccount(dependencies: FunctionDependencies, identity: AccountIdentity): Promise<string> {
  return runWithPhoneLock(dependencies, identity.phone, async transaction => {
    const account = await findAccount(dependencies.firestore, identity);
    return account?.uid ?? createAccount(dependencies, transaction, identity);
  });
}

export async function verifyCode(
  dependencies: FunctionDependencies,
  ipAddress: string | undefined,
  {phone, code}: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  const {firestore} = dependencies;
  // Without this throttle, one client could exhaust the attempts of each new challenge and lock the phone out.
  const counterIds = await countRequest(dependencies, {codeAttempt: ipAddress && `${ipAddress}/${phone}`});
  const challenge = await consumeChallenge(dependencies, phone, code);
  await decrementCounters(firestore, counterIds);

  if (challenge.uid !== null && !(await getAccount(firestore, challenge.uid))) {
    throw createCallableError('failed-precondition', 'CODE_EXPIRED', `Account ${challenge.uid} has been deleted`);
  }
  const uid = challenge.uid ?? (await findOrCreateAccount(dependencies, {phone, email: challenge.email, orgId: null}));
  await firestore.doc(getAccountPath(uid)).update({hasSignedIn: true});
  return {token: await createSignInToken(dependencies, uid)};
}
