import {addOrganization} from '../../dev/fixtures';

/** Returns the owner of a new organization, ready to buy from `store`. */
export async function addBuyer(backend, store) {
  const {orgId, uid} = await addOrganization(backend);
  const {accountToken} = await backend.callFunction(uid, 'preparePurchase', {orgId, store});
  return {
    orgId,
    accountToken,
    /** Resolves to `granted` or to the reason of the refusal. */
    submitProof: proof =>
      backend.callFunction(uid, 'verifyPurchase', {orgId, store, proof}).then(
        () => 'granted',
        error => error.details?.reason ?? Promise.reject(error),
      ),
    /** Returns `free` or, for example, `paid until 2028-09-05`. */
    async readPlan() {
      const {plan, planExpiresAt} = (await backend.firestore.doc(`organizations/${orgId}`).get()).data();
      return planExpiresAt ? `${plan} until ${planExpiresAt.toDate().toISOString().slice(0, 10)}` : plan;
    },
  };
}
