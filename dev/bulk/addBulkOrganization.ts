import type {Donor} from '../../domain/donor';
import {addDays, getDayStartMs, getIstDateKey} from '../../domain/istDate';
import {memberSchema} from '../../domain/member';
import {type Organization, organizationSchema} from '../../domain/organization';
import {getCollectionPath, getDocumentPath, getOrganizationPath, type OrganizationCollection} from '../../domain/paths';
import type {Receipt} from '../../domain/receipt';
import {getSummaryId} from '../../domain/summary';
import type {Backend} from '../backend';
import {activatePlan, addMember, addOrganization, type FixtureMember} from '../fixtures';
import {getItem} from '../seed/selectItem';
import {buildBulkData} from './buildBulkData';
import {buildPendingItem} from './buildPendingItem';
import {summarizeReceipts} from './summarizeReceipts';

const COLLECTOR_NAMES = ['Rohan Jadhav', 'Sneha Kulkarni', 'Imran Shaikh'];
const BATCH_SIZE = 500;

interface BulkCounts {
  receiptCount: number;
  donorCount: number;
  pendingItemCount?: number;
  dayCount: number;
}

interface BulkOrganization {
  owner: FixtureMember;
  collectors: FixtureMember[];
  /** As it was before its first receipt. */
  organization: Organization;
  eventId: string;
  donors: Donor[];
  /** In number order. */
  receipts: Receipt[];
}

type Write = [collection: OrganizationCollection, documentId: string, data: object];

function listWrites(donors: Donor[], receipts: Receipt[]): Write[] {
  const summaries = summarizeReceipts(receipts);
  return [
    ...donors.map<Write>(donor => ['donors', donor.id, donor]),
    ...donors.map<Write>(({id, mobile}) => ['donorMobiles', String(mobile), {donorId: id}]),
    ...receipts.map<Write>(receipt => ['receipts', receipt.id, receipt]),
    ...summaries.map<Write>(summary => ['summaries', getSummaryId(summary), summary]),
    ...summaries.flatMap<Write>(({period, collectorUid, byMode}) =>
      period === 'event' && collectorUid
        ? [['cashBalances', collectorUid, {collectorUid, collectedPaise: byMode.cash?.totalPaise ?? 0}]]
        : [],
    ),
  ];
}

function convertTimesToDates(data: object): object {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [field, field.endsWith('At') && value ? new Date(value) : value]),
  );
}

async function commitWrites({firestore}: Backend, orgId: string, writes: Write[]): Promise<void> {
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [collection, documentId, data] of writes.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.doc(getDocumentPath(orgId, collection, documentId)), convertTimesToDates(data));
    }
    await batch.commit();
  }
}

/**
 * Adds a paid organization whose one event spans the last `dayCount` days. Its documents are written in batches,
 * because issuing thousands of receipts through the function would take minutes.
 */
export async function addBulkOrganization(
  backend: Backend,
  {receiptCount, donorCount, pendingItemCount = 0, dayCount}: BulkCounts,
): Promise<BulkOrganization> {
  const {firestore, clock} = backend;
  const owner = await addOrganization(backend);
  const {orgId} = owner;
  const collectors = await Promise.all(COLLECTOR_NAMES.map(name => addMember(backend, orgId, {name})));
  await activatePlan(backend, orgId);
  const organizationReference = firestore.doc(getOrganizationPath(orgId));
  const organization = organizationSchema.parse((await organizationReference.get()).data());
  const {docs} = await firestore.collection(getCollectionPath(orgId, 'members')).orderBy('name').get();
  const members = docs.map(document => memberSchema.parse(document.data()));

  const eventId = organization.currentEventId;
  const endMs = clock.now().getTime();
  const startedAt = getDayStartMs(addDays(getIstDateKey(endMs), 1 - dayCount));
  const event = {id: eventId, orgId, name: 'Ganeshotsav', targetPaise: null, startedAt, endedAt: null};
  const {donors, receipts} = buildBulkData({organization, event, endMs, members}, receiptCount, donorCount);
  const items = donors
    .slice(0, pendingItemCount)
    .map((donor, index) => buildPendingItem(donor, getItem(members, index)));
  await commitWrites(backend, orgId, [
    ['events', eventId, event],
    ...items.map<Write>(item => ['pendingItems', item.id, item]),
    ...listWrites(donors, receipts),
  ]);
  await organizationReference.update({nextReceiptNo: receiptCount + 1, receiptsIssued: receiptCount});
  return {owner, collectors, organization, eventId, donors, receipts};
}
