import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {getCollectionPath, getDocumentPath} from '../../domain/paths';
import {cancelReceipt} from '../support/receiptFixtures';

const backend = createBackend();
const MOBILE = '9876543210';
let owner;
let member;

beforeEach(async () => {
  owner = await addOrganization(backend);
  member = await addMember(backend, owner.orgId);
});

function saveDonor({orgId, uid}, fields = {}) {
  return backend.callFunction(uid, 'saveDonor', {orgId, donorId: 'anjali', name: 'Anjali', mobile: MOBILE, ...fields});
}

function deleteDonor({orgId, uid}) {
  return backend.callFunction(uid, 'deleteDonor', {orgId, donorId: 'anjali'});
}

async function readDonor(donorId = 'anjali') {
  return (await backend.firestore.doc(getDocumentPath(owner.orgId, 'donors', donorId)).get()).data();
}

async function readIndexedMobiles() {
  const snapshot = await backend.firestore.collection(getCollectionPath(owner.orgId, 'donorMobiles')).get();
  return snapshot.docs.map(({id}) => id);
}

describe('saveDonor', () => {
  test('ignores totals and a creator in the request', async () => {
    await saveDonor(member, {totalAmount: 500, receiptCount: 3, createdBy: owner.uid});

    expect(await readDonor()).toMatchObject({totalAmount: 0, receiptCount: 0, createdBy: member.uid});
  });

  test('an edit keeps the total, the creator and the archived flag', async () => {
    await saveDonor(member);
    await addReceipt(backend, member, {donorId: 'anjali'});
    await saveDonor(member, {archived: true});

    await saveDonor(owner, {name: 'Anjali Deshpande'});

    expect(await readDonor()).toMatchObject({
      name: 'Anjali Deshpande',
      totalAmount: 50_100,
      createdBy: member.uid,
      archived: true,
    });
  });

  test("a member cannot change another member's donor", async () => {
    await saveDonor(owner);

    await expect(saveDonor(member, {name: 'Changed'})).rejects.toMatchObject({details: {reason: 'DONOR_NOT_OWNED'}});
  });

  test('a new donor with the mobile of an archived one resolves to it and changes nothing', async () => {
    await saveDonor(owner, {archived: true});

    const response = await saveDonor(member, {donorId: 'duplicate', name: 'A. Deshpande'});

    expect(response).toMatchObject({donorId: 'anjali', donor: {name: 'Anjali', archived: true}});
    expect(await readDonor('duplicate')).toBeUndefined();
  });

  test('two simultaneous requests with one mobile create one donor', async () => {
    const [first, second] = await Promise.all([saveDonor(owner), saveDonor(member, {donorId: 'duplicate'})]);

    expect(second.donorId).toBe(first.donorId);
  });

  test('two donors without a mobile stay separate', async () => {
    await saveDonor(member, {mobile: null});

    expect(await saveDonor(member, {donorId: 'second', mobile: null})).toMatchObject({donorId: 'second'});
  });

  test('correcting a mobile releases the previous number', async () => {
    await saveDonor(member);

    await saveDonor(member, {mobile: '9876543211'});

    expect(await readIndexedMobiles()).toEqual(['9876543211']);
  });

  test("an edit cannot take another donor's mobile", async () => {
    await saveDonor(member);
    await addDonor(backend, owner, {mobile: '9123456789'});

    await expect(saveDonor(member, {mobile: '9123456789'})).rejects.toMatchObject({details: {reason: 'MOBILE_IN_USE'}});
  });

  test('a replayed change does not overwrite a later edit', async () => {
    await saveDonor(member, {changeId: 'create'});
    await saveDonor(owner, {changeId: 'edit', name: 'Corrected'});

    await saveDonor(member, {changeId: 'create'});

    expect(await readDonor()).toMatchObject({name: 'Corrected'});
  });

  test('a replayed change succeeds without restoring a deleted donor', async () => {
    await saveDonor(member, {changeId: 'create'});
    await deleteDonor(owner);

    expect(await saveDonor(member, {changeId: 'create'})).toMatchObject({donor: {isDeleted: true}});
  });

  test('a create that arrives after its deletion is refused', async () => {
    await deleteDonor(member);

    await expect(saveDonor(member)).rejects.toMatchObject({details: {reason: 'DONOR_DELETED'}});
  });
});

describe('deleteDonor', () => {
  test('erases the details, releases the mobile and can be repeated', async () => {
    await saveDonor(member, {address: '12 Laxmi Road', notes: 'Evenings'});

    await deleteDonor(member);
    await deleteDonor(member);

    expect(await readDonor()).toMatchObject({isDeleted: true, name: '', mobile: null, address: null, notes: null});
    expect(await readIndexedMobiles()).toEqual([]);
  });

  test("a member cannot delete another member's donor", async () => {
    await saveDonor(owner);

    await expect(deleteDonor(member)).rejects.toMatchObject({details: {reason: 'DONOR_NOT_OWNED'}});
  });

  test('is refused for a donor with a receipt, even a cancelled one', async () => {
    await saveDonor(owner);
    const receipt = await addReceipt(backend, owner, {donorId: 'anjali'});
    await cancelReceipt(backend, owner, receipt, 'Mistake');

    await expect(deleteDonor(owner)).rejects.toMatchObject({details: {reason: 'DONOR_HAS_RECEIPTS'}});
  });

  test('is refused until the open pending item is dropped', async () => {
    await saveDonor(owner);
    const pendingItemId = await addPendingItem(backend, member, {donorId: 'anjali'});
    await expect(deleteDonor(owner)).rejects.toMatchObject({details: {reason: 'DONOR_HAS_PENDING_ITEMS'}});

    await backend.callFunction(member.uid, 'dropPendingItem', {orgId: owner.orgId, pendingItemId});

    expect(await deleteDonor(owner)).toMatchObject({donor: {isDeleted: true}});
  });
});
