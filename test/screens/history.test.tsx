import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addBulkOrganization} from '../../dev/bulk/addBulkOrganization';
import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {addEvent} from '../../dev/ownerFixtures';
import {getDocumentPath} from '../../domain/paths';
import {List} from '../../src/components/ui';
import * as receiptsApi from '../../src/services/api/receipts';
import {expectListedNumbers, openHistory} from '../support/history';
import {enterText, pressControl} from '../support/interactions';
import {cancelReceipt} from '../support/receiptFixtures';

const SEARCH_LABEL = 'Mobile, name or receipt number';
const UPI = {mode: 'upi', isPaymentVerified: true};

const backend = createBackend();

afterEach(() => jest.spyOn(receiptsApi, 'fetchReceiptPage').mockRestore());

async function chooseOption(chipLabel, optionLabel) {
  await pressControl(chipLabel);
  fireEvent.press(await screen.findByRole('radio', {name: optionLabel}));
}

function getListProps() {
  return screen.UNSAFE_getByType(List).props;
}

function expectRowCount(expected) {
  return waitFor(() => expect(getListProps().data.filter(item => item.seq)).toHaveLength(expected));
}

test('a receipt appears, and is marked as cancelled, without a refresh', async () => {
  const owner = await addOrganization(backend);
  await openHistory(owner);
  await screen.findByText('Every receipt you issue is kept here.');

  const receipt = await addReceipt(backend, owner);
  await screen.findByLabelText('NMM-1, Anjali Deshpande, ₹501, Cash');
  await screen.findByText('1 receipt');

  await cancelReceipt(backend, owner, receipt);
  await screen.findByLabelText('NMM-1, Anjali Deshpande, ₹501, Cancelled');
  expect(await screen.findByText('0 receipts · 1 cancelled')).toBeVisible();
});

test('filters combine, include a removed member and a typed purpose, and survive opening a receipt', async () => {
  const owner = await addOrganization(backend);
  const member = await addMember(backend, owner.orgId);
  await addReceipt(backend, member, {...UPI, purpose: 'Lamp oil'});
  await addReceipt(backend, member, UPI);
  await addReceipt(backend, member, {purpose: 'Lamp oil'});
  await addReceipt(backend, owner, {...UPI, purpose: 'Lamp oil'});
  await backend.firestore.doc(getDocumentPath(owner.orgId, 'members', member.uid)).update({status: 'removed'});
  await openHistory(owner);

  await chooseOption('Collector', 'Rohan Jadhav');
  await chooseOption('Mode', 'UPI');
  await chooseOption('Purpose', 'Lamp oil');
  await pressControl(/^NMM-1,/);
  await pressControl('Back');
  await expectListedNumbers(['NMM-1']);

  await chooseOption('Status', 'Cancelled');
  await pressControl('Clear filters');
  await expectListedNumbers(['NMM-4', 'NMM-3', 'NMM-2', 'NMM-1']);
});

test('a custom range, picked last day first, covers whole IST days', async () => {
  const [year, month] = new Date().toLocaleDateString('sv', {timeZone: 'Asia/Kolkata'}).split('-');
  const owner = await addOrganization(backend);
  for (const time of ['09T18:29:59', '09T18:30:00', '12T18:29:59', '12T18:30:00']) {
    await addReceipt(createBackend({clock: {now: () => new Date(`${year - 1}-${month}-${time}Z`)}}), owner);
  }
  await openHistory(owner);

  await chooseOption('This event', 'Custom range');
  await pressControl('Previous year');
  await pressControl(/^12 /);
  await pressControl(/^10 /);
  await pressControl(/^Show 10 .* – 12 /);

  await expectListedNumbers(['NMM-3', 'NMM-2']);
});

test('the search finds receipts of an earlier event by number, UTR, mobile and name', async () => {
  const owner = await addOrganization(backend);
  const sureshId = await addDonor(backend, owner, {name: 'Suresh Patil', mobile: '9876543210'});
  await addReceipt(backend, owner, {donorId: sureshId});
  await addReceipt(backend, owner, {...UPI, reference: '612345678901'});
  await addReceipt(backend, owner, {donorId: await addDonor(backend, owner, {name: 'माधुरी पाटील'})});
  await addEvent(backend, owner);
  await addReceipt(backend, owner, {donorId: sureshId});
  await openHistory(owner);

  await enterText(SEARCH_LABEL, 'nmm-3');
  await expectListedNumbers(['NMM-3']);
  await enterText(SEARCH_LABEL, '6123 4567 8901');
  await expectListedNumbers(['NMM-2']);
  await enterText(SEARCH_LABEL, '98765');
  await expectListedNumbers(['NMM-4', 'NMM-1']);
  await enterText(SEARCH_LABEL, 'patil');
  await screen.findByText('2 donors match. Choose one.');
  await pressControl('माधुरी पाटील');
  await expectListedNumbers(['NMM-3']);
  await enterText(SEARCH_LABEL, 'NMM-5');
  await pressControl('Clear search');
  await expectListedNumbers(['NMM-4']);
});

describe('with 210 receipts on one day', () => {
  let organization;

  beforeAll(async () => {
    organization = await addBulkOrganization(backend, {receiptCount: 210, donorCount: 3, dayCount: 1});
  });

  test('the total and the day header cover the receipts that are not loaded', async () => {
    await openHistory(organization.owner);

    await screen.findByText('206 receipts · 4 cancelled');
    await expectRowCount(30);
    await waitFor(() => expect(screen.getAllByText('₹6,16,699')).toHaveLength(2));
  });

  test('the end of the list loads the next page, and a refresh returns to one page', async () => {
    await openHistory(organization.owner);

    await waitFor(() => getListProps().onEndReached());
    await expectRowCount(60);

    await act(getListProps().onRefresh);
    await expectRowCount(30);
  });

  test('the search finds a receipt that is not on the phone', async () => {
    await openHistory(organization.owner);

    await enterText(SEARCH_LABEL, '2');

    await expectListedNumbers(['NMM-2']);
  });

  test('a list that could not be downloaded says that it may be partial until a retry succeeds', async () => {
    const fetchSpy = jest.spyOn(receiptsApi, 'fetchReceiptPage').mockRejectedValue(new Error('The request failed'));
    await openHistory(organization.owner);
    await screen.findByText('Could not load the receipts, so this list may be partial.');
    await expectRowCount(200);

    fetchSpy.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByText('206 receipts · 4 cancelled')).toBeVisible();
  });

  test('after an offline restart, the most recent 200 are listed as partial, and open and share', async () => {
    const phone = await openHistory(organization.owner);
    await waitFor(() => expect([...phone.storage.values.keys()].join()).toContain('recentReceiptsSyncedSeq'));
    await phone.setOnline(false);

    await phone.launchApp();
    await pressControl('History');

    await screen.findAllByText(/This list is partial/);
    await expectRowCount(200);
    await enterText(SEARCH_LABEL, '11');
    await pressControl(/^NMM-11,/);
    await pressControl('Share to WhatsApp');
    await waitFor(() => expect(phone.sharing.shareToWhatsApp).toHaveBeenCalledTimes(1));
  });
});
