import type {ReceiptPayload} from '../../domain/callables/receipts';
import {type Donor, NEW_DONOR_DEFAULTS} from '../../domain/donor';
import type {OrganizationEvent} from '../../domain/event';
import type {Member} from '../../domain/member';
import type {Organization} from '../../domain/organization';
import type {PaymentMode, Receipt} from '../../domain/receipt';
import {buildReceipt} from '../../functions/src/receipts/issuance';
import {createId} from '../../src/services/createId';
import {buildDonorName} from '../seed/donors';
import {getItem, selectItem} from '../seed/selectItem';

const AMOUNTS_PAISE = [10_100, 25_100, 50_100, 50_100, 100_100, 210_000, 500_100, 1_100_000];
const MODES: PaymentMode[] = ['cash', 'cash', 'cash', 'upi', 'upi', 'cheque'];
const FIRST_MOBILE = 9_100_000_000;
const MOBILE_STEP = 4_337;
const FIRST_UTR = 612_345_600_000;
const CANCELLATION_INTERVAL = 50;

interface BulkSources {
  organization: Organization;
  /** Its receipts are spread evenly from its start to `endMs`. */
  event: OrganizationEvent;
  endMs: number;
  members: Member[];
}

function buildDonor({organization, event}: BulkSources, index: number): Donor {
  return {
    ...NEW_DONOR_DEFAULTS,
    id: createId(),
    orgId: organization.id,
    name: buildDonorName(index),
    mobile: String(FIRST_MOBILE + index * MOBILE_STEP),
    address: null,
    notes: null,
    createdBy: organization.ownerUid,
    createdAt: event.startedAt,
    updatedAt: event.startedAt,
  };
}

function buildPayload({purposes}: Organization, donorId: string, seq: number): ReceiptPayload {
  const mode = selectItem(MODES, `mode ${seq}`);
  return {
    receiptId: createId(),
    donorId,
    amountPaise: selectItem(AMOUNTS_PAISE, `amount ${seq}`),
    purpose: selectItem(purposes, `purpose ${seq}`),
    mode,
    reference: {cash: null, upi: String(FIRST_UTR + seq), cheque: String(seq).padStart(6, '0')}[mode],
  };
}

function buildCancelledReceipt(receipt: Receipt, {organization, members}: BulkSources): Receipt {
  return {
    ...receipt,
    status: 'cancelled',
    cancelReason: 'Wrong amount',
    cancelledBy: organization.ownerUid,
    cancelledByName: members.find(({role}) => role === 'owner')?.name ?? null,
    cancelledAt: receipt.issuedAt,
  };
}

/** Returns donors with their totals, and receipts in number order. Receipts 48, 98, 148 and so on are cancelled. */
export function buildBulkData(
  sources: BulkSources,
  receiptCount: number,
  donorCount: number,
): {donors: Donor[]; receipts: Receipt[]} {
  const {event, endMs, members} = sources;
  const donors = Array.from({length: donorCount}, (_, index) => buildDonor(sources, index));
  const receipts = Array.from({length: receiptCount}, (_, index) => {
    const seq = index + 1;
    const organization = {...sources.organization, nextReceiptNo: seq};
    const donor = getItem(donors, index);
    const payload = buildPayload(organization, donor.id, seq);
    const caller = selectItem(members, `collector ${seq}`);
    const issuedAt = new Date(event.startedAt + ((endMs - event.startedAt) * seq) / receiptCount);
    const receipt = buildReceipt({payload, caller, organization, donor, event, isPurposeItemized: true}, issuedAt);
    donor.receiptCount += 1;
    if ((seq + 2) % CANCELLATION_INTERVAL === 0) {
      return buildCancelledReceipt(receipt, sources);
    }
    donor.totalAmount += receipt.amountPaise;
    donor.lastReceipt = {amountPaise: receipt.amountPaise, eventId: event.id};
    return receipt;
  });
  return {donors, receipts};
}
