import type {CallableContracts} from './contract';

export const accountContracts = {} as const satisfies CallableContracts;
