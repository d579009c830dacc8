import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization} from '../../dev/fixtures';
import {DAY_MS} from '../../domain/istDate';
import {enterText, findControl, pressControl} from '../support/interactions';
import {submitReceiptForm} from '../support/newReceiptScreen';
import {createTestPhone} from '../support/testPhone';

const BUY_LABEL = 'Buy 1 year for ₹999';
const backend = createBackend();

async function addOwner(organizationFields = {receiptsIssued: 25, nextReceiptNo: 26}) {
  const owner = await addOrganization(backend);
  await backend.firestore.doc(`organizations/${owner.orgId}`).update(organizationFields);
  return owner;
}

async function openUpgrade({uid}, billingState = {}, label = 'Upgrade') {
  const phone = createTestPhone();
  Object.assign(phone.billing, billingState);
  await phone.launchAsUser(uid);
  await pressControl('Settings');
  await pressControl(label);
  return phone;
}

async function addUnfinishedPurchase({billing}, {orgId, uid}) {
  const {accountToken} = await backend.callFunction(uid, 'preparePurchase', {orgId, store: billing.store});
  await billing.purchase('saabhar_plan_1_year', accountToken);
}

test('after a purchase at 25 receipts, the kept draft is issued as number 26', async () => {
  const owner = await addOwner();
  await addDonor(backend, owner, {mobile: '9876543210'});
  const phone = createTestPhone();
  await phone.launchAsUser(owner.uid);
  await pressControl('New receipt');
  await enterText('Donor', '9876543210');
  await screen.findByText('Anjali Deshpande');
  await enterText('Amount', '501');
  await submitReceiptForm();

  await pressControl(BUY_LABEL);
  await screen.findByText('Your plan is active');
  await pressControl('Continue');
  await pressControl('Issue');

  expect(await screen.findByText('Receipt NMM-26')).toBeOnTheScreen();
  expect(await phone.billing.restore()).toEqual([]);
});

test('killing the app between payment and verification still ends in an active plan', async () => {
  const phone = await openUpgrade(await addOwner());
  const dropRequest = jest.fn(() => new Promise(() => {}));
  phone.interceptNextCall('verifyPurchase', dropRequest);
  await pressControl(BUY_LABEL);
  await waitFor(() => expect(dropRequest).toHaveBeenCalled());

  await phone.launchApp();
  await pressControl('Settings');

  expect(await screen.findByText(/^Valid until/)).toBeOnTheScreen();
  await waitFor(async () => expect(await phone.billing.restore()).toEqual([]));
});

test('an unconfirmed payment can be checked again, and no second one is offered', async () => {
  const phone = await openUpgrade(await addOwner());
  phone.interceptNextCall('verifyPurchase', () => Promise.reject(new TypeError('Network request failed')));
  await pressControl(BUY_LABEL);
  await screen.findByText(/^We could not confirm your payment yet/);

  expect(screen.queryByLabelText(BUY_LABEL)).toBeNull();
  await pressControl('Check payment');
  expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
});

test.each([BUY_LABEL, 'Restore purchase'])('"%s" uses an unfinished payment and makes no other', async label => {
  const owner = await addOwner();
  const phone = await openUpgrade(owner);
  await findControl(label);
  await addUnfinishedPurchase(phone, owner);
  await pressControl(label);

  expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
  expect(phone.billing.paymentCount).toBe(1);
});

test('a pending payment activates the plan on return from the background', async () => {
  const phone = await openUpgrade(await addOwner(), {outcome: 'pending'});
  await pressControl(BUY_LABEL);
  await screen.findByText(/^Your payment is pending/);

  act(() => focusManager.setFocused(false));
  phone.billing.completePendingPayments();
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
});

test.each([
  ['cancel', /^Purchase cancelled/],
  ['error', /^The store could not complete this/],
])('a payment sheet that ends in %s says so and offers the plan again', async (outcome, expectedMessage) => {
  await openUpgrade(await addOwner(), {outcome});
  await pressControl(BUY_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await findControl(BUY_LABEL)).toBeOnTheScreen();
});

test("another organization's payment is explained and stays unfinished", async () => {
  const phone = await openUpgrade(await addOwner());
  await addUnfinishedPurchase(phone, await addOwner());
  await pressControl(BUY_LABEL);

  expect(await screen.findByText(/is for another organization/)).toBeOnTheScreen();
  expect(await phone.billing.restore()).toHaveLength(1);
});

test('an unavailable store can be tried again', async () => {
  const phone = await openUpgrade(await addOwner(), {isAvailable: false});
  await screen.findByText('The store is not available');

  phone.billing.isAvailable = true;
  await pressControl('Try again');

  expect(await findControl(BUY_LABEL)).toBeOnTheScreen();
});

test('renewing adds a year to the expiry date', async () => {
  await openUpgrade(await addOwner({plan: 'paid', planExpiresAt: new Date('2098-09-05')}), {}, 'Renew');
  await screen.findByText('Valid until 5 Sep 2098');
  await pressControl('Add 1 year for ₹999');

  expect(await screen.findByText('Valid until 5 Sep 2099')).toBeOnTheScreen();
});

test('a member is told to ask the owner', async () => {
  const phone = await openUpgrade(await addMember(backend, (await addOwner()).orgId));
  await pressControl('Message the owner');

  expect(screen.getByText('Ask the owner to upgrade')).toBeOnTheScreen();
  expect(screen.queryByLabelText(BUY_LABEL)).toBeNull();
  expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Navjeevan Mitra Mandal'));
});

test("Home's reminder in the plan's last days opens Upgrade", async () => {
  const owner = await addOwner({plan: 'paid', planExpiresAt: new Date(Date.now() + 13 * DAY_MS)});
  await createTestPhone().launchAsUser(owner.uid);
  await screen.findByText(/^Yearly plan ends on/);
  await pressControl('Renew');

  expect(await findControl('Add 1 year for ₹999')).toBeOnTheScreen();
});
