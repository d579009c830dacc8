import type {StoreName} from '../../domain/callables/purchases';

export interface BillingPlan {
  id: string;
  /** The store's own formatted price, such as `₹999.00`. */
  price: string;
}

export interface StorePurchase {
  id: string;
  /** What the server verifies: a Google Play purchase token or a signed App Store transaction. */
  proof: string;
}

type PurchaseResult = {status: 'purchased'; purchase: StorePurchase} | {status: 'pending' | 'cancelled'};

/** Each method rejects if the store fails or is unavailable. */
export interface Billing {
  store: StoreName;
  getPlans(): Promise<BillingPlan[]>;
  /** Opens the payment sheet. The store attaches `accountToken`, a UUID, to the purchase. */
  purchase(planId: string, accountToken: string): Promise<PurchaseResult>;
  /** Returns the unfinished purchases, which the store keeps across restarts. Some may still await payment. */
  restore(): Promise<StorePurchase[]>;
  /** Call only after the server has verified `purchase`: the store then no longer returns it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
}
