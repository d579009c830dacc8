import {z} from 'zod';
import {emailSchema, idSchema, nameSchema, phoneSchema} from '../fields';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

const memberRequestSchema = organizationRequestSchema.extend({uid: idSchema});

export const memberContracts = {
  inviteMember: {
    request: organizationRequestSchema.extend({name: nameSchema, phone: phoneSchema, email: emailSchema.nullish()}),
    response: z.object({uid: z.string()}),
    reasons: [],
  },
  acceptInvite: {request: organizationRequestSchema, response: emptySchema, reasons: []},
  removeMember: {request: memberRequestSchema, response: emptySchema, reasons: []},
  createMemberSignInCode: {request: memberRequestSchema, response: z.object({code: z.string()}), reasons: []},
} as const satisfies CallableContracts;
