import type {Transaction} from 'firebase-admin/firestore';
import {DAY_MS} from '../../../domain/istDate';
import type {FunctionDependencies} from '../dependencies';
import {computeKeyedHash} from './keyedHash';

/**
 * Runs `updateDocuments` in a transaction that conflicts with every other one for `phone`, so that a uniqueness
 * check by a plain query holds until the commit. The emulator fails a transactional query under contention.
 */
export function runWithPhoneLock<Result>(
  dependencies: FunctionDependencies,
  phone: string,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const {firestore, clock} = dependencies;
  const reference = firestore.collection('phoneLocks').doc(computeKeyedHash(dependencies, 'phoneLock', phone));
  return firestore.runTransaction(async transaction => {
    await transaction.get(reference);
    const result = await updateDocuments(transaction);
    transaction.set(reference, {expiresAt: new Date(clock.now().getTime() + DAY_MS)});
    return result;
  });
}
