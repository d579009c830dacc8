import {z} from 'zod';
import {emailSchema, phoneSchema} from '../fields';
import type {CallableContracts} from './contract';

export const signInContracts = {
  requestCode: {
    request: z.object({phone: phoneSchema, email: emailSchema.nullish()}),
    // The response is whatever `deliverCode` returns; production returns no field.
    response: z.looseObject({}),
    reasons: ['EMAIL_REQUIRED'],
  },
  verifyCode: {
    request: z.object({phone: phoneSchema, code: z.string().regex(/^\d{6}$/)}),
    response: z.object({token: z.string()}),
    reasons: ['CODE_INCORRECT', 'CODE_EXPIRED'],
  },
} as const satisfies CallableContracts;
