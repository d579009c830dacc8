import type {CallableContracts} from './contract';

export const donorImportContracts = {} as const satisfies CallableContracts;
