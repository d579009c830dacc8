import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getOrganizationPath} from '../../domain/paths';
import {enterText, pressControl} from '../support/interactions';
import {addImage} from '../support/media';
import {DONOR_MOBILE, openFilledForm, submitReceiptForm} from '../support/newReceiptScreen';
import {setIssuedCount} from '../support/receiptFixtures';
import {readCollection, readReceipts} from '../support/recount';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  await addDonor(backend, owner, {mobile: DONOR_MOBILE});
  phone = createTestPhone();
});

test('acceptance 3: a ₹501 cash receipt is numbered prefix-1, reads in words and is the dashboard total', async () => {
  await phone.launchAsUser(owner.uid);

  await openFilledForm('501');
  await submitReceiptForm();

  expect(await screen.findByText('Receipt NMM-1')).toBeOnTheScreen();
  expect(screen.getByText('Five Hundred One Rupees Only')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByLabelText(/^This event.*₹501/)).toBeOnTheScreen();
});

test('acceptance 5: a UPI receipt is issued only after the payment is verified', async () => {
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({upiQrPath: await addImage(backend, owner)});
  const member = await addMember(backend, owner.orgId);
  await phone.launchAsUser(member.uid);

  await openFilledForm('5001');
  await pressControl('UPI');
  expect(await screen.findByLabelText('UPI QR code')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Confirm');
  expect(await screen.findByLabelText('Issue')).toBeDisabled();

  await pressControl('Show QR');
  await pressControl('Payment received – verified');
  await pressControl('Issue');

  await screen.findByText('Receipt NMM-1');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{mode: 'upi', verifiedBy: member.uid}]);
});

test('acceptance 6: at 25 free receipts Issue creates nothing, opens Upgrade and keeps the draft', async () => {
  await setIssuedCount(backend, owner.orgId, 25);
  await phone.launchAsUser(owner.uid);

  await openFilledForm('501');
  await submitReceiptForm();

  expect(await screen.findByRole('heading', {name: 'Upgrade'})).toBeOnTheScreen();
  expect(await readReceipts(backend, owner.orgId)).toEqual([]);
  await pressControl(/^(Back|Close)$/);
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('acceptance 7: offline, Issue saves a draft, and the new donor syncs once back online', async () => {
  await phone.launchAsUser(owner.uid);
  await screen.findByText('No receipts yet');
  await phone.setOnline(false);

  await pressControl('New receipt');
  await enterText('Donor', '9123456789');
  await enterText('Donor name', 'Meera Kulkarni');
  await pressControl('Add donor');
  await screen.findByLabelText('Change');
  await enterText('Amount', '501');
  await submitReceiptForm();
  expect(await screen.findByText('Connect to issue receipt')).toBeOnTheScreen();

  await phone.launchApp();
  expect(await screen.findByText('1 draft is waiting to be issued')).toBeOnTheScreen();

  await phone.setOnline(true);
  await waitFor(async () =>
    expect(await readCollection(backend, owner.orgId, 'donors')).toContainEqual(
      expect.objectContaining({name: 'Meera Kulkarni', mobile: '9123456789'}),
    ),
  );
  expect(await readReceipts(backend, owner.orgId)).toEqual([]);
});

test('acceptance 12: a cancelled receipt leaves the totals and its number is not reused', async () => {
  await addReceipt(backend, owner, {amountPaise: 50_100});
  await addReceipt(backend, owner, {amountPaise: 100_100});
  await phone.launchAsUser(owner.uid);

  await pressControl('History');
  await pressControl(/^NMM-2,/);
  await pressControl('More options');
  await pressControl('Cancel receipt');
  await enterText('Reason', 'Entered twice');
  await pressControl('Cancel receipt');
  expect(await screen.findByText('Cancelled by Sunil Kale')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Home');
  expect(await screen.findByLabelText(/^This event.*₹501/)).toBeOnTheScreen();

  await openFilledForm('101');
  await submitReceiptForm();
  expect(await screen.findByText('Receipt NMM-3')).toBeOnTheScreen();
});
