import {z} from 'zod';
import {donorSchema} from '../donor';
import {amountPaiseSchema, dateKeySchema, idSchema, mobileSchema, nameSchema, optionalNoteSchema} from '../fields';
import {pendingItemSchema} from '../pendingItem';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

const saveRequestSchema = organizationRequestSchema.extend({
  /** An idempotency key: a request whose `changeId` was already applied changes nothing. */
  changeId: idSchema.nullish(),
});

export const donorContracts = {
  saveDonor: {
    request: saveRequestSchema.extend({
      donorId: idSchema,
      name: nameSchema,
      mobile: mobileSchema.nullable(),
      address: optionalNoteSchema,
      notes: optionalNoteSchema,
      /** Null keeps the stored value. */
      archived: z.boolean().nullish(),
    }),
    response: z.object({donorId: z.string(), donor: donorSchema}),
    reasons: ['DONOR_DELETED', 'DONOR_NOT_OWNED', 'MOBILE_IN_USE'],
  },
  deleteDonor: {
    request: organizationRequestSchema.extend({donorId: idSchema}),
    /** `donor` is the tombstone. */
    response: z.object({donor: donorSchema}),
    reasons: ['DONOR_HAS_PENDING_ITEMS', 'DONOR_HAS_RECEIPTS', 'DONOR_NOT_OWNED'],
  },
  savePendingItem: {
    request: saveRequestSchema.extend({
      pendingItemId: idSchema,
      donorId: idSchema,
      amountPaise: amountPaiseSchema,
      purpose: nameSchema,
      dueDate: dateKeySchema.nullish(),
    }),
    /** `pendingItem` is null if the item is no longer open. */
    response: z.object({pendingItem: pendingItemSchema.nullable()}),
    reasons: ['DONOR_DELETED', 'PENDING_ITEM_NOT_EDITABLE', 'PENDING_ITEM_NOT_OWNED'],
  },
  dropPendingItem: {
    request: organizationRequestSchema.extend({pendingItemId: idSchema}),
    response: emptySchema,
    reasons: ['PENDING_ITEM_NOT_EDITABLE', 'PENDING_ITEM_NOT_OWNED'],
  },
} as const satisfies CallableContracts;
