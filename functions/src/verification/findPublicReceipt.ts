import type {Firestore} from 'firebase-admin/firestore';
import type {Language} from '../../../domain/language';
import {organizationSchema} from '../../../domain/organization';
import {getOrganizationPath} from '../../../domain/paths';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import {parseDocument} from '../common/documents';

const TOKEN_PATTERN = /^[\w-]{16,64}$/;

/** What anyone who holds a receipt's token may see. It has nothing about the donor. */
export interface PublicReceipt extends Pick<Receipt, 'number' | 'issuedAt' | 'amountPaise' | 'status'> {
  /** As printed on the receipt. */
  orgName: string;
  language: Language;
}

export async function findPublicReceipt(firestore: Firestore, token: string): Promise<PublicReceipt | null> {
  if (!TOKEN_PATTERN.test(token)) {
    return null;
  }
  const {docs} = await firestore.collectionGroup('receipts').where('verificationToken', '==', token).limit(1).get();
  const receipt = parseDocument(receiptSchema, docs[0]);
  if (!receipt) {
    return null;
  }
  const {orgId, number, issuedAt, amountPaise, status, snapshot} = receipt;
  const organization = parseDocument(organizationSchema, await firestore.doc(getOrganizationPath(orgId)).get());
  return (
    organization && {number, issuedAt, amountPaise, status, orgName: snapshot.orgName, language: organization.language}
  );
}
