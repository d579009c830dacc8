import type {PurchaseDependencies} from '../../functions/src/purchases/dependencies';

export function createFakePurchaseDependencies(): PurchaseDependencies {
  return {};
}
