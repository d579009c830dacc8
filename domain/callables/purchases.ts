import type {CallableContracts} from './contract';

export const purchaseContracts = {} as const satisfies CallableContracts;
