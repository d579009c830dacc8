import {z} from 'zod';
import {mobileSchema, nameSchema, optionalNoteSchema} from '../fields';
import {type CallableContracts, organizationRequestSchema} from './contract';

export const IMPORT_BATCH_SIZE = 200;

export const importedDonorSchema = z.object({
  name: nameSchema,
  mobile: mobileSchema.nullable(),
  address: optionalNoteSchema,
  notes: optionalNoteSchema,
});
export type ImportedDonor = z.infer<typeof importedDonorSchema>;

/** An import identifies a donor by mobile number or, without one, by name and address. */
export function getDonorIdentity({mobile, name, address}: Pick<ImportedDonor, 'mobile' | 'name' | 'address'>): string {
  return mobile ?? `${name}\n${address ?? ''}`.toLowerCase();
}

export const donorImportContracts = {
  importDonors: {
    request: organizationRequestSchema.extend({
      donors: z
        .array(importedDonorSchema)
        .min(1)
        .max(IMPORT_BATCH_SIZE)
        .refine(donors => new Set(donors.map(getDonorIdentity)).size === donors.length, 'donors must be distinct'),
    }),
    response: z.object({createdCount: z.int()}),
    reasons: [],
  },
} as const satisfies CallableContracts;
