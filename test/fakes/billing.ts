import type {Billing} from '../../src/platform/billing';

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return {};
}
