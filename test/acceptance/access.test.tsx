import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addMember, addOrganization, createRandomMobile} from '../../dev/fixtures';
import {enterText, pressControl} from '../support/interactions';
import {getWorkspaceKeys, requestSignInCode} from '../support/signInScreens';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();

test('acceptance 1: a new owner signs in, creates an organization and has 0/25 receipts', async () => {
  const phone = createTestPhone();
  await phone.launchApp();

  await enterText('6-digit code', await requestSignInCode(phone, createRandomMobile()));
  await enterText('Your name', 'Sunil Kale');
  await enterText('Organization name', 'Navjeevan Mitra Mandal');
  await pressControl('Type');
  await pressControl('Festival group');
  await pressControl('Create organization');

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  await pressControl('Settings');
  expect(await screen.findByText('0/25 receipts')).toBeOnTheScreen();
});

test("acceptance 9: after the owner removes a member, the member's next launch cannot open the organization", async () => {
  const owner = await addOrganization(backend);
  const {uid, orgId} = await addMember(backend, owner.orgId);
  const memberPhone = createTestPhone();
  await memberPhone.launchAsUser(uid);
  await screen.findByText('No receipts yet');
  const pdfPath = `${memberPhone.files.cacheDirectory}/workspaces/${uid}/${orgId}/NMM-1.pdf`;
  await memberPhone.files.writeFile(pdfPath, '%PDF-', 'utf8');

  await createTestPhone().launchAsUser(owner.uid);
  await pressControl('Settings');
  await pressControl('Members');
  await pressControl('Rohan Jadhav, Active');
  await pressControl('Remove member');
  await pressControl('Remove');
  await screen.findByText('Member removed');
  await memberPhone.launchApp();

  expect(await screen.findByText('You no longer have access to Navjeevan Mitra Mandal')).toBeOnTheScreen();
  await waitFor(async () => expect(await memberPhone.files.hasPath(pdfPath)).toBe(false));
  expect(getWorkspaceKeys(memberPhone)).toEqual([]);
  await pressControl('Continue');
  expect(await screen.findByText('Your receipt book,')).toBeOnTheScreen();
});
