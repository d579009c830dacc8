import {z} from 'zod';
import type {DonorDetails} from '../../../domain/donor';
import {mobileTextSchema, nameSchema, optionalNoteSchema} from '../../../domain/fields';
import {parseMobilePrefix} from '../../../domain/mobileNumber';

export const donorFormSchema = z.object({
  name: nameSchema,
  /** Null is the explicit choice "No mobile number". An empty text is an error. */
  mobile: z.string().trim().min(1, 'donors.mobileRequired').pipe(mobileTextSchema).nullable(),
  address: optionalNoteSchema,
  notes: optionalNoteSchema,
});
export type DonorFormValues = z.input<typeof donorFormSchema>;

/** Without `donor`, `searchText` fills the mobile number if it is numeric, and otherwise the name. */
export function getInitialValues(donor: DonorDetails | undefined, searchText = ''): DonorFormValues {
  if (donor) {
    return {name: donor.name, mobile: donor.mobile, address: donor.address ?? '', notes: donor.notes ?? ''};
  }
  const mobilePrefix = parseMobilePrefix(searchText);
  return {name: mobilePrefix === null ? searchText : '', mobile: mobilePrefix ?? '', address: '', notes: ''};
}
