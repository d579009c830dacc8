import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {type Donor, type DonorDetails, donorSchema, NEW_DONOR_DEFAULTS} from '../../../domain/donor';
import {getDocumentPath} from '../../../domain/paths';
import type {Stored} from '../common/documents';

/** The document `donorMobiles/{mobile}`, which makes a mobile number unique within an organization. */
export const donorMobileSchema = z.object({donorId: z.string()});
export type DonorMobile = z.infer<typeof donorMobileSchema>;

export function buildNewDonor(
  fields: DonorDetails & Pick<Donor, 'id' | 'orgId' | 'createdBy'>,
  createdAt: Date,
): Stored<Donor> {
  return {...NEW_DONOR_DEFAULTS, ...fields, createdAt, updatedAt: FieldValue.serverTimestamp()};
}

/** Reads a donor after its transaction, because only the commit assigns `updatedAt`. */
export async function readCommittedDonor(firestore: Firestore, orgId: string, donorId: string): Promise<Donor> {
  const snapshot = await firestore.doc(getDocumentPath(orgId, 'donors', donorId)).get();
  return donorSchema.parse(snapshot.data());
}
