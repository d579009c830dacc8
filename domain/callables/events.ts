import type {CallableContracts} from './contract';

export const eventContracts = {} as const satisfies CallableContracts;
