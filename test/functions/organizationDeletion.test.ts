import {createBackend} from '../../dev/backend';
import {
  addAccount,
  addDonor,
  addMember,
  addOrganization,
  addPendingItem,
  addReceipt,
  createRandomMobile,
} from '../../dev/fixtures';
import {addHandover} from '../../dev/ownerFixtures';
import {getReceiptPdfPath} from '../../domain/media';
import {getAccountPath, getOrganizationPath} from '../../domain/paths';
import {YEARLY_PLAN_ID} from '../../domain/plan';
import {completeDueDeletions} from '../../functions/src/accounts/completeDeletions';
import {createId} from '../../src/services/createId';
import {addImage, buildFileBase64} from '../support/media';
import {dumpDocumentTree, findStoredValues, listCollectionIds} from '../support/scanFirestore';

const REQUEST_TIME = '2021-03-01T10:00:00.000Z';
const DUE_TIME = '2021-03-08T10:00:00.000Z';
const TIME_BEFORE_DUE = '2021-03-08T09:59:59.999Z';

let currentTime;
const backend = createBackend({clock: {now: () => new Date(currentTime)}});
const {firestore, auth} = backend;

beforeEach(() => {
  currentTime = REQUEST_TIME;
});
afterEach(() => jest.restoreAllMocks());

function requestDeletion({orgId, uid}, fields = {}) {
  return backend.callFunction(uid, 'requestDeletion', {
    scope: 'organization',
    orgId,
    orgName: 'Navjeevan Mitra Mandal',
    ...fields,
  });
}

function runDailyFunction(time = DUE_TIME) {
  currentTime = time;
  return completeDueDeletions(backend);
}

async function hasDocument(path) {
  return (await firestore.doc(path).get()).exists;
}

function dumpOrganization({orgId}) {
  return dumpDocumentTree(firestore.doc(getOrganizationPath(orgId)));
}

async function inviteByEmail({orgId, uid}, {phone, email}) {
  return (await backend.callFunction(uid, 'inviteMember', {orgId, name: 'Lata Naik', phone, email})).uid;
}

/** Returns an organization with data of every kind, and the unique values in that data. */
async function addPopulatedOrganization() {
  const [orgName, ownerName, collectorName, donorName, purpose, note] = Array.from({length: 6}, () => createId());
  const [donorMobile, inviteeMobile] = [createRandomMobile(), createRandomMobile()];
  const [image, pdf] = [buildFileBase64('png'), buildFileBase64('pdf')];
  const email = `${createId().toLowerCase()}@example.com`;
  const reference = `61${createRandomMobile()}`;

  const owner = await addOrganization(backend, {name: orgName, ownerName});
  const {orgId} = owner;
  const collector = await addMember(backend, orgId, {name: collectorName});
  await inviteByEmail(owner, {phone: `+91${inviteeMobile}`, email});
  await backend.callFunction(owner.uid, 'createMemberSignInCode', collector);
  await addImage(backend, owner, image);
  const donorId = await addDonor(backend, collector, {name: donorName, mobile: donorMobile});
  await addPendingItem(backend, collector, {donorId, purpose});
  await addReceipt(backend, collector, {donorId, mode: 'upi', reference, isPaymentVerified: true});
  const {id, verificationToken} = await addReceipt(backend, collector, {donorId, purpose});
  await backend.callFunction(collector.uid, 'putMedia', {path: getReceiptPdfPath(orgId, id), base64: pdf});
  await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise: 10_000, note});

  const accounts = await firestore.getAll(...[owner, collector].map(({uid}) => firestore.doc(getAccountPath(uid))));
  const texts = [orgName, ownerName, collectorName, donorName, purpose, note, email];
  const numbers = [donorMobile, inviteeMobile, reference, ...accounts.map(account => account.get('phone'))];
  return {owner, values: [...texts, ...numbers, image, pdf, verificationToken, collector.uid]};
}

describe('the request', () => {
  test("needs the organization's name", async () => {
    await expect(requestDeletion(await addOrganization(backend), {orgName: 'Navjeevan'})).rejects.toMatchObject({
      details: {reason: 'ORGANIZATION_NAME_MISMATCH'},
    });
  });

  test('erases nothing before 7 days have passed', async () => {
    const owner = await addOrganization(backend);
    await requestDeletion(owner);

    await runDailyFunction(TIME_BEFORE_DUE);

    expect(await hasDocument(getOrganizationPath(owner.orgId))).toBe(true);
  });

  test('keeps its due time when it is repeated', async () => {
    const owner = await addOrganization(backend);
    await requestDeletion(owner);
    currentTime = TIME_BEFORE_DUE;
    await requestDeletion(owner);

    await runDailyFunction();

    expect((await firestore.doc(`deletionRequests/${owner.orgId}`).get()).get('status')).toBe('done');
  });

  test('can be withdrawn until it is due', async () => {
    const owner = await addOrganization(backend);
    const expectedDocuments = await dumpOrganization(owner);
    await requestDeletion(owner, {shouldDeleteAccount: true});
    currentTime = TIME_BEFORE_DUE;

    await backend.callFunction(owner.uid, 'withdrawDeletion', owner);
    await runDailyFunction();

    expect(await dumpOrganization(owner)).toEqual(expectedDocuments);
  });

  test('cannot be withdrawn once it is due', async () => {
    const owner = await addOrganization(backend);
    await requestDeletion(owner);
    currentTime = DUE_TIME;

    await expect(backend.callFunction(owner.uid, 'withdrawDeletion', owner)).rejects.toMatchObject({
      details: {reason: 'DELETION_ALREADY_DUE'},
    });
  });
});

describe('the daily function', () => {
  test("leaves none of the organization's names, numbers or files in any collection", async () => {
    const {owner, values} = await addPopulatedOrganization();
    // Finding this organization's values shows that the scan reaches every kind of data.
    const {values: otherValues} = await addPopulatedOrganization();
    await requestDeletion(owner, {orgName: values[0], shouldDeleteAccount: true});
    const collectionIds = await listCollectionIds(firestore, await dumpOrganization(owner));

    await runDailyFunction();

    expect(await findStoredValues(firestore, collectionIds, [...values, ...otherValues])).toEqual(otherValues);
  });

  test('leaves another organization untouched, and the account that both have invited', async () => {
    const [owner, otherOwner] = [await addOrganization(backend), await addOrganization(backend)];
    const invitee = await addAccount(backend);
    await inviteByEmail(owner, invitee);
    await inviteByEmail(otherOwner, invitee);
    await addReceipt(backend, otherOwner);
    const expectedDocuments = await dumpOrganization(otherOwner);
    await requestDeletion(owner);

    await runDailyFunction();

    expect(await dumpOrganization(otherOwner)).toEqual(expectedDocuments);
    expect(await hasDocument(getAccountPath(invitee.uid))).toBe(true);
  });

  test('keeps the personal accounts of the owner and of a member who has signed in', async () => {
    const owner = await addOrganization(backend);
    const memberUid = await inviteByEmail(owner, await addAccount(backend, {hasSignedIn: true}));
    await requestDeletion(owner);

    await runDailyFunction();

    expect(await hasDocument(getAccountPath(owner.uid))).toBe(true);
    expect(await hasDocument(getAccountPath(memberUid))).toBe(true);
  });

  test('keeps the account of an owner who has another organization', async () => {
    const owner = await addOrganization(backend);
    const secondInput = {name: 'Second', type: 'club', ownerName: 'Sunil Kale', addressLines: [], language: 'en'};
    await backend.callFunction(owner.uid, 'createOrganization', secondInput);
    await requestDeletion(owner, {shouldDeleteAccount: true});

    await runDailyFunction();

    expect(await hasDocument(getAccountPath(owner.uid))).toBe(true);
  });

  test('keeps a purchase as redeemed, without its organization', async () => {
    const {orgId, uid} = await addOrganization(backend);
    const {accountToken} = await backend.callFunction(uid, 'preparePurchase', {orgId, store: 'googlePlay'});
    const proof = JSON.stringify({
      transactionId: createId(),
      productId: YEARLY_PLAN_ID,
      accountToken,
      state: 'purchased',
    });
    await backend.callFunction(uid, 'verifyPurchase', {orgId, store: 'googlePlay', proof});
    const [purchase] = (await firestore.collection('purchases').where('orgId', '==', orgId).get()).docs;
    await requestDeletion({orgId, uid});

    await runDailyFunction();

    expect((await purchase.ref.get()).data()).toEqual({...purchase.data(), orgId: null});
  });
});

describe('an interrupted erasure', () => {
  let owner;
  let collector;
  let laterOwner;

  beforeEach(async () => {
    [owner, laterOwner] = [await addOrganization(backend), await addOrganization(backend)];
    collector = await addMember(backend, owner.orgId);
    await auth.createUser({uid: collector.uid});
    await requestDeletion(laterOwner);
    currentTime = '2021-03-01T09:00:00.000Z';
    await requestDeletion(owner);
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(runDailyFunction()).rejects.toThrow(`${owner.orgId} failed: Error: Auth is unavailable`);
  });

  // A request left open would take the next test's injected failure.
  afterEach(() => runDailyFunction());

  test('is finished by the next run', async () => {
    await runDailyFunction();

    expect(await dumpOrganization(owner)).toEqual([]);
    expect((await auth.getUsers([{uid: collector.uid}])).users).toEqual([]);
  });

  test('accepts no new data', async () => {
    await expect(addDonor(backend, owner)).rejects.toMatchObject({details: {reason: 'NOT_A_MEMBER'}});
  });

  test('does not block a later request', async () => {
    expect(await dumpOrganization(laterOwner)).toEqual([]);
  });
});
