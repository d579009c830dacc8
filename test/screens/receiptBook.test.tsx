import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {createBackend} from '../../dev/backend';
import {addOrganization} from '../../dev/fixtures';
import {createMemoryMediaStore} from '../../dev/standIns/memoryMediaStore';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {enterText, pressControl} from '../support/interactions';
import {buildFileBase64, buildFileBytes, createImagePath} from '../support/media';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;
let phone;
let organizationReference;

beforeEach(async () => {
  owner = await addOrganization(backend);
  phone = createTestPhone({mediaStore: createMemoryMediaStore()});
  organizationReference = backend.firestore.doc(getOrganizationPath(owner.orgId));
});

async function openSetting(label) {
  await phone.launchAsUser(owner.uid);
  await pressControl('Settings');
  await pressControl(label);
}

async function pickImage(label, base64) {
  phone.imagePicker.pickImage.mockResolvedValueOnce({status: 'picked', base64});
  await pressControl(label);
}

/** Returns the saved organization. */
async function saveForm(label = 'Save') {
  await pressControl(label);
  await screen.findByText('Saved');
  return (await organizationReference.get()).data();
}

async function storeImage(field, bytes = buildFileBytes('png')) {
  const path = await phone.mediaStore.put(createImagePath(owner.orgId), bytes, 'image/png');
  await organizationReference.update({[field]: path});
  return path;
}

function getImageUris() {
  return screen.UNSAFE_queryAllByType(Image).map(({props}) => props.source.uri);
}

test('a wrong type and a file over 2 MB each get a message that names the cause', async () => {
  await openSetting('UPI QR');

  await pickImage('Choose QR', buildFileBase64('gif'));
  expect(await screen.findByText(/This is not a PNG or JPEG picture/)).toBeOnTheScreen();

  await pickImage('Choose QR', buildFileBase64('png', 2_097_153));
  expect(await screen.findByText(/This file is larger than 2 MB/)).toBeOnTheScreen();
});

test("a denied photo permission leads to the phone's settings", async () => {
  phone.imagePicker.pickImage.mockResolvedValue({status: 'denied'});
  await openSetting('UPI QR');

  await pressControl('Choose QR');
  await screen.findByText(/open Saabhar and allow Photos/);
  await pressControl('Open phone settings');

  expect(phone.device.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a failed upload saves nothing and keeps the image for a retry', async () => {
  const base64 = buildFileBase64('jpeg');
  await openSetting('UPI QR');
  await pickImage('Choose QR', base64);
  await enterText('UPI ID (optional)', ' Mandal@OKSBI');
  Object.assign(phone.mediaStore, {isFailing: true, delayMs: 100});

  await pressControl('Save');
  await screen.findByText('Check connection and try again.');
  expect((await organizationReference.get()).get('upiQrPath')).toBeNull();

  phone.mediaStore.isFailing = false;
  const {upiQrPath, upiId} = await saveForm('Try again');
  expect(Buffer.from(phone.mediaStore.files.get(upiQrPath).bytes).toString('base64')).toBe(base64);
  expect(upiId).toBe('mandal@oksbi');
});

test('a new QR removes the old one', async () => {
  await storeImage('upiQrPath');
  await openSetting('UPI QR');

  await pickImage('Change QR', buildFileBase64('png'));
  const {upiQrPath} = await saveForm();

  await waitFor(() => expect([...phone.mediaStore.files.keys()]).toEqual([upiQrPath]));
});

test('a new logo gets a new path and keeps the old one', async () => {
  const oldPath = await storeImage('logoPath');
  await openSetting('Organization details');

  await pickImage('Change logo', buildFileBase64('png'));
  const {logoPath} = await saveForm();

  expect([...phone.mediaStore.files.keys()]).toEqual([oldPath, logoPath]);
});

test('a new name reaches the organization and its members', async () => {
  await openSetting('Organization details');

  await enterText('Organization name', ' Jai  Hind Mandal ');

  expect((await saveForm()).name).toBe('Jai Hind Mandal');
  const member = await backend.firestore.doc(getDocumentPath(owner.orgId, 'members', owner.uid)).get();
  expect(member.get('orgName')).toBe('Jai Hind Mandal');
});

test('a QR that was never opened shows after an offline restart', async () => {
  const bytes = buildFileBytes('png');
  await storeImage('upiQrPath', bytes);
  await phone.launchAsUser(owner.uid);
  await waitFor(() => expect([...phone.files.contents.keys()]).toEqual([expect.stringMatching(/^\/documents\//)]));
  await phone.setOnline(false);

  await phone.launchApp();
  await pressControl('Settings');
  await pressControl('UPI QR');

  await waitFor(() => expect(getImageUris()).toEqual([`data:image/png;base64,${bytes.toString('base64')}`]));
});

test('the preview follows the design before it is saved', async () => {
  const signature = buildFileBase64('png');
  await openSetting('Receipt design');

  await enterText('Invocation line (optional)', '॥ श्री गणेशाय नमः ॥');
  await enterText('Receipt number prefix', 'gu27');
  await pickImage('Choose signature', signature);

  expect(await screen.findByText('॥ श्री गणेशाय नमः ॥')).toBeOnTheScreen();
  expect(screen.getByText('GU27-1')).toBeOnTheScreen();
  await waitFor(() => expect(getImageUris()).toEqual(Array(2).fill(`data:image/png;base64,${signature}`)));
});

test('the design is saved once its prefix is valid', async () => {
  await openSetting('Receipt design');
  await pressControl('Green');
  await enterText('Footer note (optional)', 'PAN AAATN0000A\n80G 12/2027');
  await enterText('Receipt number prefix', 'GU-27');
  await pressControl('Save');
  await screen.findByText('Use 1 to 6 English letters or digits, with no space or dash.');

  await enterText('Receipt number prefix', 'gu27');

  expect(await saveForm()).toMatchObject({
    receiptPrefix: 'GU27',
    receiptDesign: {color: 'green', title: null, footerNote: 'PAN AAATN0000A 80G 12/2027'},
  });
});

test('purposes can be removed, added and reordered, but not repeated', async () => {
  await openSetting('Purposes');
  await pressControl('Remove purpose 1');
  await pressControl('Add purpose');
  await enterText('Purpose 4', 'donation ');
  await pressControl('Save');
  await screen.findByText('This purpose is already in the list.');

  await enterText('Purpose 4', 'Aarti');
  await pressControl('Move purpose 4 up');

  expect((await saveForm()).purposes).toEqual(['Donation', 'Mahaprasad', 'Aarti', 'Decoration']);
});
