import {createBackend} from '../../dev/backend';
import {addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {readFirstValue} from '../../dev/readFirstValue';
import {getDocumentPath} from '../../domain/paths';
import {watchRecentReceipts} from '../../src/services/api/receiptChanges';
import {fetchLookupCandidates} from '../../src/services/api/receiptLookups';
import {fetchReceiptPurposes} from '../../src/services/api/receiptPurposes';
import {fetchReceiptPage, LIST_PAGING} from '../../src/services/api/receipts';
import {fetchReceiptTotals} from '../../src/services/api/receiptTotals';

const DENIAL = {reason: 'PERMISSION_DENIED'};
const LOOKUPS = [1, 2, 3].map(value => ({field: 'seq', value}));

const backend = createBackend();
const users = {};
const clients = {};
let orgId;
let eventId;

beforeAll(async () => {
  users.owner = await addOrganization(backend);
  orgId = users.owner.orgId;
  users.member = await addMember(backend, orgId);
  users.removedMember = await addMember(backend, orgId);
  users.otherOwner = await addOrganization(backend);
  ({eventId} = await addReceipt(backend, users.owner, {amountPaise: 100_100}));
  await addReceipt(backend, users.member, {amountPaise: 50_100, purpose: 'Lamp oil'});
  await addReceipt(backend, users.removedMember, {amountPaise: 25_100});
  await backend.firestore.doc(getDocumentPath(orgId, 'members', users.removedMember.uid)).update({status: 'removed'});
  for (const role of ['member', 'removedMember', 'otherOwner']) {
    clients[role] = await connectAsUser(users[role].uid);
  }
});
afterAll(() => Promise.all(Object.values(clients).map(disconnectClients)));

describe.each([
  ['a page', (firebase, scope) => fetchReceiptPage(firebase, orgId, scope, LIST_PAGING, null), {receipts: [{seq: 2}]}],
  [
    'an aggregation',
    (firebase, scope) => fetchReceiptTotals(firebase, orgId, {...scope, mode: 'cash'}),
    {totalPaise: 50_100},
  ],
  [
    'an event total',
    (firebase, scope) => fetchReceiptTotals(firebase, orgId, {...scope, eventId}),
    {totalPaise: 50_100},
  ],
  ['a lookup by number', (firebase, scope) => fetchLookupCandidates(firebase, orgId, scope, LOOKUPS), [{seq: 2}]],
  [
    'the listener for recent receipts',
    (firebase, scope) => readFirstValue(watchRecentReceipts(firebase, orgId, scope, 1)),
    [{seq: 2}],
  ],
  [
    'the list of purposes',
    (firebase, {collectorUid = null}) => fetchReceiptPurposes(firebase, {orgId, collectorUid}),
    ['Lamp oil'],
  ],
])('%s', (_name, runQuery, expected) => {
  test('covers only their own receipts for a member', async () => {
    expect(await runQuery(clients.member, {collectorUid: users.member.uid})).toMatchObject(expected);
  });

  test('is denied to a member for the whole organization', async () => {
    await expect(runQuery(clients.member, {})).rejects.toMatchObject(DENIAL);
  });

  test('is denied to a member for another collector', async () => {
    await expect(runQuery(clients.member, {collectorUid: users.owner.uid})).rejects.toMatchObject(DENIAL);
  });

  test('is denied to a removed member for their own receipts', async () => {
    await expect(runQuery(clients.removedMember, {collectorUid: users.removedMember.uid})).rejects.toMatchObject(
      DENIAL,
    );
  });

  test("is denied to another organization's owner", async () => {
    await expect(runQuery(clients.otherOwner, {})).rejects.toMatchObject(DENIAL);
  });
});
