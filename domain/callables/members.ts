import {z} from 'zod';
import {emailSchema, idSchema, nameSchema, phoneSchema} from '../fields';
import {codeSchema} from '../signInCode';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

const memberRequestSchema = organizationRequestSchema.extend({uid: idSchema});

export const memberContracts = {
  inviteMember: {
    request: organizationRequestSchema.extend({name: nameSchema, phone: phoneSchema, email: emailSchema.nullish()}),
    response: z.object({uid: z.string()}),
    reasons: ['ALREADY_A_MEMBER'],
  },
  acceptInvite: {
    request: organizationRequestSchema,
    response: emptySchema,
    reasons: ['INVITE_NOT_FOUND', 'NEW_SIGN_IN_REQUIRED'],
  },
  declineInvite: {request: organizationRequestSchema, response: emptySchema, reasons: ['INVITE_NOT_FOUND']},
  removeMember: {
    request: memberRequestSchema,
    response: emptySchema,
    reasons: ['MEMBER_NOT_FOUND', 'OWNER_NOT_REMOVABLE'],
  },
  createMemberSignInCode: {
    request: memberRequestSchema,
    response: z.object({code: codeSchema}),
    reasons: ['MEMBER_NOT_FOUND', 'COLLECTOR_ACCOUNT_REQUIRED', 'TOO_MANY_REQUESTS'],
  },
  changeName: {request: z.object({name: nameSchema}), response: emptySchema, reasons: []},
} as const satisfies CallableContracts;
