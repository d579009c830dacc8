import type {z} from 'zod';
import {accountContracts} from './accounts';
import {COMMON_REASONS} from './contract';
import {donorImportContracts} from './donorImport';
import {donorContracts} from './donors';
import {eventContracts} from './events';
import {handoverContracts} from './handovers';
import {mediaContracts} from './media';
import {memberContracts} from './members';
import {organizationContracts} from './organizations';
import {purchaseContracts} from './purchases';
import {receiptContracts} from './receipts';
import {signInContracts} from './signIn';

export const CALLABLES = {
  ...signInContracts,
  ...accountContracts,
  ...organizationContracts,
  ...memberContracts,
  ...donorContracts,
  ...donorImportContracts,
  ...receiptContracts,
  ...eventContracts,
  ...handoverContracts,
  ...mediaContracts,
  ...purchaseContracts,
};

type Callables = typeof CALLABLES;
export type CallableName = keyof Callables;
/** What a client sends. */
export type CallableInput<Name extends CallableName> = z.input<Callables[Name]['request']>;
/** What a handler receives: the validated and normalized input. */
export type CallableRequest<Name extends CallableName> = z.output<Callables[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<Callables[Name]['response']>;

export type ErrorReason = (typeof COMMON_REASONS)[number] | Callables[CallableName]['reasons'][number];

export const ERROR_REASONS: readonly ErrorReason[] = [
  ...new Set([
    ...COMMON_REASONS,
    ...Object.values(CALLABLES).flatMap((contract): readonly ErrorReason[] => contract.reasons),
  ]),
];
