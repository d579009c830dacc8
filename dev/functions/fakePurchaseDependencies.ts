import type {
  AppStoreVerifier,
  GooglePlayVerifier,
  PurchaseDependencies,
} from '../../functions/src/purchases/dependencies';

/** Accepts the proofs of test/fakes/billing.ts, each of which is a VerifiedPurchase as JSON. */
const fakeVerifier: GooglePlayVerifier & AppStoreVerifier = {
  verifyProof: async proof => ({isTest: false, ...JSON.parse(proof)}),
  listRefunds: async () => [],
  verifyNotification: async () => null,
};

export function createFakePurchaseDependencies(): PurchaseDependencies {
  return {verifierFactories: {googlePlay: () => fakeVerifier, appStore: () => fakeVerifier}};
}
