import {createBackend} from '../../dev/backend';
import {addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {readFirstValue} from '../../dev/readFirstValue';
import {watchRecentReceipts} from '../../src/services/api/receiptChanges';
import {fetchLookupCandidates} from '../../src/services/api/receiptLookups';
import {fetchReceiptPurposes} from '../../src/services/api/receiptPurposes';
import {fetchReceiptPage, LIST_PAGING} from '../../src/services/api/receipts';
import {fetchReceiptTotals} from '../../src/services/api/receiptTotals';

const DENIAL = {reason: 'PERMISSION_DENIED'};
const LOOKUPS = [1, 2, 3].map(value => ({field: 'seq', value}));

const backend = createBackend();
let owner;
let member;
let clients;
let orgId;
let eventId;

beforeAll(async () => {
  owner = await addOrganization(backend);
  orgId = owner.orgId;
  member = await addMember(backend, orgId);
  ({eventId} = await addReceipt(backend, owner, {amountPaise: 100_100}));
  await addReceipt(backend, member, {amountPaise: 50_100, purpose: 'Lamp oil'});
  await addReceipt(backend, owner, {amountPaise: 25_100});
  clients = await connectAsUser(member.uid);
});

afterAll(() => disconnectClients(clients));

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
    expect(await runQuery(clients, {collectorUid: member.uid})).toMatchObject(expected);
  });

  test('is denied to a member for the whole organization', async () => {
    await expect(runQuery(clients, {})).rejects.toMatchObject(DENIAL);
  });

  test('is denied to a member for another collector', async () => {
    await expect(runQuery(clients, {collectorUid: owner.uid})).rejects.toMatchObject(DENIAL);
  });
});
