import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {addEvent} from '../../dev/ownerFixtures';
import {getCollectionPath} from '../../domain/paths';
import {enterText, pressControl} from '../support/interactions';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;

beforeEach(async () => {
  owner = await addOrganization(backend);
});

/** Opens a tab and waits until it shows `loadedText`. */
async function openTab(tabName, loadedText, {uid} = owner) {
  const phone = createTestPhone();
  await phone.launchAsUser(uid);
  await pressControl(tabName);
  await screen.findAllByText(loadedText);
  return phone;
}

function waitForDocuments(collection, expectedDocuments) {
  return waitFor(async () => {
    const snapshot = await backend.firestore.collection(getCollectionPath(owner.orgId, collection)).get();
    expect(snapshot.docs.map(document => document.data())).toMatchObject(expectedDocuments);
  });
}

describe('Donors', () => {
  test('a donor added offline from a search is marked, survives a restart and is sent on reconnect', async () => {
    const phone = await openTab('Donors', 'No donors yet');
    await phone.setOnline(false);
    await enterText('Search by mobile or name', '+91 91234 56789');
    await screen.findByText('No donor found');
    await pressControl('Add donor');
    await enterText('Name', 'Suresh Patil');
    await pressControl('Save');
    await screen.findByText('Offline · 1 change saved on this phone');

    await phone.launchApp();
    await pressControl('Donors');
    await screen.findByText('Not sent yet');
    await phone.setOnline(true);

    await waitForDocuments('donors', [{name: 'Suresh Patil', mobile: '9123456789'}]);
  });

  test('a return from the background sends a donor although no connectivity event arrived', async () => {
    AppState.addEventListener.mockClear();
    const phone = await openTab('Donors', 'No donors yet');
    await phone.setOnline(false);
    await pressControl('Add donor');
    await enterText('Name', 'Suresh Patil');
    await enterText('Mobile number', '9123456789');
    await pressControl('Save');
    await screen.findByText('Offline · 1 change saved on this phone');

    jest.spyOn(phone.connectivity, 'isOnline').mockReturnValue(true);
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    await waitForDocuments('donors', [{name: 'Suresh Patil'}]);
  });

  test("Call and WhatsApp open the donor's number", async () => {
    await addDonor(backend, owner, {mobile: '9876543210'});
    const phone = await openTab('Donors', 'Anjali Deshpande');
    await pressControl('Anjali Deshpande');

    await pressControl('Call');
    await pressControl('WhatsApp');

    expect(phone.device.openUrl.mock.calls).toEqual([['tel:+919876543210'], ['https://wa.me/919876543210?text=']]);
  });

  test('an empty mobile needs the explicit choice, and a failed write keeps the form', async () => {
    const phone = await openTab('Donors', 'No donors yet');
    await pressControl('Add donor');
    await enterText('Name', 'Lata Naik');
    await pressControl('Save');
    await screen.findByText('Enter the mobile number, or choose “No mobile number”.');

    await pressControl('No mobile number');
    const setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('The storage is full'));
    await pressControl('Save');
    await screen.findByText(/could not be saved on the phone/);
    setItem.mockRestore();
    await pressControl('Save');

    await waitForDocuments('donors', [{name: 'Lata Naik', mobile: null}]);
  });

  test('a duplicate number opens the archived donor, who can be restored and then deleted', async () => {
    await addDonor(backend, owner, {mobile: '9876543210', archived: true});
    await openTab('Donors', 'Archived');
    await pressControl('Add donor');
    await enterText('Name', 'A. Deshpande');
    await enterText('Mobile number', '098765-43210');
    await pressControl('Save');

    await pressControl('Restore');
    await waitForDocuments('donors', [{name: 'Anjali Deshpande', archived: false}]);
    await pressControl('More options');
    await pressControl('Delete');
    await screen.findByText('Delete Anjali Deshpande?');
    await pressControl('Delete');

    await screen.findByText('No donors yet');
    await waitForDocuments('donors', [{isDeleted: true}]);
  });

  test('deleting a donor with a receipt is refused and offers to archive', async () => {
    await addReceipt(backend, owner);
    await openTab('Donors', 'Anjali Deshpande');
    await pressControl('Anjali Deshpande');
    await pressControl('More options');

    await pressControl('Delete');
    await screen.findByText('This donor cannot be deleted');
    await pressControl('Archive');

    await waitForDocuments('donors', [{archived: true, isDeleted: false}]);
  });

  test("a member sees only their own receipts of another member's donor, and cannot edit that donor", async () => {
    const member = await addMember(backend, owner.orgId);
    const {donorId} = await addReceipt(backend, owner);
    await addReceipt(backend, member, {donorId});
    await openTab('Donors', '₹1,002', member);
    expect(screen.queryByLabelText('Import donors')).not.toBeOnTheScreen();

    await pressControl('Anjali Deshpande');
    await screen.findByLabelText(/^NMM-2,/);
    expect(screen.queryByLabelText(/^NMM-1,/)).not.toBeOnTheScreen();
    await pressControl('More options');

    expect(await screen.findByText(/Only the owner or the collector who added this donor/)).toBeOnTheScreen();
  });

  test('"Not yet this event" lists a donor whose only receipt is from an earlier event', async () => {
    await addReceipt(backend, owner, {donorId: await addDonor(backend, owner, {name: 'Vikram Pawar'})});
    await addEvent(backend, owner);
    await addReceipt(backend, owner);
    await openTab('Donors', '2 donors');

    await pressControl('Not yet this event');

    expect(await screen.findByText('Vikram Pawar')).toBeOnTheScreen();
    expect(screen.queryByText('Anjali Deshpande')).not.toBeOnTheScreen();
  });
});

describe('a rejected correction of a number', () => {
  beforeEach(async () => {
    await addDonor(backend, owner, {mobile: '9876543210'});
    const phone = await openTab('Donors', 'Anjali Deshpande');
    await phone.setOnline(false);
    await addDonor(backend, owner, {name: 'Vikram Pawar', mobile: '9876543211'});
    await pressControl('Anjali Deshpande');
    await pressControl('More options');
    await pressControl('Edit');
    await enterText('Mobile number', '9876543211');
    await pressControl('Save');
    await screen.findByText('98765 43211');

    await phone.setOnline(true);
    await pressControl('Review');
    await screen.findByText('Another donor already has this mobile number.');
  });

  test('can be discarded, which leaves the stored number', async () => {
    await pressControl('Discard');
    await screen.findByText('Discard this change?');
    await pressControl('Discard');
    await screen.findByText('Everything is sent');
    await pressControl('Done');

    expect(await screen.findByText('98765 43210')).toBeOnTheScreen();
  });

  test('can be fixed', async () => {
    await pressControl('Fix');
    await enterText('Mobile number', '9876543212');
    await pressControl('Save');
    await screen.findByText('Everything is sent');
    await pressControl('Done');

    expect(await screen.findByText('98765 43212')).toBeOnTheScreen();
  });
});

describe('Pending', () => {
  test('an item is added together with its new donor, edited and deleted', async () => {
    await openTab('Pending', 'Nothing is pending');
    await pressControl('Add pending');
    await enterText('Donor', '9876543210');
    await enterText('Donor name', 'Anjali Deshpande');
    await enterText('Amount', '1,000');
    await pressControl('Save');

    await pressControl('Anjali Deshpande, ₹1,000');
    await pressControl('Edit');
    await enterText('Amount', '1500');
    await pressControl('Save');
    await pressControl('Anjali Deshpande, ₹1,500');
    await pressControl('Delete');
    await screen.findByText('Delete this pending amount?');
    await pressControl('Delete');

    await screen.findByText('Nothing is pending');
    await waitForDocuments('pendingItems', [{amountPaise: 150_000, status: 'dropped'}]);
  });

  test("another phone's item arrives live, and Mine and Overdue narrow the list", async () => {
    const member = await addMember(backend, owner.orgId);
    await addPendingItem(backend, member, {donorId: await addDonor(backend, member)});
    await openTab('Pending', 'Anjali Deshpande', member);
    const donorId = await addDonor(backend, owner, {name: 'Vikram Pawar'});
    await addPendingItem(backend, owner, {donorId, dueDate: '2020-01-01'});
    await screen.findByText('Vikram Pawar');

    await pressControl('Mine');
    await screen.findByText('My pending · 1 donor');
    expect(screen.queryByText('Vikram Pawar')).not.toBeOnTheScreen();
    await pressControl('Overdue');
    await screen.findByText('Total overdue · 1 donor');
    expect(screen.queryByText('Anjali Deshpande')).not.toBeOnTheScreen();
  });

  test("Remind opens the donor's WhatsApp chat with the amount and purpose", async () => {
    const donorId = await addDonor(backend, owner, {name: 'Shah & Sons', mobile: '9876543210'});
    await addPendingItem(backend, owner, {donorId, purpose: 'Vargani'});
    const phone = await openTab('Pending', 'Shah & Sons');

    await pressControl('Remind');

    const url = new URL(phone.device.openUrl.mock.calls[0][0]);
    expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
    expect(url.searchParams.get('text')).toContain(
      'Namaste Shah & Sons,\nThis is a gentle reminder of the ₹1,000 that you kindly promised towards Vargani.',
    );
  });
});
