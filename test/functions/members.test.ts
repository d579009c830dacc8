import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {createRandomEmail, createRandomPhone, createSignInBackend, expectRejection} from '../support/signIn';

const backend = createSignInBackend();
const {callFunction, readDocument} = backend;
let orgId;
let ownerUid;
let phone;

beforeAll(async () => {
  ({orgId, uid: ownerUid} = await addOrganization(backend, {language: 'mr'}));
});

beforeEach(() => {
  phone = createRandomPhone();
});

async function inviteMember(fields = {}) {
  return (await callFunction(ownerUid, 'inviteMember', {orgId, name: 'Rohan Jadhav', phone, ...fields})).uid;
}

function readMember(uid) {
  return readDocument(`organizations/${orgId}/members/${uid}`);
}

describe('invites', () => {
  test("an invite without an e-mail creates a collector account in the organization's language", async () => {
    const uid = await inviteMember();

    expect(await readDocument(`accounts/${uid}`)).toMatchObject({kind: 'collector', orgId, language: 'mr'});
    expect(await readMember(uid)).toMatchObject({name: 'Rohan Jadhav', role: 'member', status: 'invited'});
  });

  test('an invite with an e-mail reaches the account that later signs in with it', async () => {
    const email = createRandomEmail();
    const uid = await inviteMember({email});

    expect(await backend.signIn(phone, email)).toBe(uid);
  });

  test('an invite with an e-mail reaches an existing account and does not change it', async () => {
    const email = createRandomEmail();
    const uid = await backend.signIn(phone, email);

    expect(await inviteMember({email})).toBe(uid);
    expect(await readDocument(`accounts/${uid}`)).toMatchObject({name: null, language: null});
  });

  test('the same invite sent twice in parallel makes one member', async () => {
    const uids = await Promise.all([inviteMember(), inviteMember()]);

    expect(new Set(uids).size).toBe(1);
  });

  test("an active member's number cannot be invited", async () => {
    await callFunction(await inviteMember(), 'acceptInvite', {orgId});

    await expectRejection(inviteMember(), 'ALREADY_A_MEMBER');
  });

  test('an owner who invites their own account stays the owner', async () => {
    const account = await readDocument(`accounts/${ownerUid}`);

    await expectRejection(inviteMember({phone: account.phone, email: account.email}), 'ALREADY_A_MEMBER');
    expect(await readMember(ownerUid)).toMatchObject({role: 'owner', status: 'active'});
  });

  test('accepting twice succeeds', async () => {
    const uid = await inviteMember();

    await callFunction(uid, 'acceptInvite', {orgId});
    await callFunction(uid, 'acceptInvite', {orgId});

    expect(await readMember(uid)).toMatchObject({status: 'active'});
  });

  test('a declined invite cannot be accepted', async () => {
    const uid = await inviteMember();
    await callFunction(uid, 'declineInvite', {orgId});

    await expectRejection(callFunction(uid, 'acceptInvite', {orgId}), 'INVITE_NOT_FOUND');
  });

  test('a withdrawn invite cannot be accepted', async () => {
    const uid = await inviteMember();
    await callFunction(ownerUid, 'removeMember', {orgId, uid});

    await expectRejection(callFunction(uid, 'acceptInvite', {orgId}), 'INVITE_NOT_FOUND');
  });
});

describe('removal', () => {
  test("a removed member's calls are refused at once, and their receipts stay", async () => {
    const member = await addMember(backend, orgId);
    const receipt = await addReceipt(backend, member);

    await callFunction(ownerUid, 'removeMember', member);

    await expectRejection(addDonor(backend, member), 'NOT_A_MEMBER');
    expect(await readDocument(`organizations/${orgId}/receipts/${receipt.id}`)).toMatchObject({
      status: 'issued',
      collectorName: 'Rohan Jadhav',
    });
  });

  test('the owner cannot be removed', async () => {
    await expectRejection(callFunction(ownerUid, 'removeMember', {orgId, uid: ownerUid}), 'OWNER_NOT_REMOVABLE');
  });

  test('the owner cannot leave by declining', async () => {
    await expectRejection(callFunction(ownerUid, 'declineInvite', {orgId}), 'INVITE_NOT_FOUND');
  });

  test('a removed collector gets no code, from the owner or by e-mail', async () => {
    const uid = await inviteMember();
    await callFunction(ownerUid, 'removeMember', {orgId, uid});

    await expectRejection(callFunction(ownerUid, 'createMemberSignInCode', {orgId, uid}), 'MEMBER_NOT_FOUND');
    expect(await backend.requestCode(phone)).toMatchObject([{email: null, purpose: {type: 'signIn'}}]);
  });

  test('a member who is invited again keeps their uid', async () => {
    const uid = await inviteMember();
    await callFunction(ownerUid, 'removeMember', {orgId, uid});

    expect(await inviteMember()).toBe(uid);
  });
});
