import {createBackend} from '../../dev/backend';
import {addAccount, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getAccountPath, getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {receiptSchema} from '../../domain/receipt';
import {completeDueDeletions} from '../../functions/src/accounts/completeDeletions';
import {dumpDocumentTree} from '../support/scanFirestore';

const backend = createBackend();
const {firestore, auth} = backend;
let owner;

beforeAll(async () => {
  owner = await addOrganization(backend);
});

function deleteAccount({uid}) {
  return backend.callFunction(uid, 'requestDeletion', {scope: 'account'});
}

test('the account and its Auth user are erased at once', async () => {
  const {uid} = await addMember(backend, owner.orgId);
  await auth.createUser({uid});

  await deleteAccount({uid});

  expect(await dumpDocumentTree(firestore.doc(getAccountPath(uid)))).toEqual([]);
  expect((await auth.getUsers([{uid}])).users).toEqual([]);
});

test('no organization keeps the phone number or the e-mail', async () => {
  const {uid, phone, email} = await addAccount(backend);
  const inviters = [await addOrganization(backend), await addOrganization(backend)];
  for (const inviter of inviters) {
    await backend.callFunction(inviter.uid, 'inviteMember', {orgId: inviter.orgId, name: 'Lata Naik', phone, email});
  }

  await deleteAccount({uid});

  for (const {orgId} of inviters) {
    const documents = (await dumpDocumentTree(firestore.doc(getOrganizationPath(orgId)))).join();
    expect([phone, email, 'Lata Naik'].filter(value => documents.includes(value))).toEqual(['Lata Naik']);
  }
});

test('the receipts that the member issued stay unchanged', async () => {
  const collector = await addMember(backend, owner.orgId);
  const receipt = await addReceipt(backend, collector);

  await deleteAccount(collector);

  const snapshot = await firestore.doc(getDocumentPath(owner.orgId, 'receipts', receipt.id)).get();
  expect(receiptSchema.parse(snapshot.data())).toEqual(receipt);
});

test('a session that is still open can issue nothing', async () => {
  const collector = await addMember(backend, owner.orgId);

  await deleteAccount(collector);

  await expect(addReceipt(backend, collector)).rejects.toMatchObject({details: {reason: 'NOT_A_MEMBER'}});
});

test('a code that was made before the deletion no longer signs in', async () => {
  const collector = await addMember(backend, owner.orgId);
  const phone = (await firestore.doc(getAccountPath(collector.uid)).get()).get('phone');
  const {code} = await backend.callFunction(owner.uid, 'createMemberSignInCode', collector);

  await deleteAccount(collector);

  await expect(backend.callFunction(null, 'verifyCode', {phone, code})).rejects.toMatchObject({
    details: {reason: 'CODE_EXPIRED'},
  });
});

test('the request stays open after an interruption, and is done after a retry', async () => {
  const {uid} = await addAccount(backend);
  const requestReference = firestore.doc(`deletionRequests/${uid}`);
  jest.spyOn(auth, 'getUsers').mockRejectedValueOnce(new Error('Auth is unavailable'));

  await expect(deleteAccount({uid})).rejects.toThrow('Auth is unavailable');
  expect((await requestReference.get()).data()).toMatchObject({uid, orgId: null, status: 'open'});

  await deleteAccount({uid});
  expect((await requestReference.get()).get('status')).toBe('done');
});

test('an owner cannot delete their account before their organization', async () => {
  await expect(deleteAccount(owner)).rejects.toMatchObject({details: {reason: 'ACCOUNT_OWNS_ORGANIZATION'}});
});

describe("an operator's request, as docs/security.md describes it", () => {
  function addRequest(id, fields) {
    const now = new Date();
    const request = {shouldDeleteAccount: true, requestedAt: now, dueAt: now, status: 'open', ...fields};
    return firestore.doc(`deletionRequests/${id}`).create(request);
  }

  async function readField(path, field) {
    return (await firestore.doc(path).get()).get(field);
  }

  afterEach(() => firestore.doc('deletionRequests/mistyped').delete());

  test("erases a removed collector's account and phone number", async () => {
    const {orgId, uid} = await addMember(backend, owner.orgId, {status: 'removed'});
    await addRequest(uid, {uid});

    await completeDueDeletions(backend);

    expect(await dumpDocumentTree(firestore.doc(getAccountPath(uid)))).toEqual([]);
    expect(await readField(getDocumentPath(orgId, 'members', uid), 'phone')).toBeNull();
    expect(await readField(`deletionRequests/${uid}`, 'status')).toBe('done');
  });

  test("erases an organization and its owner's account", async () => {
    const {orgId, uid} = await addOrganization(backend);
    await addRequest(orgId, {uid, orgId});

    await completeDueDeletions(backend);

    expect(await dumpDocumentTree(firestore.doc(getOrganizationPath(orgId)))).toEqual([]);
    expect(await dumpDocumentTree(firestore.doc(getAccountPath(uid)))).toEqual([]);
  });

  test('is named if it is malformed, and blocks no other request', async () => {
    const {uid} = await addAccount(backend);
    await addRequest('mistyped', {uid: 'mistyped', dueAt: 'today'});
    await addRequest(uid, {uid});

    await expect(completeDueDeletions(backend)).rejects.toThrow(/^Deletion request mistyped is malformed.*dueAt/s);

    expect(await readField(`deletionRequests/${uid}`, 'status')).toBe('done');
  });
});
