import {Platform} from 'react-native';
import {YEARLY_PLAN_ID} from '../../../domain/plan';
import type {Billing} from '../billing';
import NativeBilling from './specs/NativeBilling';

export const nativeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  getPlans: async () => [{id: YEARLY_PLAN_ID, price: await NativeBilling.getPrice(YEARLY_PLAN_ID)}],
  async purchase(planId, accountToken) {
    const {purchase, isPending} = await NativeBilling.purchase(planId, accountToken);
    return purchase ? {status: 'purchased', purchase} : {status: isPending ? 'pending' : 'cancelled'};
  },
  restore: () => NativeBilling.getUnfinishedPurchases(),
  finishPurchase: ({id}) => NativeBilling.finishPurchase(id),
};
