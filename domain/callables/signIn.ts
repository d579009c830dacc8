import {z} from 'zod';
import {emailSchema, phoneSchema} from '../fields';
import {languageSchema} from '../language';
import {codeSchema} from '../signInCode';
import {type CallableContracts, emptySchema} from './contract';

// The response is whatever `deliverCode` returns; production returns no field.
const deliveryResponseSchema = z.looseObject({});

export const signInContracts = {
  requestCode: {
    request: z.object({phone: phoneSchema, email: emailSchema.nullish(), language: languageSchema.nullish()}),
    response: deliveryResponseSchema,
    reasons: ['EMAIL_REQUIRED', 'EMAIL_NOT_SENT', 'TOO_MANY_REQUESTS'],
  },
  verifyCode: {
    request: z.object({phone: phoneSchema, code: codeSchema}),
    response: z.object({token: z.string()}),
    reasons: ['CODE_INCORRECT', 'CODE_EXPIRED', 'TOO_MANY_REQUESTS'],
  },
  requestEmailChangeCode: {
    request: z.object({email: emailSchema}),
    response: deliveryResponseSchema,
    reasons: ['PERSONAL_ACCOUNT_REQUIRED', 'EMAIL_NOT_SENT', 'TOO_MANY_REQUESTS'],
  },
  changeEmail: {
    request: z.object({code: codeSchema}),
    response: emptySchema,
    reasons: ['PERSONAL_ACCOUNT_REQUIRED', 'CODE_INCORRECT', 'CODE_EXPIRED', 'EMAIL_IN_USE'],
  },
} as const satisfies CallableContracts;
