import type {PurchaseDependencies} from './dependencies';

export function createPurchaseDependencies(): PurchaseDependencies {
  return {};
}
