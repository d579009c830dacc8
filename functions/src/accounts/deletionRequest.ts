import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {idSchema, timestampSchema} from '../../../domain/fields';

const COLLECTION = 'deletionRequests';

/** The record outlives the data that it erases, so it holds only ids. An operator can also write one. */
const deletionRequestSchema = z.object({
  id: idSchema,
  uid: idSchema,
  /** Null when only the account is deleted. */
  orgId: idSchema.nullable().default(null),
  shouldDeleteAccount: z.boolean(),
  requestedAt: timestampSchema,
  dueAt: timestampSchema,
  status: z.enum(['open', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** `subjectId` is the uid or the orgId, so each has at most one request. */
export function getDeletionRequestReference(firestore: Firestore, subjectId: string): DocumentReference {
  return firestore.collection(COLLECTION).doc(subjectId);
}

/** Few requests are open at a time, so the caller filters and sorts them, which needs no composite index. */
export async function listOpenDeletionRequests(
  firestore: Firestore,
): Promise<{requests: DeletionRequest[]; parseErrors: Error[]}> {
  const {docs} = await firestore.collection(COLLECTION).where('status', '==', 'open').get();
  const requests: DeletionRequest[] = [];
  const parseErrors: Error[] = [];
  for (const snapshot of docs) {
    const result = deletionRequestSchema.safeParse({...snapshot.data(), id: snapshot.id});
    if (result.success) {
      requests.push(result.data);
    } else {
      parseErrors.push(new Error(`Deletion request ${snapshot.id} is malformed: ${z.prettifyError(result.error)}`));
    }
  }
  return {requests, parseErrors};
}
