import {Timestamp} from 'firebase-admin/firestore';
import {createBackend} from '../../dev/backend';
import {addDonor, addOrganization, addReceipt} from '../../dev/fixtures';
import {NEW_DONOR_DEFAULTS} from '../../domain/donor';
import {getDocumentPath} from '../../domain/paths';
import {ConnectionError} from '../../src/services/api/apiError';
import {DONOR_PAGE_SIZE} from '../../src/services/api/donors';
import {createSyncPhone} from './syncPhone';

const backend = createBackend();
let owner;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  phone = await createSyncPhone(backend, owner);
});

/** Replaces the server's donors with `donorCount` generated ones, which the emulator would take minutes to store. */
function serveDonors(donorCount, fields = {}) {
  const rows = Array.from({length: donorCount}, (_, index) => ({
    donor: {
      ...NEW_DONOR_DEFAULTS,
      id: `donor${index}`,
      orgId: owner.orgId,
      name: `Donor ${index}`,
      mobile: String(9_000_000_000 + index),
      address: null,
      notes: null,
      createdBy: owner.uid,
      createdAt: 0,
      updatedAt: index * 1000,
      ...fields,
    },
    cursor: {seconds: index, nanoseconds: 0, donorId: `donor${index}`},
  }));
  phone.api.fetchOpenItems = async () => [];
  phone.api.fetchDonorPage = jest.fn(async cursor => {
    const startIndex = cursor ? cursor.seconds + 1 : 0;
    return rows.slice(startIndex, startIndex + DONOR_PAGE_SIZE);
  });
}

async function addDonorUpdatedAt(updatedAt, fields = {}) {
  const donorId = await addDonor(backend, owner, fields);
  await backend.firestore.doc(getDocumentPath(owner.orgId, 'donors', donorId)).update({updatedAt});
}

test('20,000 donors of the greatest length and the outbox load from a store that rejects values over 1 MB', async () => {
  serveDonors(20_000, {name: 'क'.repeat(80), address: 'ख'.repeat(200), notes: 'ग'.repeat(200)});
  await phone.sync.pull();
  await phone.sync.saveDonor({name: 'Unsent', mobile: null});

  await phone.restartApp();

  expect(phone.getState().donors.length).toBe(20_001);
  expect(phone.getState().unsentChanges).toMatchObject([{donorName: 'Unsent'}]);
});

test('saving a donor rewrites one shard', async () => {
  serveDonors(1000);
  await phone.sync.pull();
  phone.storage.setItem.mockClear();

  await phone.sync.saveDonor({donorId: 'donor300', name: 'Renamed', mobile: null});
  await phone.pushAndPull();

  const writtenKeys = phone.storage.setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys.filter(key => key.startsWith('sync/donors/'))).toEqual(['sync/donors/1']);
});

test('an interrupted first download is incomplete, and resumes at its cursor after a restart', async () => {
  serveDonors(300);
  const {fetchDonorPage} = phone.api;
  fetchDonorPage
    .mockImplementationOnce(fetchDonorPage.getMockImplementation())
    .mockRejectedValueOnce(new ConnectionError('The request was dropped'));
  await expect(phone.sync.pull()).rejects.toThrow(ConnectionError);
  await phone.restartApp();
  expect(phone.getState().hasDownloadedDonors).toBe(false);
  fetchDonorPage.mockClear();

  await phone.sync.pull();

  expect(fetchDonorPage).toHaveBeenCalledTimes(1);
  expect(phone.getState().donors).toHaveLength(300);
  expect(phone.getState().hasDownloadedDonors).toBe(true);
});

test('the cursor does not pass donors whose shard could not be written', async () => {
  serveDonors(10);
  const {setItem} = phone.storage;
  phone.storage.setItem = (key, value) =>
    key.startsWith('sync/donors/') ? Promise.reject(new Error('The storage is full')) : setItem(key, value);
  await expect(phone.sync.pull()).rejects.toThrow('The storage is full');
  await phone.restartApp();
  phone.storage.setItem = setItem;

  await phone.sync.pull();

  expect(phone.getState().donors).toHaveLength(10);
});

test('the donors of an unreadable shard are downloaded again', async () => {
  serveDonors(300);
  await phone.sync.pull();
  await phone.storage.setItem('sync/donors/0', '{"vers');
  await phone.restartApp();

  await phone.sync.pull();

  expect(phone.getState().donors).toHaveLength(300);
});

test('a pull with no changes downloads no donor, although updatedAt has microseconds', async () => {
  const updatedAt = new Timestamp(1_800_000_000, 123_456_000);
  await addDonorUpdatedAt(updatedAt);
  await addDonorUpdatedAt(updatedAt);
  await phone.sync.pull();
  await phone.restartApp();
  const fetchDonorPage = jest.spyOn(phone.api, 'fetchDonorPage');

  await phone.sync.pull();

  expect(await fetchDonorPage.mock.results[0].value).toEqual([]);
});

test('recheckDonors finds a write that committed behind the cursor', async () => {
  await addDonorUpdatedAt(new Timestamp(1_800_000_000, 0), {name: 'Anjali'});
  await phone.sync.pull();
  await addDonorUpdatedAt(new Timestamp(1_799_999_999, 0), {name: 'Vikram'});
  await phone.restartApp();

  await phone.sync.recheckDonors();

  expect(phone.getDonorNames()).toEqual(['Anjali', 'Vikram']);
});

test('recheckDonors stops reading once it has run 30 seconds after the last change', async () => {
  serveDonors(100);
  await phone.sync.pull();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await phone.sync.recheckDonors();
  clock.mockRestore();
  phone.api.fetchDonorPage.mockClear();

  await phone.sync.recheckDonors();

  expect(phone.api.fetchDonorPage).not.toHaveBeenCalled();
});

test('a pull applies a new total and a deletion', async () => {
  const donorId = await addDonor(backend, owner);
  const deletedId = await addDonor(backend, owner);
  await phone.sync.pull();
  await addReceipt(backend, owner, {donorId});
  await backend.call(owner.uid, 'deleteDonor', {orgId: owner.orgId, donorId: deletedId});

  await phone.sync.pull();

  expect(phone.getState().donors).toMatchObject([{id: donorId, totalAmount: 50_100}]);
});

test('donors stay in name order, in any letter case, as they are added and renamed', async () => {
  await addDonor(backend, owner, {name: 'Meera'});
  await addDonor(backend, owner, {name: 'bhavna'});
  const donorId = await addDonor(backend, owner, {name: 'Anjali'});
  await phone.sync.pull();

  await phone.sync.saveDonor({name: 'Farhan', mobile: null});
  await phone.sync.saveDonor({donorId, name: 'Vikram', mobile: null});

  expect(phone.getDonorNames()).toEqual(['bhavna', 'Farhan', 'Meera', 'Vikram']);
});

test('saving a donor keeps the identity of the others', async () => {
  serveDonors(1);
  await phone.sync.pull();
  const [donor] = phone.getState().donors;

  await phone.sync.saveDonor({name: 'Vikram', mobile: null});

  expect(phone.getState().donors[0]).toBe(donor);
});

test('a pending item and an empty pull keep the identity of the donor list', async () => {
  serveDonors(1);
  await phone.sync.pull();
  const {donors} = phone.getState();

  await phone.sync.savePendingItem({pendingItemId: 'item', donorId: 'donor0', amountPaise: 100, purpose: 'Vargani'});
  await phone.sync.pull();

  expect(phone.getState().donors).toBe(donors);
});
