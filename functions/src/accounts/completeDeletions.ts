import type {FunctionDependencies} from '../dependencies';
import {type DeletionRequest, getDeletionRequestReference, listDueDeletionRequests} from './deletionRequest';
import {eraseAccount} from './eraseAccount';
import {eraseOrganization} from './eraseOrganization';
import {hasOwnedOrganization} from './memberships';

/** Every step is idempotent and the request is closed last, so a rerun resumes an interrupted deletion. */
export async function completeDeletion(
  dependencies: FunctionDependencies,
  {id, uid, orgId, shouldDeleteAccount}: Omit<DeletionRequest, 'requestedAt' | 'dueAt'>,
): Promise<void> {
  const {firestore} = dependencies;
  if (orgId !== null) {
    await eraseOrganization(dependencies, orgId);
  }
  if (shouldDeleteAccount && !(await hasOwnedOrganization(firestore, uid))) {
    await eraseAccount(dependencies, uid);
  }
  await getDeletionRequestReference(firestore, id).update({status: 'done'});
}

/** A failing request stays open and does not block the others. */
export async function completeDueDeletions(dependencies: FunctionDependencies): Promise<void> {
  const requests = await listDueDeletionRequests(dependencies.firestore, dependencies.clock.now());
  const errors: unknown[] = [];
  for (const request of requests) {
    await completeDeletion(dependencies, request).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${requests.length} due deletion requests failed`);
  }
}
