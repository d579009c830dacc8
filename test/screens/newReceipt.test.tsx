import {screen, userEvent} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {getOrganizationPath} from '../../domain/paths';
import {enterText, pressControl} from '../support/interactions';
import {addImage} from '../support/media';
import {DONOR_MOBILE, fillReceiptForm, openFilledForm, submitReceiptForm} from '../support/newReceiptScreen';
import {readOpenAmounts, setIssuedCount} from '../support/receiptFixtures';
import {readCollection, readReceipts} from '../support/recount';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
const pressSpy = jest.spyOn(userEvent, 'press');
let owner;
let donorId;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  donorId = await addDonor(backend, owner, {mobile: DONOR_MOBILE});
  phone = createTestPhone();
  pressSpy.mockClear();
  TextInput.prototype.focus.mockClear();
});

function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

test('a cash receipt for a known mobile number takes 3 taps from Home', async () => {
  await phone.launchAsUser(owner.uid);

  await pressControl('New receipt');
  expect(await screen.findByLabelText('Donor')).toHaveProp('autoFocus', true);
  await fillReceiptForm('501');
  expect(getLastFocusedLabel()).toBe('Amount');
  await submitReceiptForm();

  await screen.findByText('Receipt NMM-1');
  expect(pressSpy).toHaveBeenCalledTimes(3);
});

test('a cash receipt for a new donor takes 4 taps from Home', async () => {
  await phone.launchAsUser(owner.uid);

  await pressControl('New receipt');
  await enterText('Donor', '+91 91234 56789');
  expect(screen.getByLabelText('Donor name')).toHaveProp('autoFocus', true);
  await enterText('Donor name', 'Meera Kulkarni');
  await pressControl('Add donor');
  await screen.findByLabelText('Change');
  expect(getLastFocusedLabel()).toBe('Amount');
  await enterText('Amount', '५०१');
  await submitReceiptForm();

  await screen.findByText('Receipt NMM-1');
  expect(pressSpy).toHaveBeenCalledTimes(4);
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([
    {donorName: 'Meera Kulkarni', donorMobile: '9123456789', amountPaise: 50_100},
  ]);
});

test('Confirm adds the new donor whose name is typed', async () => {
  await phone.launchAsUser(owner.uid);
  await pressControl('New receipt');
  await enterText('Donor', '9123456789');
  await enterText('Donor name', 'Meera Kulkarni');
  await enterText('Amount', '501');

  await submitReceiptForm();

  await screen.findByText('Receipt NMM-1');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{donorName: 'Meera Kulkarni'}]);
});

test('the digits of +91 do not count towards the 10 of an invalid mobile number', async () => {
  await phone.launchAsUser(owner.uid);
  await pressControl('New receipt');

  await enterText('Donor', '+91 12345 678');
  expect(screen.queryByText(/10-digit/)).toBeNull();
  await enterText('Donor', '+91 12345 67890');
  expect(screen.getByText(/10-digit/)).toBeOnTheScreen();
});

test('Confirm focuses a missing purpose, whose error can be under the keyboard', async () => {
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({purposes: []});
  await phone.launchAsUser(owner.uid);
  await openFilledForm('501');

  await pressControl('Confirm');

  await screen.findByText('Please fill this in.');
  expect(getLastFocusedLabel()).toBe('Other purpose');
});

test('two donors without a mobile number get two correctly named receipts', async () => {
  await phone.launchAsUser(owner.uid);
  await pressControl('New receipt');

  for (const name of ['Ramesh Pawar', 'Suresh Pawar']) {
    await pressControl('No mobile number');
    await enterText('Donor name', name);
    await pressControl('Add donor');
    await pressControl('₹101');
    await submitReceiptForm();
    await pressControl('Next receipt');
  }

  expect(await readCollection(backend, owner.orgId, 'donors')).toHaveLength(3);
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([
    {donorName: 'Ramesh Pawar', donorMobile: null},
    {donorName: 'Suresh Pawar', donorMobile: null},
  ]);
});

test('Confirm shows each error at its field, and a valid value removes it', async () => {
  await phone.launchAsUser(owner.uid);
  await pressControl('New receipt');

  await enterText('Amount', '10,50');
  await pressControl('Confirm');
  expect(await screen.findByText(/^This amount is unclear/)).toBeOnTheScreen();
  expect(screen.getByText('Choose or add the donor.')).toBeOnTheScreen();

  await fillReceiptForm('10.50');
  expect(await screen.findByText('Ten Rupees And Fifty Paise')).toBeOnTheScreen();
  await pressControl('Cheque');
  await pressControl('Confirm');
  expect(await screen.findByText('Enter the 6 digits of the cheque number.')).toBeOnTheScreen();
});

test('the next form offers the last purpose and amount, cash, and the count of free receipts', async () => {
  await setIssuedCount(backend, owner.orgId, 18);
  await phone.launchAsUser(owner.uid);
  await openFilledForm('750');
  expect(screen.queryByText(/free receipts left/)).toBeNull();
  await pressControl('Decoration');
  await pressControl('Cheque');
  await enterText('Cheque number', '000123');
  await submitReceiptForm();

  await pressControl('Next receipt');
  await enterText('Donor', DONOR_MOBILE);

  expect(await screen.findByLabelText('₹750')).toBeOnTheScreen();
  expect(await screen.findByText('6 free receipts left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Decoration')).toBeSelected();
  expect(screen.getByLabelText('Cash')).toBeChecked();
});

test('cash of ₹2,00,000 needs a confirmation of the income-tax restriction', async () => {
  await phone.launchAsUser(owner.uid);
  await openFilledForm('2,00,000');
  await pressControl('Confirm');

  expect(await screen.findByText(/^Income-tax law restricts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Issue')).toBeDisabled();
  await pressControl('I understand. Record it as cash.');
  expect(screen.getByLabelText('Issue')).toBeEnabled();
});

test('without a QR, UPI is disabled and a member can ask the owner for it', async () => {
  await phone.launchAsUser((await addMember(backend, owner.orgId)).uid);
  await pressControl('New receipt');

  await pressControl('Ask the owner');

  expect(screen.getByLabelText('UPI')).toBeDisabled();
  expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('UPI QR of Navjeevan Mitra Mandal'));
});

test('a UTR that is on another receipt is issued only after an explicit confirmation', async () => {
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({upiQrPath: await addImage(backend, owner)});
  await addReceipt(backend, owner, {donorId, mode: 'upi', reference: '612345678901', isPaymentVerified: true});
  await phone.launchAsUser(owner.uid);
  await openFilledForm('501');
  await pressControl('UPI');
  await enterText('UTR (optional)', '6123 4567 8901');
  await pressControl('Payment received – verified');

  await pressControl('Issue');
  expect(await screen.findByText('This UTR is already on receipt NMM-1.')).toBeOnTheScreen();
  await pressControl('Issue with the same UTR');

  expect(await screen.findByText('Receipt NMM-2')).toBeOnTheScreen();
});

test("collecting part of the donor's pending item keeps the rest pending", async () => {
  await addPendingItem(backend, owner, {donorId, amountPaise: 100_000});
  await phone.launchAsUser(owner.uid);
  await openFilledForm('400');

  await pressControl('Collect');
  expect(await screen.findByLabelText('Keep the remaining ₹600 pending')).toBeChecked();
  await submitReceiptForm();

  await screen.findByText('Receipt NMM-1');
  expect(await readOpenAmounts(backend, owner.orgId)).toEqual([60_000]);
});

test('Cancel and correct requires a reason and issues a prefilled replacement', async () => {
  await addReceipt(backend, owner, {donorId, mode: 'cheque', reference: '000123', purpose: 'Silver crown'});
  await phone.launchAsUser(owner.uid);
  await pressControl('History');
  await pressControl(/^NMM-1,/);
  await pressControl('More options');
  await pressControl('Cancel receipt');

  await pressControl('Cancel and correct');
  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  await pressControl('Wrong amount');
  await pressControl('Cancel and correct');
  await enterText('Amount', '5001');
  await submitReceiptForm();

  await screen.findByText('Receipt NMM-2');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([
    {status: 'cancelled', cancelReason: 'Wrong amount'},
    {donorId, amountPaise: 500_100, reference: '000123', purpose: 'Silver crown', replaces: {number: 'NMM-1'}},
  ]);
});
