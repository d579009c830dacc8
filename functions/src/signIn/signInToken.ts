import type {DecodedIdToken} from 'firebase-admin/auth';
import type {FunctionDependencies} from '../dependencies';

// The standard `auth_time` claim has whole seconds, which cannot order a sign-in and an invite in the same second.

export function createSignInToken(
  {auth, clock}: Pick<FunctionDependencies, 'auth' | 'clock'>,
  uid: string,
): Promise<string> {
  return auth.createCustomToken(uid, {signedInAtMs: clock.now().getTime()});
}

export function getSignInTimeMs(token: DecodedIdToken): number {
  return Number(token.signedInAtMs ?? token.auth_time * 1000);
}
