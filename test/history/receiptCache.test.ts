import {createBackend} from '../../dev/backend';
import {addBulkOrganization} from '../../dev/bulk/addBulkOrganization';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {createMemoryStorage} from '../../dev/standIns/memoryStorage';
import * as receiptChanges from '../../src/services/api/receiptChanges';
import {createReceiptCache} from '../../src/services/history/receiptCache';
import {readStoredReceipts, readSyncedSeq} from '../../src/services/history/storedReceipts';
import {buildLongestReceipt} from '../support/buildLongestReceipt';
import {buildReceipt} from '../support/buildReceipt';
import {cancelReceipt} from '../support/receiptFixtures';
import {waitUntil} from '../support/waitUntil';

const backend = createBackend();
const crashReporter = {reportError: jest.fn()};
let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function createOfflineCache() {
  return createReceiptCache({crashReporter}, {storage});
}

/** Runs a new cache, as one launch of the app does, until `isDone` resolves to true. */
async function syncUntil({orgId, uid}, isDone) {
  const firebase = await connectAsUser(uid);
  const stopSync = createReceiptCache({firebase, crashReporter}, {orgId, storage}).startSync({});
  await waitUntil(isDone);
  stopSync();
  await disconnectClients(firebase);
}

function syncToSeq(owner, seq) {
  return syncUntil(owner, async () => (await readSyncedSeq(storage)) === seq);
}

async function readStoredSeqs() {
  return (await readStoredReceipts(storage)).map(({seq}) => seq);
}

test('the phone keeps the most recent 200 receipts', async () => {
  const {owner} = await addBulkOrganization(backend, {receiptCount: 205, donorCount: 1, dayCount: 1});
  await syncToSeq(owner, 205);
  await addReceipt(backend, owner);

  await syncToSeq(owner, 206);

  const seqs = await readStoredSeqs();
  expect([seqs.length, seqs[0], seqs.at(-1)]).toEqual([200, 206, 7]);
});

test('a later launch asks only for new and cancelled receipts', async () => {
  const owner = await addOrganization(backend);
  await addReceipt(backend, owner);
  await syncToSeq(owner, 1);
  await addReceipt(backend, owner);
  const watchSpy = jest.spyOn(receiptChanges, 'watchRecentReceipts');

  await syncToSeq(owner, 2);

  expect(watchSpy.mock.calls.map(([, , criteria, minSeq]) => ({...criteria, minSeq}))).toEqual([
    {minSeq: 2},
    {status: 'cancelled', minSeq: 1},
  ]);
});

test('a cancellation made while the app was closed reaches the stored receipt', async () => {
  const owner = await addOrganization(backend);
  const receipt = await addReceipt(backend, owner);
  await syncToSeq(owner, 1);
  await cancelReceipt(backend, owner, receipt);

  await syncUntil(owner, async () => (await readStoredReceipts(storage))[0].status === 'cancelled');

  expect(await readStoredReceipts(storage)).toMatchObject([{cancelReason: 'Wrong amount'}]);
});

test('a recorded receipt does not make the sync skip earlier ones', async () => {
  const owner = await addOrganization(backend);
  await addReceipt(backend, owner);
  await createOfflineCache().recordReceipt(await addReceipt(backend, owner));

  await syncToSeq(owner, 2);

  expect(await readStoredSeqs()).toEqual([2, 1]);
});

test('an unreadable stored receipt is downloaded again', async () => {
  const owner = await addOrganization(backend);
  const {id} = await addReceipt(backend, owner);
  await syncToSeq(owner, 1);
  await storage.setItem(`recentReceipts/${id}`, '{');
  expect(await readStoredSeqs()).toEqual([]);

  await syncToSeq(owner, 1);

  expect(await readStoredSeqs()).toEqual([1]);
});

test('200 receipts of the greatest length fit in a storage that limits the size of a value', async () => {
  const cache = createOfflineCache();

  await Promise.all(
    Array.from({length: 200}, (_, seq) => cache.recordReceipt(buildLongestReceipt('श्री', {id: `receipt${seq}`, seq}))),
  );

  expect(await readStoredReceipts(storage)).toHaveLength(200);
});

test('a receipt that could not be stored is still listed, and is stored with the next one', async () => {
  const cache = createOfflineCache();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));

  await cache.recordReceipt(buildReceipt({id: 'first', seq: 1}));
  expect(cache.store.getState()).toMatchObject([{seq: 1}]);

  await cache.recordReceipt(buildReceipt({id: 'second', seq: 2}));
  expect(await readStoredSeqs()).toEqual([2, 1]);
});
