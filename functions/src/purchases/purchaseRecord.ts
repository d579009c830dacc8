import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {z} from 'zod';
import type {StoreName} from '../../../domain/callables/purchases';
import {timestampSchema} from '../../../domain/fields';

// Verification writes the first four fields and a refund the last two, in either order.
export const purchaseRecordSchema = z.object({
  /** Null once the organization is erased. */
  orgId: z.string().nullable().default(null),
  verifiedAt: timestampSchema.optional(),
  previousExpiresAt: timestampSchema.nullable().default(null),
  isTest: z.boolean().default(false),
  isRefunded: z.boolean().default(false),
  refundChangedAt: timestampSchema.optional(),
});

export function getPurchaseReference(firestore: Firestore, store: StoreName, transactionId: string): DocumentReference {
  return firestore.doc(`purchases/${store}-${createHash('sha256').update(transactionId).digest('hex')}`);
}
