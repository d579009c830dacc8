import type {CallableContracts} from './contract';

export const mediaContracts = {} as const satisfies CallableContracts;
