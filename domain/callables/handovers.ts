import type {CallableContracts} from './contract';

export const handoverContracts = {} as const satisfies CallableContracts;
