/** A purchase of this application, as its store reports it. */
export interface VerifiedPurchase {
  /** Unique within the store. */
  transactionId: string;
  productId: string | null;
  accountToken: string | null;
  state: 'purchased' | 'pending' | 'refunded';
  /** True for an App Store sandbox purchase and a Google Play licence tester's, which cost nothing. */
  isTest: boolean;
  /** Present if the store still expects the server to confirm delivery. */
  consumePurchase?(): Promise<unknown>;
}

export interface RefundChange {
  transactionId: string;
  /** False when the store reverses a refund. */
  isRefunded: boolean;
  changedAtMs: number;
}

export interface PurchaseVerifier {
  /** Throws InvalidProofError if the store did not issue `proof`. Any other error is retryable. */
  verifyProof(proof: string): Promise<VerifiedPurchase>;
}

export interface GooglePlayVerifier extends PurchaseVerifier {
  /** Returns the refunds of the last 30 days. */
  listRefunds(): Promise<RefundChange[]>;
}

export interface AppStoreVerifier extends PurchaseVerifier {
  /** Returns null for a notification that is not about a refund. Throws like `verifyProof`. */
  verifyNotification(signedPayload: string): Promise<RefundChange | null>;
}

export interface PurchaseDependencies {
  /** Each factory throws if a setting of its store is missing. */
  verifierFactories: {googlePlay(): GooglePlayVerifier; appStore(): AppStoreVerifier};
}

export class InvalidProofError extends Error {}
