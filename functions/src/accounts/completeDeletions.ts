import type {FunctionDependencies} from '../dependencies';
import {type DeletionRequest, getDeletionRequestReference, listOpenDeletionRequests} from './deletionRequest';
import {eraseAccount} from './eraseAccount';
import {eraseOrganization} from './eraseOrganization';
import {hasOwnedOrganization, listMemberships} from './memberships';

/** Every step is idempotent and the request is closed last, so a rerun resumes an interrupted deletion. */
export async function completeDeletion(
  dependencies: FunctionDependencies,
  {id, uid, orgId, shouldDeleteAccount}: Omit<DeletionRequest, 'requestedAt' | 'dueAt'>,
): Promise<void> {
  const {firestore} = dependencies;
  if (orgId !== null) {
    await eraseOrganization(dependencies, orgId);
  }
  if (shouldDeleteAccount && !hasOwnedOrganization(await listMemberships(firestore, uid))) {
    await eraseAccount(dependencies, uid);
  }
  await getDeletionRequestReference(firestore, id).update({status: 'done'});
}

/** A malformed or failing request stays open, is named in the thrown error, and does not block the others. */
export async function completeDueDeletions(dependencies: FunctionDependencies): Promise<void> {
  const nowMs = dependencies.clock.now().getTime();
  const {requests, parseErrors} = await listOpenDeletionRequests(dependencies.firestore);
  // Oldest first, so that an owner's account is erased with the last of their organizations.
  const dueRequests = requests.filter(({dueAt}) => dueAt <= nowMs).sort((first, second) => first.dueAt - second.dueAt);
  const errors = [...parseErrors];
  for (const request of dueRequests) {
    await completeDeletion(dependencies, request).catch((cause: unknown) =>
      errors.push(new Error(`Deletion request ${request.id} failed: ${String(cause)}`, {cause})),
    );
  }
  if (errors.length > 0) {
    // The scheduler's wrapper logs only the message.
    throw new AggregateError(errors, errors.map(({message}) => message).join('\n'));
  }
}
