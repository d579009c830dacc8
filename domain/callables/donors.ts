import {z} from 'zod';
import {amountPaiseSchema, dateKeySchema, idSchema, mobileSchema, nameSchema, optionalNoteSchema} from '../fields';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

export const donorContracts = {
  saveDonor: {
    request: organizationRequestSchema.extend({
      donorId: idSchema,
      name: nameSchema,
      mobile: mobileSchema.nullable(),
      address: optionalNoteSchema,
      notes: optionalNoteSchema,
      archived: z.boolean().nullish(),
    }),
    response: z.object({donorId: z.string()}),
    reasons: [],
  },
  savePendingItem: {
    request: organizationRequestSchema.extend({
      pendingItemId: idSchema,
      donorId: idSchema,
      amountPaise: amountPaiseSchema,
      purpose: nameSchema,
      dueDate: dateKeySchema.nullish(),
    }),
    response: emptySchema,
    reasons: [],
  },
} as const satisfies CallableContracts;
