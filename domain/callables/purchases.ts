import {z} from 'zod';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

// A signed App Store transaction, with its certificate chain, has about 6,000 characters.
const MAX_PROOF_LENGTH = 20_000;

const storeNameSchema = z.enum(['googlePlay', 'appStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const purchaseContracts = {
  preparePurchase: {
    request: organizationRequestSchema.extend({store: storeNameSchema}),
    /** The store attaches `accountToken` to the purchase, which binds it to the organization. */
    response: z.object({accountToken: z.string()}),
    reasons: ['STORE_NOT_CONFIGURED'],
  },
  verifyPurchase: {
    /** `proof` is a Google Play purchase token or a signed App Store transaction. */
    request: organizationRequestSchema.extend({store: storeNameSchema, proof: z.string().min(1).max(MAX_PROOF_LENGTH)}),
    response: emptySchema,
    reasons: [
      'PURCHASE_FOR_OTHER_ORGANIZATION',
      'PURCHASE_INVALID',
      'PURCHASE_PENDING',
      'PURCHASE_REFUNDED',
      'STORE_NOT_CONFIGURED',
      'STORE_UNAVAILABLE',
    ],
  },
} as const satisfies CallableContracts;
