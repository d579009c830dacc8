import {z} from 'zod';
import {nameSchema} from '../fields';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

export const accountContracts = {
  requestDeletion: {
    request: z.discriminatedUnion('scope', [
      z.object({scope: z.literal('account')}),
      organizationRequestSchema.extend({
        scope: z.literal('organization'),
        /** The organization's name, as the owner typed it to confirm. */
        orgName: nameSchema,
        /** Also erases the owner's account, if they own no other organization by then. */
        shouldDeleteAccount: z.boolean().nullish(),
      }),
    ]),
    response: emptySchema,
    reasons: ['ACCOUNT_OWNS_ORGANIZATION', 'ORGANIZATION_NAME_MISMATCH'],
  },
  withdrawDeletion: {request: organizationRequestSchema, response: emptySchema, reasons: ['DELETION_ALREADY_DUE']},
} as const satisfies CallableContracts;
