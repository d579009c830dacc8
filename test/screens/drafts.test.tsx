import {screen} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {enterText, pressControl} from '../support/interactions';
import {DONOR_MOBILE, fillReceiptForm, openFilledForm, submitReceiptForm} from '../support/newReceiptScreen';
import {setIssuedCount} from '../support/receiptFixtures';
import {readReceipts} from '../support/recount';
import {createTestPhone} from '../support/testPhone';

const ONE_DRAFT_BANNER = '1 draft is waiting to be issued';

const backend = createBackend();
let owner;
let donorId;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  donorId = await addDonor(backend, owner, {mobile: DONOR_MOBILE});
  phone = createTestPhone();
  await phone.launchAsUser((await addMember(backend, owner.orgId)).uid);
  await openFilledForm('501');
});

/** Submits the form on a network that delivers no response. `handleRequest` decides whether the request arrives. */
async function submitWithoutResponse(handleRequest = sendRequest => sendRequest()) {
  phone.interceptNextCall('issueReceipt', async sendRequest => {
    await handleRequest(sendRequest);
    throw new TypeError('Network request failed');
  });
  await submitReceiptForm();
  await screen.findByText('Connect to issue receipt');
}

test('typed values survive a restart', async () => {
  await pressControl('Decoration');

  await phone.launchApp();
  await pressControl(ONE_DRAFT_BANNER);
  await pressControl('Continue');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('501');
  expect(screen.getByText('Anjali Deshpande')).toBeOnTheScreen();
  expect(screen.getByLabelText('Decoration')).toBeSelected();
});

test('discarding on leaving the form removes its draft', async () => {
  await pressControl('Close');
  await pressControl('Discard');

  await screen.findByText('No receipts yet');
  expect(screen.queryByText(ONE_DRAFT_BANNER)).toBeNull();
});

test('nothing is sent while the draft cannot be stored', async () => {
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await submitReceiptForm();

  expect(await screen.findByText(/^This could not be saved on the phone/)).toBeOnTheScreen();
  expect(await readReceipts(backend, owner.orgId)).toEqual([]);
});

test('a retry of receipt 25 after a dropped response and a restart shows that receipt, not Upgrade', async () => {
  await setIssuedCount(backend, owner.orgId, 24);
  await submitWithoutResponse();

  await phone.launchApp();
  await pressControl(ONE_DRAFT_BANNER);
  await pressControl('Issue');

  expect(await screen.findByLabelText(/^NMM-25,/)).toBeOnTheScreen();
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{number: 'NMM-25'}]);
});

test('a retry that the free limit refuses says so on the draft', async () => {
  await submitWithoutResponse(() => {});
  await setIssuedCount(backend, owner.orgId, 25);

  await pressControl('Issue');
  await screen.findByText('25/25 receipts');
  await pressControl('Back');

  expect(await screen.findByText('All 25 free receipts are used. Upgrade to issue more.')).toBeOnTheScreen();
});

test('a retry for a donor whose id was merged returns the same receipt', async () => {
  await phone.setOnline(false);
  const existingDonorId = await addDonor(backend, owner, {name: 'Meera Kulkarni', mobile: '9123456789'});
  await pressControl('Change');
  await enterText('Donor', '9123456789');
  await enterText('Donor name', 'Meera K');
  await pressControl('Add donor');
  await phone.setOnline(true);
  await submitWithoutResponse();

  await pressControl('Issue');

  await screen.findByText('Receipt NMM-1');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{donorId: existingDonorId}]);
});

test('a draft with an unknown outcome cannot be discarded offline, and editing it opens its receipt', async () => {
  await submitWithoutResponse();

  await phone.setOnline(false);
  await pressControl('Discard draft');
  expect(await screen.findByText(/^Connect first/)).toBeOnTheScreen();

  await phone.setOnline(true);
  await pressControl('Edit');
  expect(await screen.findByText('Receipt NMM-1')).toBeOnTheScreen();
});

test('a request that arrives after its draft was edited is refused, and the edit is issued', async () => {
  let sendDelayedRequest;
  await submitWithoutResponse(sendRequest => {
    sendDelayedRequest = sendRequest;
  });
  await pressControl('Edit');
  await enterText('Amount', '601');
  await sendDelayedRequest();

  await submitReceiptForm();

  await screen.findByText('Receipt NMM-1');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{amountPaise: 60_100}]);
});

test('Issue all issues drafts in order and says why one whose pending item was collected is left', async () => {
  const pendingItemId = await addPendingItem(backend, owner, {donorId});
  await pressControl('Collect');
  await phone.setOnline(false);
  await submitReceiptForm();
  for (const amount of ['101', '251']) {
    await pressControl('Next receipt');
    await fillReceiptForm(amount);
    await submitReceiptForm();
  }
  await pressControl('Back');
  await addReceipt(backend, owner, {donorId, pendingItemId, amountPaise: 100_000});
  await phone.setOnline(true);

  await pressControl('3 drafts are waiting to be issued');
  await pressControl('Issue all (3)');
  await screen.findByLabelText(/^NMM-3,/);
  await pressControl('Review');

  expect(await screen.findByText(/^Someone has already collected this pending amount/)).toBeOnTheScreen();
  expect((await readReceipts(backend, owner.orgId)).map(({amountPaise}) => amountPaise)).toEqual([
    100_000, 10_100, 25_100,
  ]);
});
