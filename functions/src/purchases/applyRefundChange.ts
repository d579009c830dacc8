import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {z} from 'zod';
import type {StoreName} from '../../../domain/callables/purchases';
import {getOrganizationPath} from '../../../domain/paths';
import {extendPlanExpiry} from '../../../domain/plan';
import {parseDocument} from '../common/documents';
import type {RefundChange} from './dependencies';
import {getPurchaseReference, purchaseRecordSchema} from './purchaseRecord';

const grantedPurchaseSchema = purchaseRecordSchema.required({verifiedAt: true});

/** Replays the unrefunded purchases. Subtracting a year would shorten a plan that was bought after a lapse. */
function calculatePlanExpiry(purchases: z.infer<typeof grantedPurchaseSchema>[]): number | null {
  const orderedPurchases = purchases.toSorted((first, second) => first.verifiedAt - second.verifiedAt);
  return orderedPurchases
    .filter(({isRefunded}) => !isRefunded)
    .reduce(
      (expiresAt, {verifiedAt, isTest}) => extendPlanExpiry(expiresAt, verifiedAt, isTest),
      orderedPurchases[0]?.previousExpiresAt ?? null,
    );
}

/** Records a refund or its reversal, and corrects the plan. A repeated or outdated change does nothing. */
export function applyRefundChange(
  firestore: Firestore,
  store: StoreName,
  {transactionId, isRefunded, changedAtMs}: RefundChange,
): Promise<void> {
  const purchaseReference = getPurchaseReference(firestore, store, transactionId);

  function parseChangedPurchase(snapshot: QueryDocumentSnapshot): z.infer<typeof grantedPurchaseSchema> {
    const purchase = grantedPurchaseSchema.parse(snapshot.data());
    return snapshot.id === purchaseReference.id ? {...purchase, isRefunded} : purchase;
  }

  return firestore.runTransaction(async transaction => {
    const record = parseDocument(purchaseRecordSchema, await transaction.get(purchaseReference));
    if (changedAtMs <= (record?.refundChangedAt ?? 0)) {
      return;
    }
    if (record?.orgId) {
      const purchases = await transaction.get(purchaseReference.parent.where('orgId', '==', record.orgId));
      const expiresAt = calculatePlanExpiry(purchases.docs.map(parseChangedPurchase));
      transaction.update(
        firestore.doc(getOrganizationPath(record.orgId)),
        expiresAt === null ? {plan: 'free', planExpiresAt: null} : {plan: 'paid', planExpiresAt: new Date(expiresAt)},
      );
    }
    transaction.set(
      purchaseReference,
      {store, transactionId, isRefunded, refundChangedAt: new Date(changedAtMs)},
      {merge: true},
    );
  });
}
