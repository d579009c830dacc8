import {z} from 'zod';
import type {Donor, DonorDetails} from '../../../domain/donor';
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

function joinTexts(...texts: (string | null)[]): string {
  return [...new Set(texts)].filter(text => text !== null).join(' / ');
}

/** Returns the details of a rejected save or, if it was merged into `donor`, those of both for the user to edit. */
export function getRejectedDetails(change: DonorDetails & {donorId: string}, donor: Donor | undefined): DonorDetails {
  return donor && donor.id !== change.donorId
    ? {...donor, address: joinTexts(donor.address, change.address), notes: joinTexts(donor.notes, change.notes)}
    : change;
}

/** Without `donor`, `searchText` fills the mobile number if it is numeric, and otherwise the name. */
export function getInitialValues(donor: DonorDetails | undefined, searchText = ''): DonorFormValues {
  if (donor) {
    return {name: donor.name, mobile: donor.mobile, address: donor.address ?? '', notes: donor.notes ?? ''};
  }
  const mobilePrefix = parseMobilePrefix(searchText);
  return {name: mobilePrefix === null ? searchText : '', mobile: mobilePrefix ?? '', address: '', notes: ''};
}
