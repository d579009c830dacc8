import pLimit from 'p-limit';
import {createBackend} from '../../dev/backend';
import {activatePlan, addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {selectItem} from '../../dev/seed/selectItem';
import {resolveFilter} from '../../domain/receiptFilter';
import {fetchReceiptPage, LIST_PAGING} from '../../src/services/api/receipts';
import {fetchReceiptTotals} from '../../src/services/api/receiptTotals';
import {listCombinations} from '../support/listCombinations';
import {cancelReceipt} from '../support/receiptFixtures';
import {readReceipts} from '../support/recount';

const TODAY_KEY = '2027-05-02';
const SECOND_EVENT_ID = 'secondEvent';
// The first and last instants of the periods. Several receipts share each one.
const ISSUE_TIMES = [
  '2026-03-31T23:59:59.999',
  '2027-03-31T23:59:59.999',
  '2027-04-01T00:00:00.000',
  '2027-04-30T23:59:59.999',
  '2027-05-01T00:00:00.000',
  '2027-05-01T23:59:59.999',
  '2027-05-02T00:00:00.000',
];
const SECOND_EVENT_START_TIME = '2027-05-01T23:59:59.999';
const RECEIPTS_PER_TIME = 6;

// Each period with the first and last IST day that it is expected to include.
// These four cover the forms of a query: one day, several days, an event, and a part of an event.
const DAYS_BY_COMBINED_PERIOD = new Map([
  [{type: 'yesterday'}, ['2027-05-01', '2027-05-01']],
  [{type: 'thisFinancialYear'}, ['2027-04-01', '2028-03-31']],
  [{type: 'event', eventId: SECOND_EVENT_ID}, undefined],
  [
    {type: 'event', eventId: SECOND_EVENT_ID, range: {startKey: '2027-05-01', endKey: '2027-05-01'}},
    ['2027-05-01', '2027-05-01'],
  ],
]);
const DAYS_BY_PERIOD = new Map([
  ...DAYS_BY_COMBINED_PERIOD,
  [{type: 'today'}, ['2027-05-02', '2027-05-02']],
  [{type: 'thisMonth'}, ['2027-05-01', '2027-05-31']],
  [{type: 'lastFinancialYear'}, ['2026-04-01', '2027-03-31']],
  [{type: 'custom', startKey: '2027-03-31', endKey: '2027-04-30'}, ['2027-03-31', '2027-04-30']],
]);

let now = new Date('2026-01-01');
const backend = createBackend({clock: {now: () => now}});
const users = {};
let donorIds;
let receipts;

async function issueVariedReceipt(key) {
  const {owner, member} = users;
  const receipt = await addReceipt(backend, selectItem([owner, member, member], `collector ${key}`), {
    donorId: selectItem([...donorIds, donorIds[0]], `donor ${key}`),
    amountPaise: selectItem([10_100, 50_150, 100_001, 1_100_000], `amount ${key}`),
    mode: selectItem(['cash', 'cash', 'upi'], `mode ${key}`),
    purpose: selectItem(['वर्गणी', 'वर्गणी', 'Decoration'], `purpose ${key}`),
    isPaymentVerified: true,
  });
  if (selectItem([true, false, false], `status ${key}`)) {
    await cancelReceipt(backend, owner, receipt);
  }
}

beforeAll(async () => {
  users.owner = await addOrganization(backend);
  const {orgId, uid} = users.owner;
  users.member = await addMember(backend, orgId);
  donorIds = [await addDonor(backend, users.owner), await addDonor(backend, users.owner)];
  for (const time of ISSUE_TIMES) {
    now = new Date(`${time}+05:30`);
    await activatePlan(backend, orgId);
    if (time === SECOND_EVENT_START_TIME) {
      await backend.callFunction(uid, 'startEvent', {orgId, eventId: SECOND_EVENT_ID, name: 'Navratri'});
    }
    for (let index = 0; index < RECEIPTS_PER_TIME; index += 1) {
      await issueVariedReceipt(`${time} ${index}`);
    }
  }
  receipts = await readReceipts(backend, orgId);
});

function filterInMemory({period, ...fields}) {
  const [firstDay, lastDay] = DAYS_BY_PERIOD.get(period) ?? ['2000-01-01', '2099-12-31'];
  const matches = receipts
    .filter(({issuedAt}) => issuedAt >= Date.parse(`${firstDay}T00:00:00.000+05:30`))
    .filter(({issuedAt}) => issuedAt <= Date.parse(`${lastDay}T23:59:59.999+05:30`))
    .filter(({eventId}) => period?.type !== 'event' || eventId === period.eventId)
    .filter(receipt => Object.entries(fields).every(([field, value]) => receipt[field] === value));
  const issuedMatches = matches.filter(({status}) => status === 'issued');
  return {
    seqs: matches.map(({seq}) => seq).reverse(),
    totalPaise: issuedMatches.reduce((sum, {amountPaise}) => sum + amountPaise, 0),
    receiptCount: issuedMatches.length,
    cancelledCount: matches.length - issuedMatches.length,
  };
}

async function fetchSeqs(firebase, filter, paging) {
  const seqs = [];
  let cursor = null;
  do {
    const page = await fetchReceiptPage(firebase, users.owner.orgId, resolveFilter(filter, TODAY_KEY), paging, cursor);
    seqs.push(...page.receipts.map(({seq}) => seq));
    cursor = page.nextCursor;
  } while (cursor);
  return seqs;
}

async function expectInMemoryResult(firebase, filter, paging) {
  const seqs = await fetchSeqs(firebase, filter, paging);
  const totals = await fetchReceiptTotals(firebase, users.owner.orgId, resolveFilter(filter, TODAY_KEY));
  expect({filter, seqs, ...totals}).toEqual({filter, ...filterInMemory(filter)});
}

describe.each([
  ['owner', 240],
  ['member', 120],
])('as the %s', (role, expectedFilterCount) => {
  let firebase;

  beforeAll(async () => {
    firebase = await connectAsUser(users[role].uid);
  });
  afterAll(() => disconnectClients(firebase));

  test('every combination of filters gives the list and the totals of an in-memory filter', async () => {
    const filters = listCombinations({
      period: [...DAYS_BY_COMBINED_PERIOD.keys()],
      collectorUid: [users.member.uid],
      donorId: [donorIds[0]],
      mode: ['cash'],
      purpose: ['वर्गणी'],
      status: ['issued', 'cancelled'],
    }).filter(({collectorUid}) => role === 'owner' || collectorUid);

    expect(filters).toHaveLength(expectedFilterCount);
    await pLimit(8).map(filters, filter => expectInMemoryResult(firebase, filter, LIST_PAGING));
  });

  test('every period gives its list and totals when a page ends among receipts of one instant', async () => {
    const scope = role === 'owner' ? {} : {collectorUid: users.member.uid};
    for (const period of DAYS_BY_PERIOD.keys()) {
      await expectInMemoryResult(firebase, {period, ...scope}, {direction: 'desc', pageSize: 5});
    }
  });

  test('every period is exported oldest first', async () => {
    for (const period of DAYS_BY_PERIOD.keys()) {
      const filter = {period, collectorUid: users.member.uid};

      expect(await fetchSeqs(firebase, filter, {direction: 'asc', pageSize: 5})).toEqual(
        filterInMemory(filter).seqs.reverse(),
      );
    }
  });
});
