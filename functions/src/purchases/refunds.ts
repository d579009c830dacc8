import type {FunctionDependencies} from '../dependencies';
import {applyRefundChange} from './applyRefundChange';
import {InvalidProofError} from './dependencies';

type RefundDependencies = Pick<FunctionDependencies, 'firestore' | 'verifierFactories'>;

export async function syncGooglePlayRefunds({firestore, verifierFactories}: RefundDependencies): Promise<void> {
  for (const refund of await verifierFactories.googlePlay().listRefunds()) {
    await applyRefundChange(firestore, 'googlePlay', refund);
  }
}

/** Returns the HTTP status of the response. Apple sends a notification again unless it succeeds. */
export async function receiveAppStoreNotification(
  {firestore, verifierFactories}: RefundDependencies,
  signedPayload: string,
): Promise<200 | 400> {
  try {
    const change = await verifierFactories.appStore().verifyNotification(signedPayload);
    if (change) {
      await applyRefundChange(firestore, 'appStore', change);
    }
    return 200;
  } catch (error) {
    if (error instanceof InvalidProofError) {
      return 400;
    }
    throw error;
  }
}
