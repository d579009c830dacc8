import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {timestampSchema} from '../../../domain/fields';

const COLLECTION = 'deletionRequests';

/** The record outlives the data that it erases, so it holds only ids. */
const deletionRequestSchema = z.object({
  id: z.string(),
  uid: z.string(),
  /** Null when only the account is deleted. */
  orgId: z.string().nullable(),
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

/** Oldest first. Few requests are open at a time, so they are filtered here and need no composite index. */
export async function listDueDeletionRequests(firestore: Firestore, now: Date): Promise<DeletionRequest[]> {
  const openRequests = await firestore.collection(COLLECTION).where('status', '==', 'open').get();
  return openRequests.docs
    .map(snapshot => deletionRequestSchema.parse(snapshot.data()))
    .filter(({dueAt}) => dueAt <= now.getTime())
    .sort((first, second) => first.dueAt - second.dueAt);
}
