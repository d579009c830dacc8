import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {FunctionDependencies} from '../../functions/src/dependencies';
import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '../emulatorSettings';
import {createFakePurchaseDependencies} from './fakePurchaseDependencies';

/** The emulator's wiring, which the seed script, the tests and the benchmarks also use in-process. */
export function createDevDependencies(): FunctionDependencies {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = getApps()[0] ?? initializeApp({projectId: PROJECT_ID});
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: {now: () => new Date()},
    getSigningSecret: () => 'development-signing-secret',
    getSupportEmail: () => 'support@example.com',
    deliverCode: async deliveries => ({codes: deliveries.map(({code}) => code)}),
    ...createFakePurchaseDependencies(),
  };
}
