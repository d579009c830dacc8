import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getDocumentPath} from '../../domain/paths';
import {createId} from '../../src/services/createId';

const backend = createBackend();
let owner;
let member;
let donorId;
let pendingItemId;

beforeAll(async () => {
  owner = await addOrganization(backend);
  member = await addMember(backend, owner.orgId, {name: 'Rohan Jadhav'});
  donorId = await addDonor(backend, owner);
});

beforeEach(() => {
  pendingItemId = createId();
});

function saveItem({orgId, uid}, fields = {}) {
  const request = {orgId, pendingItemId, donorId, amountPaise: 100_000, purpose: 'Vargani', ...fields};
  return backend.callFunction(uid, 'savePendingItem', request);
}

function dropItem({orgId, uid}) {
  return backend.callFunction(uid, 'dropPendingItem', {orgId, pendingItemId});
}

function collectItem() {
  return addReceipt(backend, owner, {donorId, pendingItemId, amountPaise: 100_000});
}

async function readItem() {
  return (await backend.firestore.doc(getDocumentPath(owner.orgId, 'pendingItems', pendingItemId)).get()).data();
}

test('savePendingItem ignores a status and a collector in the request', async () => {
  await saveItem(member, {status: 'collected', collectorUid: owner.uid});

  expect(await readItem()).toMatchObject({status: 'open', collectorUid: member.uid, dueDate: null});
});

test("the owner's correction keeps the item's collector", async () => {
  await saveItem(member);

  await saveItem(owner, {amountPaise: 150_000});

  expect(await readItem()).toMatchObject({amountPaise: 150_000, collectorName: 'Rohan Jadhav'});
});

test.each([
  ['edit', saveItem],
  ['drop', dropItem],
])("a member cannot %s another member's item", async (_action, changeItem) => {
  await saveItem(owner);

  await expect(changeItem(member)).rejects.toMatchObject({details: {reason: 'PENDING_ITEM_NOT_OWNED'}});
});

test('an item for a deleted donor is refused', async () => {
  await backend.callFunction(owner.uid, 'deleteDonor', {orgId: owner.orgId, donorId: 'deleted'});

  await expect(saveItem(member, {donorId: 'deleted'})).rejects.toMatchObject({details: {reason: 'DONOR_DELETED'}});
});

test('a replayed change does not overwrite a later edit', async () => {
  await saveItem(member, {changeId: 'create'});
  await saveItem(owner, {changeId: 'edit', amountPaise: 150_000});

  await saveItem(member, {changeId: 'create'});

  expect(await readItem()).toMatchObject({amountPaise: 150_000});
});

test('repeating the stored values does not reopen a collected item', async () => {
  await saveItem(member);
  await collectItem();

  expect(await saveItem(member)).toEqual({pendingItem: null});
  expect(await readItem()).toMatchObject({status: 'collected'});
});

test('a collected item can be neither edited nor dropped', async () => {
  await saveItem(member);
  await collectItem();

  const expectedError = {details: {reason: 'PENDING_ITEM_NOT_EDITABLE'}};
  await expect(saveItem(member, {amountPaise: 150_000})).rejects.toMatchObject(expectedError);
  await expect(dropItem(member)).rejects.toMatchObject(expectedError);
});

test("the owner can drop a member's item, and repeating it succeeds", async () => {
  await saveItem(member);

  await dropItem(owner);
  await dropItem(owner);

  expect(await readItem()).toMatchObject({status: 'dropped'});
});
