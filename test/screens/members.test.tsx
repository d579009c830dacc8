import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addReceipt, createRandomMobile} from '../../dev/fixtures';
import {getAccount} from '../../functions/src/signIn/accountStore';
import {enterText, pressControl} from '../support/interactions';
import {submitReceiptForm} from '../support/newReceiptScreen';
import {createRandomEmail, createRandomPhone} from '../support/signIn';
import {getWorkspaceKeys} from '../support/signInScreens';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  phone = createTestPhone();
});

async function openMembers() {
  await phone.launchAsUser(owner.uid);
  await pressControl('Settings');
  await pressControl('Members');
}

async function invitePersonalAccount(account) {
  const input = {orgId: owner.orgId, name: 'Meera Joshi', phone: account.phone, email: account.email};
  return (await backend.callFunction(owner.uid, 'inviteMember', input)).uid;
}

/** Leaves the app offline on Home, with a ₹501 draft and its new donor unsent. */
async function launchWithUnsentWork(uid) {
  await phone.launchAsUser(uid);
  await screen.findByText('No receipts yet');
  await pressControl('New receipt');
  await phone.setOnline(false);
  await enterText('Donor', '9876543210');
  await enterText('Donor name', 'Anjali Deshpande');
  await pressControl('Add donor');
  await enterText('Amount', '501');
  await submitReceiptForm();
  await screen.findByText('Connect to issue receipt');
  await phone.launchApp();
}

test("an owner invites a collector on WhatsApp, who joins with the owner's code and sees its time", async () => {
  const mobile = createRandomMobile();
  await openMembers();
  await pressControl('Invite a collector');
  await enterText('Name', 'Rohan Jadhav');
  await enterText('Mobile number', `0${mobile}`);
  await pressControl('Invite');
  await pressControl('Send invitation on WhatsApp');
  await pressControl('Get sign-in code');
  await pressControl('Send code on WhatsApp');
  const [invitationUrl, codeUrl] = phone.device.openUrl.mock.calls.map(([url]) => decodeURIComponent(url));
  expect(invitationUrl).toContain(`wa.me/91${mobile}?text=Hello Rohan Jadhav, please join Navjeevan Mitra Mandal`);

  await createTestPhone().launchApp();
  await enterText('Mobile number', mobile);
  await pressControl('I already have a code');
  await enterText('6-digit code', codeUrl.split('text=')[1]);
  await screen.findByText('Join Navjeevan Mitra Mandal');
  await pressControl('Accept and join');
  await pressControl('Settings');
  await pressControl('Profile');

  expect(await screen.findAllByText(/^\d+ \w{3}, \d+:\d\d [ap]m$/)).toHaveLength(1);
});

test('a WhatsApp link that cannot be opened shows a toast and stays out of crash reports', async () => {
  phone.device.openUrl.mockImplementation(url => Promise.reject(new Error(`Could not open URL '${url}'`)));
  await addMember(backend, owner.orgId, {status: 'invited'});
  await openMembers();
  await pressControl('Rohan Jadhav, Invited');

  await pressControl('Send invitation on WhatsApp');

  await screen.findByText('That app could not be opened on this phone.');
  expect(phone.crashReporter.reportError).not.toHaveBeenCalled();
});

test('the removal sheet shows the cash that the member still holds', async () => {
  await addReceipt(backend, await addMember(backend, owner.orgId));
  await openMembers();

  await pressControl('Rohan Jadhav, Active');
  await pressControl('Remove member');

  expect(await screen.findByText('Rohan Jadhav still holds ₹501 in cash.')).toBeOnTheScreen();
});

test('an owner withdraws an invite and invites the same person again', async () => {
  await addMember(backend, owner.orgId, {status: 'invited'});
  await openMembers();
  await pressControl('Rohan Jadhav, Invited');

  await pressControl('Withdraw invite');
  await pressControl('Withdraw');
  await pressControl('Invite again');
  await pressControl('Invite');
  await screen.findByText('Send invitation on WhatsApp');
  await pressControl('Back');

  expect(await screen.findByLabelText(/^Rohan Jadhav/)).toHaveAccessibleName('Rohan Jadhav, Invited');
});

test('declining the only invite of a personal account leads to Create organization', async () => {
  await phone.launchAsUser(await invitePersonalAccount({phone: createRandomPhone(), email: createRandomEmail()}));

  await pressControl('Decline');
  await screen.findByText('Decline this invite?');
  await pressControl('Decline');

  expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
});

test('an owner joins a second organization and switches back, with no donor shared', async () => {
  const user = await addOrganization(backend, {name: 'Shree Ram Trust'});
  await addDonor(backend, user, {name: 'Trust Donor'});
  await addDonor(backend, owner, {name: 'Mandal Donor'});
  await invitePersonalAccount(await getAccount(backend.firestore, user.uid));
  await phone.launchAsUser(user.uid);

  await pressControl('Switch organization');
  await pressControl('Join Navjeevan Mitra Mandal');
  await pressControl('Accept and join');
  await pressControl('Donors');
  await screen.findByText('Mandal Donor');
  expect(screen.queryByText('Trust Donor')).toBeNull();

  await pressControl('Home');
  await pressControl('Switch organization');
  await pressControl('Shree Ram Trust');
  await pressControl('Donors');
  await screen.findByText('Trust Donor');
  expect(screen.queryByText('Mandal Donor')).toBeNull();
});

test('a removed collector can pass unsent work to the owner before it is erased, also after a restart', async () => {
  const member = await addMember(backend, owner.orgId);
  await launchWithUnsentWork(member.uid);
  await backend.callFunction(owner.uid, 'removeMember', member);
  await phone.setOnline(true);
  await screen.findByText('Access ended');
  await phone.setOnline(false);
  await phone.launchApp();

  await pressControl('Send to the owner');

  const [[text]] = phone.sharing.shareText.mock.calls;
  expect(text).toContain('1. Draft receipt: Anjali Deshpande\n98765 43210 · ₹501 · ');
  expect(text).toContain('2. Donor Anjali Deshpande\n98765 43210');
  await pressControl('Erase and continue');
  await pressControl('Erase');
  await screen.findByText('Your receipt book,');
  expect(getWorkspaceKeys(phone)).toEqual([]);
});

test('a phone that was offline during a removal stays out after the collector rejoins elsewhere', async () => {
  const {orgId, uid} = await addMember(backend, owner.orgId);
  const account = await getAccount(backend.firestore, uid);
  await phone.launchAsUser(uid);
  await screen.findByText('No receipts yet');
  await phone.setOnline(false);
  await backend.callFunction(owner.uid, 'removeMember', {orgId, uid});
  await backend.callFunction(owner.uid, 'inviteMember', {orgId, name: 'Rohan Jadhav', phone: account.phone});
  await backend.callFunction(uid, 'acceptInvite', {orgId});

  await phone.setOnline(true);

  expect(await screen.findByText('Access ended')).toBeOnTheScreen();
});

test('signing out lists the unsent work, and then leaves nothing of the user on the phone', async () => {
  await launchWithUnsentWork(owner.uid);
  await pressControl('Settings');

  await pressControl('Sign out');
  await screen.findByText('Draft receipt: Anjali Deshpande');
  await pressControl('Erase and sign out');

  await screen.findByText('Your receipt book,');
  await waitFor(() => expect(phone.secureStorage.values.size).toBe(0));
  expect([...phone.storage.values].join()).not.toContain(owner.uid);
});

test('signing out lists a draft that cannot be read', async () => {
  await phone.storage.setItem(`workspaces/${owner.uid}/${owner.orgId}/drafts/unreadable`, '{"version":');
  await phone.launchAsUser(owner.uid);
  await pressControl('Settings');

  await pressControl('Sign out');

  expect(await screen.findByText('A draft that cannot be read')).toBeOnTheScreen();
});
