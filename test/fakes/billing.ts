import {YEARLY_PLAN_ID} from '../../domain/plan';
import type {Billing, StorePurchase} from '../../src/platform/billing';
import {createId} from '../../src/services/createId';

interface FakeTransaction {
  transactionId: string;
  productId: string;
  accountToken: string;
  state: 'purchased' | 'pending';
}

export interface FakeBilling extends Billing {
  /** How the payment sheet ends. */
  outcome: 'success' | 'cancel' | 'pending' | 'error';
  isAvailable: boolean;
  /** How long `getPlans` takes. */
  delayMs: number;
  paymentCount: number;
  completePendingPayments(): void;
}

/** The proof is the transaction as JSON, which the emulator's fake verifier accepts. */
function convertToPurchase(transaction: FakeTransaction): StorePurchase {
  return {id: transaction.transactionId, proof: JSON.stringify(transaction)};
}

export function createFakeBilling(): FakeBilling {
  let unfinishedTransactions: FakeTransaction[] = [];

  function requireAvailableStore(): void {
    if (!billing.isAvailable) {
      throw new Error('The fake store is unavailable: isAvailable is false');
    }
  }

  const billing: FakeBilling = {
    store: 'googlePlay',
    outcome: 'success',
    isAvailable: true,
    delayMs: 0,
    paymentCount: 0,
    async getPlans() {
      await new Promise(resolve => setTimeout(resolve, billing.delayMs));
      requireAvailableStore();
      return [{id: YEARLY_PLAN_ID, price: '₹999'}];
    },
    async purchase(productId, accountToken) {
      requireAvailableStore();
      if (billing.outcome === 'error') {
        throw new Error('The fake payment failed: outcome is error');
      }
      if (billing.outcome === 'cancel') {
        return {status: 'cancelled'};
      }
      const state = billing.outcome === 'pending' ? 'pending' : 'purchased';
      const transaction: FakeTransaction = {transactionId: createId(), productId, accountToken, state};
      unfinishedTransactions.push(transaction);
      billing.paymentCount += 1;
      return state === 'pending' ? {status: state} : {status: state, purchase: convertToPurchase(transaction)};
    },
    async restore() {
      requireAvailableStore();
      return unfinishedTransactions.map(convertToPurchase);
    },
    async finishPurchase({id}) {
      unfinishedTransactions = unfinishedTransactions.filter(({transactionId}) => transactionId !== id);
    },
    completePendingPayments() {
      unfinishedTransactions = unfinishedTransactions.map(transaction => ({...transaction, state: 'purchased'}));
    },
  };
  return billing;
}
