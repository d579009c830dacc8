import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {PurchaseDependencies} from './purchases/dependencies';
import type {SignInDependencies} from './signIn/dependencies';

export interface Clock {
  now(): Date;
}

/** What differs between production, the emulator and a test. */
export interface FunctionDependencies extends SignInDependencies, PurchaseDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  /** Returns the key of code hashes and signed URLs. Secrets are readable only during a request. */
  getSigningSecret(): string;
  /** Returns the contact address on the privacy page. */
  getSupportEmail(): string;
}

export type DatabaseDependencies = Pick<FunctionDependencies, 'firestore' | 'clock'>;
