import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {addEvent} from '../../dev/ownerFixtures';
import {findControl, pressControl} from '../support/interactions';
import {cancelReceipt, correctReceipt} from '../support/receiptFixtures';
import {readReceipts} from '../support/recount';
import {createTestPhone} from '../support/testPhone';

const BEFORE_IST_MIDNIGHT = new Date('2027-03-31T18:29:59Z');
const AT_IST_MIDNIGHT = new Date('2027-03-31T18:30:00Z');
const PHONE_TIME = new Date('2027-03-31T19:30:00Z');
// Only Date is faked, because the network needs real timers.
const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let now = BEFORE_IST_MIDNIGHT;
const backend = createBackend({clock: {now: () => now}});
let owner;
let renamedCollector;
let eventId;

beforeAll(async () => {
  owner = await addOrganization(backend);
  renamedCollector = await addMember(backend, owner.orgId, {name: 'Sneha Kulkarni'});
  const removedCollector = await addMember(backend, owner.orgId, {name: 'Imran Shaikh'});
  const earlierEventReceipt = await addReceipt(backend, owner);
  eventId = await addEvent(backend, owner, {name: 'Navratri', targetPaise: 1_000_000});

  await addReceipt(backend, renamedCollector, {amountPaise: 50_100, purpose: '__x__'});
  await addReceipt(backend, removedCollector, {
    amountPaise: 100_150,
    purpose: 'a.b/c',
    mode: 'upi',
    isPaymentVerified: true,
  });
  const cancelledReceipt = await addReceipt(backend, renamedCollector, {amountPaise: 70_000, purpose: 'a.b/c'});
  now = AT_IST_MIDNIGHT;
  await backend.callFunction(renamedCollector.uid, 'changeName', {name: 'Sneha K'});
  await addReceipt(backend, renamedCollector, {
    amountPaise: 200_000,
    purpose: '__x__',
    mode: 'cheque',
    reference: '000123',
  });
  await addReceipt(backend, owner, {amountPaise: 25_100, purpose: '__proto__'});
  await backend.callFunction(renamedCollector.uid, 'changeName', {name: 'Sneha Patil'});
  await cancelReceipt(backend, owner, cancelledReceipt);
  // The replacement is dated today and belongs to the earlier event.
  await correctReceipt(backend, owner, earlierEventReceipt, {amountPaise: 1_100});
  await backend.callFunction(owner.uid, 'removeMember', removedCollector);
  await addPendingItem(backend, owner, {donorId: await addDonor(backend, owner), amountPaise: 100_000});
  await addPendingItem(backend, renamedCollector, {donorId: await addDonor(backend, owner), amountPaise: 30_000});

  jest.useFakeTimers({now: PHONE_TIME, advanceTimers: true, doNotFake: TIMER_APIS});
});

async function launchPhone(user = owner) {
  const phone = createTestPhone();
  await phone.launchAsUser(user.uid);
  return phone;
}

function expectBreakdown(expected) {
  return waitFor(() =>
    expect(screen.getAllByLabelText(/receipts?, \d+%$/).map(row => row.props.accessibilityLabel)).toEqual(expected),
  );
}

async function selectPreviousDay() {
  fireEvent(await findControl('Choose a day'), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
}

async function readPrintedText({pdfGenerator: {generatePdf}}) {
  await waitFor(() => expect(generatePdf).toHaveBeenCalled());
  return generatePdf.mock.lastCall[0].html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('the totals of an event agree', () => {
  test('in a recount of its receipts', async () => {
    const receipts = await readReceipts(backend, owner.orgId);
    const countedReceipts = receipts.filter(receipt => receipt.eventId === eventId && receipt.status === 'issued');

    expect(countedReceipts).toHaveLength(4);
    expect(countedReceipts.reduce((sum, {amountPaise}) => sum + amountPaise, 0)).toBe(375_350);
  });

  test('on Home and in History', async () => {
    await launchPhone();
    await screen.findByText('37% of the ₹10,000 target');

    await pressControl('Navratri · 4 receipts, ₹3,753.50');

    await screen.findByText('4 receipts · 1 cancelled');
    expect(screen.getByText('₹3,753.50')).toBeOnTheScreen();
  });

  test('in every grouping of Reports', async () => {
    await launchPhone();
    await pressControl('Reports');

    await findControl('This event · 4 receipts, ₹3,753.50');
    await findControl('1 cancelled, not counted, ₹700');
    await expectBreakdown(['Today, ₹2,251, 2 receipts, 60%', 'Yesterday, ₹1,502.50, 2 receipts, 40%']);
    await pressControl('Month');
    await expectBreakdown(['Apr 2027, ₹2,251, 2 receipts, 60%', 'Mar 2027, ₹1,502.50, 2 receipts, 40%']);
    await pressControl('Purpose');
    await expectBreakdown([
      '__x__, ₹2,501, 2 receipts, 67%',
      'a.b/c, ₹1,001.50, 1 receipt, 27%',
      '__proto__, ₹251, 1 receipt, 7%',
    ]);
    await pressControl('Collector');
    await expectBreakdown([
      'Sneha Patil, ₹2,501, 2 receipts, 67%',
      'Imran Shaikh, ₹1,001.50, 1 receipt, 27%',
      'Sunil Kale, ₹251, 1 receipt, 7%',
    ]);
    await pressControl('Mode');
    await expectBreakdown([
      'Cash, ₹752, 2 receipts, 20%',
      'UPI, ₹1,001.50, 1 receipt, 27%',
      'Cheque, ₹2,000, 1 receipt, 53%',
    ]);
  });

  test('in the CSV', async () => {
    const {sharing, files} = await launchPhone();
    await pressControl('Reports');
    await pressControl('Export');
    await pressControl('Export CSV');
    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());

    const csv = await files.readFile(sharing.shareFile.mock.lastCall[0].path, 'utf8');
    const issuedRows = Papa.parse(csv, {header: true}).data.filter(({status}) => status === 'issued');
    expect(issuedRows.reduce((sum, row) => sum + Number(row['amount (₹)']), 0)).toBe(3753.5);
  });

  test('in the register', async () => {
    const phone = await launchPhone();
    await pressControl('Reports');
    await pressControl('Export');
    await pressControl('Receipt register');

    expect(await readPrintedText(phone)).toContain('Cash 2 ₹752 UPI 1 ₹1,001.50 Cheque 1 ₹2,000 Total 4 ₹3,753.50');
  });

  test('in the summary PDF', async () => {
    const phone = await launchPhone();
    await pressControl('Reports');
    await pressControl('Summary PDF');

    expect(await readPrintedText(phone)).toContain('₹3,753.50 4 receipts · 37% of the ₹10,000 target');
    await findControl('Share PDF');
  });
});

test('the chart splits the receipts of 18:29:59 and 18:30:00 UTC between two IST days', async () => {
  await launchPhone();

  expect(await findControl('Choose a day')).toHaveAccessibilityValue({text: 'Today, ₹2,262'});
  await selectPreviousDay();
  expect(screen.getByText('Yesterday · ₹1,502.50')).toBeOnTheScreen();
  await pressControl('Previous day');
  expect(screen.getByText('30 Mar · ₹0')).toBeOnTheScreen();
});

test("a mode of the selected day opens that day's receipts", async () => {
  await launchPhone();
  await selectPreviousDay();

  await pressControl('Cash, ₹501');

  expect(await screen.findByText('1 receipt · 2 cancelled')).toBeOnTheScreen();
});

test('Home lists a renamed collector once, under the current name, and keeps a removed one', async () => {
  await launchPhone();

  await findControl('Sneha Patil, ₹2,501');
  await findControl('Imran Shaikh, ₹1,001.50');
  expect(screen.getAllByText(/Sneha/)).toHaveLength(1);
});

test("a day of an event's report opens only that event's receipts", async () => {
  await launchPhone();
  await pressControl('Reports');

  await pressControl('Today, ₹2,251, 2 receipts, 60%');

  expect(await screen.findByText('2 receipts')).toBeOnTheScreen();
});

test('a report of the financial year starts at IST midnight and spans events', async () => {
  await launchPhone();
  await pressControl('Reports');
  await pressControl('This event');

  await pressControl('This financial year');

  await expectBreakdown(['Today, ₹2,262, 3 receipts, 100%']);
});

test("the owner's pending total covers every collector and opens Pending", async () => {
  await launchPhone();

  await pressControl('Pending · 2 donors, ₹1,300');

  expect(screen.getByRole('tab', {name: 'Pending'})).toBeSelected();
});

test('a member sees only their own figures', async () => {
  await launchPhone(renamedCollector);

  await findControl('Navratri · 2 receipts, ₹2,501');
  await findControl('Today · 1 receipt, ₹2,000');
  await findControl('Pending · 1 donor, ₹300');
  await findControl('Cash in hand, ₹501');
  expect(screen.queryByText('Top collectors')).toBeNull();
});

test('after a restart offline, Home shows the last figures and their time', async () => {
  const phone = await launchPhone();
  await findControl('Navratri · 4 receipts, ₹3,753.50');

  await phone.setOnline(false);
  await phone.launchApp();

  await findControl('Navratri · 4 receipts, ₹3,753.50');
  expect(screen.getByText(/^Figures as of 1 Apr, 1:\d\d am$/)).toBeOnTheScreen();
});
