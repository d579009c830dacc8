import {act, render, screen, waitFor} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {DeviceEventEmitter} from 'react-native';
import {createBackend} from '../../dev/backend';
import {addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {addHandover} from '../../dev/ownerFixtures';
import {FiguresStatus} from '../../src/components/FiguresStatus';
import {List} from '../../src/components/ui';
import {PlatformContext} from '../../src/hooks/usePlatform';
import {i18n} from '../../src/i18n';
import {enterText, findControl, pressControl} from '../support/interactions';
import {cancelReceipt} from '../support/receiptFixtures';
import {readCollection} from '../support/recount';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;
let collector;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  collector = await addMember(backend, owner.orgId);
  phone = createTestPhone();
});

test('the empty Home lists only the set-up steps that remain', async () => {
  await phone.launchAsUser(owner.uid);

  await findControl('Add your UPI QR');
  await findControl('Design your receipt');
  await waitFor(() => expect(screen.queryAllByText('Invite collectors').length).toBe(0));
});

test("Home follows a collector's receipts live", async () => {
  await phone.launchAsUser(owner.uid);
  await screen.findByText('No receipts yet');

  await addReceipt(backend, collector);

  expect(await findControl('Today · 1 receipt, ₹501')).toBeOnTheScreen();
});

test('Reports drops a receipt that was cancelled while a later screen was open', async () => {
  const receipt = await addReceipt(backend, collector);
  await phone.launchAsUser(owner.uid);
  await pressControl('Reports');
  await pressControl('This event · 1 receipt, ₹501');

  await cancelReceipt(backend, owner, receipt);
  await pressControl('Back');

  expect(await findControl('This event · 0 receipts, ₹0')).toBeOnTheScreen();
});

test('pulling Reports down while offline leaves no refresh indicator running', async () => {
  await addReceipt(backend, collector);
  await phone.launchAsUser(owner.uid);
  await pressControl('Reports');
  await findControl('This event · 1 receipt, ₹501');
  await phone.setOnline(false);

  act(() => void screen.UNSAFE_getByType(List).props.onRefresh());

  expect(screen.UNSAFE_getByType(List).props.refreshing).toBe(false);
});

describe('on a stalled network that the phone reports as connected', () => {
  afterEach(() => jest.useRealTimers());

  test('stored figures show their time once the server has not responded for 4 seconds', () => {
    jest.useFakeTimers({now: new Date('2027-09-05T14:00:00Z')});
    render(
      <PlatformContext value={phone}>
        <I18nextProvider i18n={i18n}>
          <FiguresStatus query={{data: [], updatedAtMs: Date.parse('2027-09-05T13:12:00Z')}} />
        </I18nextProvider>
      </PlatformContext>,
    );

    act(() => jest.advanceTimersByTime(3999));
    expect(screen.queryByText(/^Figures as of/)).toBeNull();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByText('Figures as of 5 Sep, 6:42 pm')).toBeOnTheScreen();
  });

  test('Home shows the time of its figures until the connection returns', async () => {
    await addReceipt(backend, collector);
    await phone.launchAsUser(owner.uid);
    await findControl('Today · 1 receipt, ₹501');

    await phone.setOnline(false);
    act(() => phone.connectivity.setOnline(true));
    await screen.findByText(/^Figures as of/);

    await phone.setOnline(true);
    await waitFor(() => expect(screen.queryAllByText(/^Figures as of/).length).toBe(0));
  });
});

describe('events', () => {
  beforeEach(async () => {
    await addReceipt(backend, collector);
    await phone.launchAsUser(owner.uid);
    await pressControl('Events');
  });

  test('the name and the target show on Home', async () => {
    await pressControl('Edit name and target');
    await enterText('Event name', ' Ganeshotsav  2027 ');
    await enterText('Target (optional)', '२,०००');
    await pressControl('Save');
    await findControl('Edit name and target');
    await pressControl('Back');

    await findControl('Ganeshotsav 2027 · 1 receipt, ₹501');
    expect(screen.getByText('25% of the ₹2,000 target')).toBeOnTheScreen();
  });

  test('a target above the limit has its error at the field', async () => {
    await pressControl('Edit name and target');
    await enterText('Target (optional)', '1000000001');
    await pressControl('Save');

    expect(await screen.findByText('The target can be at most ₹100 crore.')).toBeOnTheScreen();
  });

  test('a sheet hides the form from screen readers, and the hardware back button closes only the sheet', async () => {
    await pressControl('Start next event');
    await enterText('Event name', 'Navratri');
    await pressControl('Continue');
    await findControl('Start event');
    expect(screen.queryByLabelText('Event name')).toBeNull();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByLabelText('Start event')).toBeNull();
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Navratri');
  });

  test('the next event starts from zero, and the past one keeps its report', async () => {
    await pressControl('Start next event');
    await enterText('Event name', 'Navratri');
    await pressControl('Continue');
    await pressControl('Start event');

    await pressControl('Unnamed event, ₹501');
    await findControl('Earlier event · 1 receipt, ₹501');
    await pressControl('Back');
    await pressControl('Back');
    expect(await findControl('Navratri · 0 receipts, ₹0')).toBeOnTheScreen();
  });
});

describe('cash in hand', () => {
  beforeEach(() => addReceipt(backend, collector, {amountPaise: 100_050}));

  async function openCollectorCash() {
    await phone.launchAsUser(owner.uid);
    await pressControl('Cash in hand');
    await screen.findByText('Total not yet handed over');
    await pressControl(/^Rohan Jadhav,/);
  }

  test('a partial handover with a note reduces the balance', async () => {
    await openCollectorCash();
    await pressControl('Record handover');
    await enterText('Amount received', '400');
    await enterText('Note (optional)', 'At the mandap');
    await pressControl('Save');

    await screen.findByText('At the mandap');
    expect(await screen.findByText('₹600.50')).toBeOnTheScreen();
  });

  test('a full handover whose response was lost is recorded once', async () => {
    await openCollectorCash();
    await pressControl('Record handover');
    phone.interceptNextCall('recordHandover', async sendRequest => {
      await sendRequest();
      throw new TypeError('Network request failed');
    });
    await pressControl('Save');
    await screen.findByText('Check connection and try again.');

    await pressControl('Save');

    await screen.findByText('Handover of ₹1,000.50 recorded');
    expect(await readCollection(backend, owner.orgId, 'handovers')).toMatchObject([{amountPaise: 100_050}]);
  });

  test('more than the balance has its error at the field', async () => {
    await openCollectorCash();
    await pressControl('Record handover');
    await enterText('Amount received', '1,001');
    await pressControl('Save');

    expect(await screen.findByText('This is more than the cash in hand. Enter a smaller amount.')).toBeOnTheScreen();
  });

  test('a voided handover stays listed and its amount is in hand again', async () => {
    await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise: 40_000});
    await openCollectorCash();
    await pressControl('Void');
    await pressControl('Void handover');

    await screen.findByText('Voided');
    await pressControl('Back');
    expect(await findControl('Rohan Jadhav, ₹1,000.50')).toBeOnTheScreen();
  });

  test('a collector sees their own handovers and cannot change them', async () => {
    await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise: 40_000, note: 'At the mandap'});
    await phone.launchAsUser(collector.uid);

    await pressControl('Cash in hand, ₹600.50');

    await screen.findByText('At the mandap');
    expect(screen.queryByLabelText(/^(Void|Record handover)$/)).toBeNull();
  });
});
