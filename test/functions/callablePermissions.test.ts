import {createBackend} from '../../dev/backend';
import {addMember, addOrganization} from '../../dev/fixtures';
import {CALLABLES} from '../../domain/callables';
import {getDocumentPath} from '../../domain/paths';

const backend = createBackend();
const OWNER = ['owner'];
const ACTIVE_MEMBERS = ['owner', 'member'];
const ACCESS_REASONS = ['NOT_A_MEMBER', 'OWNER_REQUIRED', 'INVITE_NOT_FOUND'];
const PAYLOAD = {receiptId: 'new', donorId: 'donor', amountPaise: 100, purpose: 'Donation', mode: 'cash'};

const ORGANIZATION_CALLABLES = [
  ['abortReceiptAttempts', ACTIVE_MEMBERS, {receiptId: 'aborted', attemptNumber: 1}],
  ['acceptInvite', ['owner', 'member', 'invited'], {}],
  ['cancelReceipt', OWNER, {receiptId: 'receipt', reason: 'Mistake'}],
  ['correctReceipt', OWNER, {receiptId: 'receipt', reason: 'Mistake', payload: PAYLOAD}],
  ['createMemberSignInCode', OWNER, {uid: 'member'}],
  ['declineInvite', ['invited'], {}],
  ['deleteDonor', ACTIVE_MEMBERS, {donorId: 'donor'}],
  ['dropPendingItem', ACTIVE_MEMBERS, {pendingItemId: 'item'}],
  ['importDonors', OWNER, {donors: [{name: 'Meera', mobile: null}]}],
  ['inviteMember', OWNER, {name: 'Meera', phone: '+916000000001'}],
  ['issueReceipt', ACTIVE_MEMBERS, {payload: PAYLOAD}],
  ['preparePurchase', OWNER, {store: 'googlePlay'}],
  ['recordHandover', OWNER, {handoverId: 'handover', collectorUid: 'member', amountPaise: 100}],
  ['removeMember', OWNER, {uid: 'member'}],
  ['requestDeletion', OWNER, {scope: 'organization', orgName: 'Another name'}],
  ['saveDonor', ACTIVE_MEMBERS, {donorId: 'donor', name: 'Meera', mobile: null}],
  ['savePendingItem', ACTIVE_MEMBERS, {pendingItemId: 'item', donorId: 'donor', amountPaise: 100, purpose: 'Donation'}],
  ['startEvent', OWNER, {eventId: 'event', name: 'Navratri'}],
  ['syncOrganizationName', OWNER, {}],
  ['verifyPurchase', OWNER, {store: 'googlePlay', proof: '{}'}],
  ['voidHandover', OWNER, {handoverId: 'handover'}],
  ['withdrawDeletion', OWNER, {}],
];
// These act on the caller's own account. mediaPermissions.test.ts has the role matrix of the media callables.
const OTHER_SIGNED_IN_CALLABLES = [
  'changeEmail',
  'changeName',
  'createOrganization',
  'putMedia',
  'removeMedia',
  'requestEmailChangeCode',
  'signMediaUrl',
];
const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];

let users;

beforeAll(async () => {
  const [owner, otherOwner] = await Promise.all([addOrganization(backend), addOrganization(backend)]);
  const [member, invited, removed] = await Promise.all(
    ['active', 'invited', 'removed'].map(status => addMember(backend, owner.orgId, {status})),
  );
  users = {owner, member, invited, removed, otherOwner, signedOut: {uid: null}};
});

// acceptInvite and declineInvite change this status.
afterEach(() => {
  const {orgId, uid} = users.invited;
  return backend.firestore.doc(getDocumentPath(orgId, 'members', uid)).update({status: 'invited'});
});

/** A refusal for another declared reason, such as a missing document, comes after the access check. */
async function hasAccess(uid, name, input) {
  try {
    await backend.callFunction(uid, name, input);
    return true;
  } catch (error) {
    if (error.code === 'unauthenticated' || ACCESS_REASONS.includes(error.details?.reason)) {
      return false;
    }
    if (CALLABLES[name].reasons.includes(error.details?.reason)) {
      return true;
    }
    throw error;
  }
}

test.each(ORGANIZATION_CALLABLES)('%s is open to %j', async (name, expected, input) => {
  const allowedRoles = [];

  for (const [role, {uid}] of Object.entries(users)) {
    if (await hasAccess(uid, name, {...input, orgId: users.owner.orgId})) {
      allowedRoles.push(role);
    }
  }

  expect(allowedRoles).toEqual(expected);
});

test.each(OTHER_SIGNED_IN_CALLABLES)('%s refuses a signed-out caller', async name => {
  await expect(backend.callFunction(null, name, {})).rejects.toMatchObject({code: 'unauthenticated'});
});

test('every callable is in this matrix', () => {
  const names = [...ORGANIZATION_CALLABLES.map(([name]) => name), ...OTHER_SIGNED_IN_CALLABLES, ...PUBLIC_CALLABLES];

  expect(names.sort()).toEqual(Object.keys(CALLABLES).sort());
});
