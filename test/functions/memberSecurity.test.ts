import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/emulatorClients';
import {addMember, addOrganization} from '../../dev/fixtures';
import {disconnectClients} from '../../dev/nodeClients';
import {memberSchema} from '../../domain/member';
import {organizationSchema} from '../../domain/organization';
import {signInWithToken} from '../../src/services/api/auth';
import {callFunction} from '../../src/services/api/callFunction';
import {fetchDocument, fetchDocuments} from '../../src/services/api/documents';
import {describeMemberships} from '../../src/services/api/members';
import {createId} from '../../src/services/createId';
import {createRandomEmail, createRandomPhone, createSignInBackend, expectRejection} from '../support/signIn';

const backend = createSignInBackend({clock: {now: () => new Date()}});
const connectedClients = [];
let orgId;
let ownerUid;

beforeAll(async () => {
  ({orgId, uid: ownerUid} = await addOrganization(backend));
});

afterAll(() => Promise.all(connectedClients.map(disconnectClients)));

async function inviteMember(phone, email?) {
  return (await backend.callFunction(ownerUid, 'inviteMember', {orgId, name: 'Rohan Jadhav', phone, email})).uid;
}

async function connectWithCode(phone, code) {
  const clients = createEmulatorClients(inMemoryPersistence, createId());
  connectedClients.push(clients);
  await signInWithToken(clients, (await backend.callFunction(null, 'verifyCode', {phone, code})).token);
  return clients;
}

async function connectWithOwnerCode(phone, uid) {
  return connectWithCode(phone, (await backend.callFunction(ownerUid, 'createMemberSignInCode', {orgId, uid})).code);
}

function fetchOrganization(clients, id) {
  return fetchDocument(clients, `organizations/${id}`, organizationSchema);
}

test.each([
  ['without an e-mail', undefined],
  ['with an e-mail', createRandomEmail()],
])("someone who registers a collector's number first cannot see or accept an invite %s", async (_name, email) => {
  const phone = createRandomPhone();
  const [{code}] = await backend.requestCode(phone, createRandomEmail());
  const clients = await connectWithCode(phone, code);

  await inviteMember(phone, email);

  expect(await fetchDocuments(clients, describeMemberships(clients.auth.currentUser.uid), memberSchema)).toEqual([]);
  await expect(callFunction(clients, 'acceptInvite', {orgId})).rejects.toMatchObject({reason: 'INVITE_NOT_FOUND'});
});

test("an owner who invites another owner's number gains nothing in that owner's organization", async () => {
  const otherOwner = await addOrganization(backend);
  const {phone} = await backend.readDocument(`accounts/${otherOwner.uid}`);

  const uid = await inviteMember(phone);
  const clients = await connectWithOwnerCode(phone, uid);

  expect(await fetchDocuments(clients, describeMemberships(uid), memberSchema)).toMatchObject([{orgId}]);
  await expect(fetchOrganization(clients, otherOwner.orgId)).rejects.toMatchObject({reason: 'PERMISSION_DENIED'});
  await expectRejection(backend.callFunction(uid, 'acceptInvite', {orgId: otherOwner.orgId}), 'INVITE_NOT_FOUND');
});

test('createMemberSignInCode refuses a personal account', async () => {
  const uid = await inviteMember(createRandomPhone(), createRandomEmail());
  await backend.callFunction(uid, 'acceptInvite', {orgId});

  await expectRejection(
    backend.callFunction(ownerUid, 'createMemberSignInCode', {orgId, uid}),
    'COLLECTOR_ACCOUNT_REQUIRED',
  );
});

test("createMemberSignInCode refuses another organization's collector", async () => {
  const {uid} = await addMember(backend, (await addOrganization(backend)).orgId);

  await expectRejection(backend.callFunction(ownerUid, 'createMemberSignInCode', {orgId, uid}), 'MEMBER_NOT_FOUND');
});

test('a collector account cannot create an organization', async () => {
  const uid = await inviteMember(createRandomPhone());
  const input = {name: 'Jai Hind Mandal', type: 'festival', ownerName: 'Rohan', addressLines: [], language: 'en'};

  await expectRejection(backend.callFunction(uid, 'createOrganization', input), 'PERSONAL_ACCOUNT_REQUIRED');
});

test("a removed collector's old session cannot accept a new invite, and a new sign-in can", async () => {
  const phone = createRandomPhone();
  const uid = await inviteMember(phone);
  const oldClients = await connectWithOwnerCode(phone, uid);
  await callFunction(oldClients, 'acceptInvite', {orgId});

  await backend.callFunction(ownerUid, 'removeMember', {orgId, uid});
  await inviteMember(phone);

  await expect(callFunction(oldClients, 'acceptInvite', {orgId})).rejects.toMatchObject({
    reason: 'NEW_SIGN_IN_REQUIRED',
  });
  await expect(fetchOrganization(oldClients, orgId)).rejects.toMatchObject({reason: 'PERMISSION_DENIED'});
  const newClients = await connectWithOwnerCode(phone, uid);
  await callFunction(newClients, 'acceptInvite', {orgId});
  expect(await fetchOrganization(newClients, orgId)).toMatchObject({name: 'Navjeevan Mitra Mandal'});
});

test('removal revokes the tokens of a collector account and not of a personal account', async () => {
  const revokeRefreshTokens = jest.spyOn(backend.auth, 'revokeRefreshTokens');
  const collectorUid = await inviteMember(createRandomPhone());
  const personalUid = await inviteMember(createRandomPhone(), createRandomEmail());

  await backend.callFunction(ownerUid, 'removeMember', {orgId, uid: collectorUid});
  await backend.callFunction(ownerUid, 'removeMember', {orgId, uid: personalUid});

  expect(revokeRefreshTokens.mock.calls).toEqual([[collectorUid]]);
});

test("a collector's old session stays refused after they rejoin on another phone", async () => {
  const phone = createRandomPhone();
  const uid = await inviteMember(phone);
  const oldClients = await connectWithOwnerCode(phone, uid);
  await backend.callFunction(ownerUid, 'removeMember', {orgId, uid});
  await inviteMember(phone);

  await callFunction(await connectWithOwnerCode(phone, uid), 'acceptInvite', {orgId});

  await expect(fetchOrganization(oldClients, orgId)).rejects.toMatchObject({reason: 'PERMISSION_DENIED'});
  await expect(
    callFunction(oldClients, 'saveDonor', {orgId, donorId: createId(), name: 'Meera', mobile: null}),
  ).rejects.toMatchObject({reason: 'NOT_A_MEMBER'});
});
