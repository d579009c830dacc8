import {type TurboModule, TurboModuleRegistry} from 'react-native';

type NativePurchase = {id: string; proof: string};
/** With no `purchase`, the payment is pending or else the user cancelled. */
type NativePurchaseResult = {purchase?: NativePurchase; isPending?: boolean};

// Implemented by BillingModule.kt and BillingModule.mm. Codegen requires the name Spec.
interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  purchase(productId: string, accountToken: string): Promise<NativePurchaseResult>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
