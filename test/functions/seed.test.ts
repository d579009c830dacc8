import {createBackend} from '../../dev/backend';
import {signUpOwner} from '../../dev/seed/accounts';
import {seedDevelopmentData} from '../../dev/seed/seedDevelopmentData';
import {createRandomLogins} from '../../dev/seed/testLogins';
import {convertToE164} from '../../domain/mobileNumber';
import {readReceipts, readStoredTotals, recountTotals} from '../support/recount';

// The seed runs about 300 transactions in sequence, beside the other tests.
const SEED_TIMEOUT_MS = 300_000;

const backend = createBackend();
const logins = createRandomLogins();

async function readMemberships({mobile}) {
  const {docs} = await backend.firestore.collectionGroup('members').where('phone', '==', convertToE164(mobile)).get();
  return docs.map(document => document.data());
}

beforeAll(async () => {
  await signUpOwner(backend, logins.owner, {name: 'Interrupted run', type: 'festival', addressLines: []});
  await seedDevelopmentData(logins);
  await seedDevelopmentData(logins);
}, SEED_TIMEOUT_MS);

test('after an interrupted run and two complete ones, the owner has one organization', async () => {
  expect(await readMemberships(logins.owner)).toMatchObject([{orgName: 'Navjeevan Mitra Mandal'}]);
});

test.each([
  ['sharedMember', ['active', 'active']],
  ['invitedMember', ['invited']],
  ['removedMember', ['removed']],
])('the memberships of %s are %j', async (role, expected) => {
  const memberships = await readMemberships(logins[role]);

  expect(memberships.map(({status}) => status)).toEqual(expected);
});

test('the free organization has 24 receipts', async () => {
  const [{orgId}] = await readMemberships(logins.freeOwner);

  expect(await readReceipts(backend, orgId)).toHaveLength(24);
});

test('every total of the paid organization equals a recount', async () => {
  const [{orgId}] = await readMemberships(logins.owner);

  expect(await readStoredTotals(backend, orgId)).toEqual(await recountTotals(backend, orgId));
});
