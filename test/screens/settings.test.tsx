import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addAccount, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getAccountPath} from '../../domain/paths';
import {readMedia} from '../../functions/src/media/storage';
import {enterText, pressControl} from '../support/interactions';
import {buildFileBase64} from '../support/media';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
const {firestore} = backend;
let phone;

beforeEach(() => {
  phone = createTestPhone();
});

async function openSettings({uid}) {
  await phone.launchAsUser(uid);
  await pressControl('Settings');
}

async function hasDocument(path) {
  return (await firestore.doc(path).get()).exists;
}

describe('Create organization', () => {
  async function fillForm() {
    await enterText('Your name', 'Sunil Kale');
    await enterText('Organization name', 'Jai Hind Club');
    await pressControl('Type');
    await pressControl('Club');
  }

  test('stores the chosen logo', async () => {
    const {uid} = await addAccount(backend);
    const base64 = buildFileBase64('png');
    phone.imagePicker.pickImage.mockResolvedValue({status: 'picked', base64});
    await phone.launchAsUser(uid);
    await fillForm();
    await pressControl('Choose logo');
    await screen.findByText('Change logo');

    await pressControl('Create organization');
    await screen.findByText('No receipts yet');

    const [organization] = (await firestore.collection('organizations').where('ownerUid', '==', uid).get()).docs;
    expect((await readMedia(firestore.doc(organization.get('logoPath')))).toString('base64')).toBe(base64);
  });

  test('creates one organization when a failed attempt reaches the server after its retry', async () => {
    const {uid} = await addAccount(backend);
    let sendFirstRequest;
    phone.interceptNextCall('createOrganization', async sendRequest => {
      sendFirstRequest = sendRequest;
      throw new TypeError('Network request failed');
    });
    await phone.launchAsUser(uid);
    await fillForm();
    await pressControl('Create organization');
    await screen.findByText('Check connection and try again.');

    await pressControl('Create organization');
    await screen.findByText('No receipts yet');
    await sendFirstRequest();

    expect((await firestore.collection('organizations').where('ownerUid', '==', uid).get()).size).toBe(1);
  });

  test('opens the list of types when only the type is missing', async () => {
    await phone.launchAsUser((await addAccount(backend, {name: 'Sunil Kale'})).uid);
    await enterText('Organization name', 'Jai Hind Club');

    await pressControl('Create organization');

    expect(await screen.findByLabelText('Housing society')).toBeOnTheScreen();
  });

  test('shows an invited person the number and e-mail to give to the owner', async () => {
    const {uid, email} = await addAccount(backend, {phone: '+919000012345'});
    await phone.launchAsUser(uid);

    await pressControl('Invited to collect for a group? See how to join.');

    expect(await screen.findByText('90000 12345')).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  test('opens a second organization that is created from the switcher', async () => {
    await phone.launchAsUser((await addOrganization(backend)).uid);
    await pressControl('Switch organization');
    await pressControl('Create another organization');
    await fillForm();

    await pressControl('Create organization');

    expect(await screen.findByText('Jai Hind Club')).toBeOnTheScreen();
  });

  test('explains to a collector account why it cannot create one', async () => {
    await openSettings(await addMember(backend, (await addOrganization(backend)).orgId));

    await pressControl('Create organization');

    expect(await screen.findByText('This is a collector’s account')).toBeOnTheScreen();
  });

  test('lets a user with no organization delete their account', async () => {
    const {uid} = await addAccount(backend);
    await phone.launchAsUser(uid);

    await pressControl('More options');
    await pressControl('Request data deletion');
    await pressControl('Delete my account');
    await pressControl('Delete for good');

    await screen.findByText('Your account is deleted');
    expect(await hasDocument(getAccountPath(uid))).toBe(false);
  });
});

describe('Settings', () => {
  test("hides the owner's rows from a collector", async () => {
    await openSettings(await addMember(backend, (await addOrganization(backend)).orgId));

    expect(await screen.findByText('Rohan Jadhav · Collector')).toBeOnTheScreen();
    expect(
      screen.queryAllByLabelText(/^(Organization details|Receipt design|UPI QR|Purposes|Members|Reports)$/),
    ).toEqual([]);
  });

  test('changes the language at once', async () => {
    await openSettings(await addOrganization(backend));

    await pressControl('Language');
    await pressControl('मराठी');

    expect(await screen.findByText('संस्थेची माहिती')).toBeOnTheScreen();
  });

  test("deleting a collector's account signs out and clears the phone", async () => {
    await openSettings(await addMember(backend, (await addOrganization(backend)).orgId));
    await pressControl('Request data deletion');
    await screen.findByText('Your receipts stay');

    await pressControl('Delete my account');
    await pressControl('Delete for good');

    await screen.findByText('Your account is deleted');
    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    await waitFor(() => expect([...phone.storage.values.values()].join()).not.toMatch(/Rohan|Navjeevan/));
  });

  test('an owner can export every receipt before deleting the organization', async () => {
    const owner = await addOrganization(backend);
    await addReceipt(backend, owner);
    await openSettings(owner);

    await pressControl('Request data deletion');
    await pressControl('Export all receipts first');
    await pressControl('Export CSV');

    await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalled());
    expect(await phone.files.readFile(phone.sharing.shareFile.mock.calls[0][0].path, 'utf8')).toContain('NMM-1,');
  });

  test('an owner requests deletion by typing the name, and can withdraw it', async () => {
    const owner = await addOrganization(backend);
    await openSettings(owner);
    await pressControl('Request data deletion');
    await pressControl('Delete my account too');
    await pressControl('Delete in 7 days');
    await screen.findByText('Type the organization’s name exactly as shown.');

    await enterText('To confirm, type: Navjeevan Mitra Mandal', 'navjeevan mitra mandal ');
    await pressControl('Delete in 7 days');
    await screen.findByText('Deletion requested');
    expect((await firestore.doc(`deletionRequests/${owner.orgId}`).get()).get('shouldDeleteAccount')).toBe(true);

    await pressControl('Withdraw request');
    await screen.findByText('Your organization will not be deleted');
    expect(await hasDocument(`deletionRequests/${owner.orgId}`)).toBe(false);
  });
});
