import {Timestamp} from 'firebase-admin/firestore';
import {createBackend} from '../../dev/backend';
import {addDonor, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {getDocumentPath} from '../../domain/paths';
import {waitUntil} from '../support/waitUntil';
import {createSyncPhone} from './syncPhone';

const backend = createBackend();
let owner;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  phone = await createSyncPhone(backend, owner);
});

async function addDonorUpdatedAt(updatedAt, fields = {}) {
  const donorId = await addDonor(backend, owner, fields);
  await backend.firestore.doc(getDocumentPath(owner.orgId, 'donors', donorId)).update({updatedAt});
}

test('a pull with no changes downloads no donor, although updatedAt has microseconds', async () => {
  const updatedAt = new Timestamp(1_800_000_000, 123_456_000);
  await addDonorUpdatedAt(updatedAt);
  await addDonorUpdatedAt(updatedAt);
  await phone.sync.pullChanges();
  await phone.restartApp();
  const fetchDonorPage = jest.spyOn(phone.api, 'fetchDonorPage');

  await phone.sync.pullChanges();

  expect(await fetchDonorPage.mock.results[0].value).toEqual([]);
});

test('recheckDonors finds a write that committed behind the cursor', async () => {
  await addDonorUpdatedAt(new Timestamp(1_800_000_000, 0), {name: 'Anjali'});
  await phone.sync.pullChanges();
  await addDonorUpdatedAt(new Timestamp(1_799_999_999, 0), {name: 'Vikram'});
  await phone.restartApp();

  await phone.sync.recheckDonors();

  expect(phone.getDonorNames()).toEqual(['Anjali', 'Vikram']);
});

test('a pull applies a new total and a deletion', async () => {
  const donorId = await addDonor(backend, owner);
  const deletedId = await addDonor(backend, owner);
  await phone.sync.pullChanges();
  await addReceipt(backend, owner, {donorId});
  await backend.callFunction(owner.uid, 'deleteDonor', {orgId: owner.orgId, donorId: deletedId});

  await phone.sync.pullChanges();

  expect(phone.getState().donors).toMatchObject([{id: donorId, totalAmount: 50_100}]);
});

test('watchServer applies an added, an edited and a dropped pending item', async () => {
  const donorId = await addDonor(backend, owner);
  const saveItem = (pendingItemId, amountPaise) =>
    addPendingItem(backend, owner, {pendingItemId, donorId, amountPaise});
  await saveItem('b', 200);
  await saveItem('c', 300);
  const stopWatching = phone.sync.watchServer(jest.fn());
  await waitUntil(() => phone.getState().hasDownloadedPendingItems);

  await saveItem('c', 400);
  await backend.callFunction(owner.uid, 'dropPendingItem', {orgId: owner.orgId, pendingItemId: 'b'});
  await saveItem('a', 100);
  await waitUntil(() => phone.getState().pendingItems.some(({id}) => id === 'a'));
  stopWatching();

  expect(phone.getState().pendingItems).toMatchObject([
    {id: 'a', amountPaise: 100},
    {id: 'c', amountPaise: 400},
  ]);
});
