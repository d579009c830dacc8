import {randomInt} from 'node:crypto';
import type {Account} from '../domain/account';
import type {CallableInput} from '../domain/callables';
import {DAY_MS} from '../domain/istDate';
import type {Member} from '../domain/member';
import {convertToE164} from '../domain/mobileNumber';
import {getAccountPath, getDocumentPath, getOrganizationPath} from '../domain/paths';
import type {Receipt} from '../domain/receipt';
import type {Stored} from '../functions/src/common/documents';
import {createId} from '../src/services/createId';
import type {Backend} from './backend';

// Tests, benchmarks and screenshots share the emulators, so each builds its own organization and clears nothing.

export interface FixtureMember {
  orgId: string;
  uid: string;
}

export function createRandomMobile(): string {
  return String(randomInt(6_000_000_000, 9_000_000_000));
}

export async function addAccount(
  backend: Backend,
  fields: Partial<Omit<Account, 'createdAt'>> = {},
): Promise<Stored<Account>> {
  const uid = createId();
  const account: Stored<Account> = {
    uid,
    kind: 'personal',
    phone: convertToE164(createRandomMobile()),
    email: `${uid.toLowerCase()}@example.com`,
    orgId: null,
    name: null,
    language: null,
    createdAt: backend.clock.now(),
    ...fields,
  };
  await backend.firestore.doc(getAccountPath(account.uid)).create(account);
  return account;
}

/** Returns the owner of a new organization on the free plan. */
export async function addOrganization(
  backend: Backend,
  fields: Partial<CallableInput<'createOrganization'>> = {},
): Promise<FixtureMember> {
  const {uid} = await addAccount(backend);
  const {orgId} = await backend.callFunction(uid, 'createOrganization', {
    name: 'Navjeevan Mitra Mandal',
    type: 'festival',
    ownerName: 'Sunil Kale',
    addressLines: ['Sadashiv Peth, Pune 411030'],
    language: 'en',
    ...fields,
  });
  return {orgId, uid};
}

export async function activatePlan({firestore, clock}: Backend, orgId: string): Promise<void> {
  await firestore
    .doc(getOrganizationPath(orgId))
    .update({plan: 'paid', planExpiresAt: new Date(clock.now().getTime() + 365 * DAY_MS)});
}

/** Adds a collector account that is an active member unless `fields` says otherwise. */
export async function addMember(
  backend: Backend,
  orgId: string,
  fields: Partial<Pick<Member, 'name' | 'status'>> = {},
): Promise<FixtureMember> {
  const {name = 'Rohan Jadhav', status = 'active'} = fields;
  const {uid, phone, createdAt} = await addAccount(backend, {kind: 'collector', email: null, orgId, name});
  await backend.firestore.doc(getDocumentPath(orgId, 'members', uid)).create({
    orgId,
    orgName: 'Navjeevan Mitra Mandal',
    uid,
    name,
    phone,
    accountKind: 'collector',
    role: 'member',
    status,
    addedAt: createdAt,
  });
  return {orgId, uid};
}

/** Returns the donor's id. */
export async function addDonor(
  backend: Backend,
  {orgId, uid}: FixtureMember,
  fields: Partial<CallableInput<'saveDonor'>> = {},
): Promise<string> {
  const {donorId} = await backend.callFunction(uid, 'saveDonor', {
    orgId,
    donorId: createId(),
    name: 'Anjali Deshpande',
    mobile: createRandomMobile(),
    ...fields,
  });
  return donorId;
}

/** Returns the item's id. */
export async function addPendingItem(
  backend: Backend,
  {orgId, uid}: FixtureMember,
  fields: Partial<CallableInput<'savePendingItem'>> & {donorId: string},
): Promise<string> {
  const input = {orgId, pendingItemId: createId(), amountPaise: 100_000, purpose: 'Contribution', ...fields};
  await backend.callFunction(uid, 'savePendingItem', input);
  return input.pendingItemId;
}

/** Issues a ₹501 cash receipt, to a new donor unless `fields` names one. */
export async function addReceipt(
  backend: Backend,
  collector: FixtureMember,
  fields: Partial<CallableInput<'issueReceipt'>['payload']> = {},
): Promise<Receipt> {
  const donorId = fields.donorId ?? (await addDonor(backend, collector));
  const {receipt} = await backend.callFunction(collector.uid, 'issueReceipt', {
    orgId: collector.orgId,
    payload: {receiptId: createId(), donorId, amountPaise: 50_100, purpose: 'Contribution', mode: 'cash', ...fields},
  });
  return receipt;
}
