import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem} from '../../dev/fixtures';
import {getDocumentPath} from '../../domain/paths';
import {enterText, pressControl} from '../support/interactions';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();

async function readDocument(orgId, collection, id) {
  return (await backend.firestore.doc(getDocumentPath(orgId, collection, id)).get()).data();
}

test('acceptance 2: typing 98765 lists the donor with mobile 9876543210', async () => {
  const owner = await addOrganization(backend);
  await addDonor(backend, owner, {name: 'Anjali Deshpande', mobile: '9876543210'});
  await addDonor(backend, owner, {name: 'Vikram Pawar', mobile: '9123498765'});
  await createTestPhone().launchAsUser(owner.uid);
  await pressControl('Donors');
  await screen.findByText('Vikram Pawar');

  await enterText('Search by mobile or name', '98765');

  await waitFor(() => expect(screen.queryByText('Vikram Pawar')).not.toBeOnTheScreen());
  expect(screen.getByText('Anjali Deshpande')).toBeOnTheScreen();
});

test('acceptance 10: collecting a pending item closes it, links it to the receipt and lowers the total', async () => {
  const owner = await addOrganization(backend);
  const member = await addMember(backend, owner.orgId);
  const donorId = await addDonor(backend, owner);
  await addPendingItem(backend, owner, {donorId, amountPaise: 20_000, dueDate: '2020-01-01'});
  await addPendingItem(backend, owner, {donorId, amountPaise: 30_000, dueDate: '2020-01-01'});
  const pendingItemId = await addPendingItem(backend, owner, {donorId, amountPaise: 100_000});
  await createTestPhone().launchAsUser(member.uid);
  await pressControl('Pending');
  await screen.findByText('₹1,500');

  // The item without a due date is the last card, which pressControl picks.
  await pressControl('Collect');
  await pressControl('Confirm');
  await pressControl('Issue');
  await screen.findByLabelText('Share to WhatsApp');
  await pressControl(/^(Back|Close)$/);

  expect(await screen.findByText('₹500')).toBeOnTheScreen();
  const {status, receiptId} = await readDocument(owner.orgId, 'pendingItems', pendingItemId);
  expect(status).toBe('collected');
  expect(await readDocument(owner.orgId, 'receipts', receiptId)).toMatchObject({amountPaise: 100_000, pendingItemId});
});
