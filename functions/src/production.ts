import type {FunctionDependencies} from './dependencies';
import {createPurchaseDependencies} from './purchases/production';
import {readSetting} from './settings';
import {createSignInDependencies} from './signIn/production';

/** Returns the dependencies that read the production settings. */
export function createProductionDependencies(): Omit<FunctionDependencies, 'firestore' | 'auth' | 'clock'> {
  return {
    getSigningSecret: () => readSetting('SIGNING_SECRET'),
    getSupportEmail: () => readSetting('SUPPORT_EMAIL'),
    ...createSignInDependencies(),
    ...createPurchaseDependencies(),
  };
}
