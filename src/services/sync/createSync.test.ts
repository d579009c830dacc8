import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {NEW_DONOR_DEFAULTS} from '../../../domain/donor';
import {ConnectionError} from '../api/apiError';
import {DONOR_PAGE_SIZE} from '../api/donors';
import {createSync} from './createSync';

const AUTHOR = {orgId: 'org', uid: 'rohan', name: 'Rohan'};
let api;
let storage;
let sync;

function restartApp() {
  sync = createSync(storage, api, AUTHOR);
  return sync.loadFromStorage();
}

beforeEach(() => {
  api = {fetchOpenItems: async () => []};
  storage = createMemoryStorage();
  return restartApp();
});

function getState() {
  return sync.store.getState();
}

function buildDonor(index, fields) {
  const details = {name: `Donor ${index}`, mobile: String(9_000_000_000 + index), address: null, notes: null};
  const origin = {orgId: 'org', createdBy: 'rohan', createdAt: 0, updatedAt: index * 1000};
  return {...NEW_DONOR_DEFAULTS, ...details, ...origin, id: `donor${index}`, ...fields};
}

function serveDonors(donorCount, fields = {}) {
  const rows = Array.from({length: donorCount}, (_, index) => ({
    donor: buildDonor(index, fields),
    cursor: {seconds: index, nanoseconds: 0, donorId: `donor${index}`},
  }));
  api.fetchDonorPage = jest.fn(async cursor => {
    const startIndex = cursor ? cursor.seconds + 1 : 0;
    return rows.slice(startIndex, startIndex + DONOR_PAGE_SIZE);
  });
}

function downloadDonors(donorCount, fields) {
  serveDonors(donorCount, fields);
  return sync.pullChanges();
}

describe('the stored cache', () => {
  test('20,000 donors of the greatest length and the outbox load from a store that rejects values over 1 MB', async () => {
    await downloadDonors(20_000, {name: 'क'.repeat(80), address: 'ख'.repeat(200), notes: 'ग'.repeat(200)});
    await sync.saveDonor({name: 'Unsent', mobile: null});

    await restartApp();

    expect(getState().donors.length).toBe(20_001);
    expect(getState().unsentChanges).toMatchObject([{donorName: 'Unsent'}]);
  });

  test('saving a donor rewrites one shard', async () => {
    await downloadDonors(1000);
    api.callFunction = async () => ({donor: buildDonor(300, {name: 'Renamed'})});
    const setItem = jest.spyOn(storage, 'setItem');

    await sync.saveDonor({donorId: 'donor300', name: 'Renamed', mobile: null});
    await sync.pushChanges();

    const writtenKeys = setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys.filter(key => key.startsWith('sync/donors/'))).toEqual(['sync/donors/1']);
  });

  test('an interrupted first download is incomplete, and resumes at its cursor after a restart', async () => {
    serveDonors(300);
    const {fetchDonorPage} = api;
    fetchDonorPage
      .mockImplementationOnce(fetchDonorPage.getMockImplementation())
      .mockRejectedValueOnce(new ConnectionError('The request was dropped'));
    await expect(sync.pullChanges()).rejects.toThrow(ConnectionError);
    await restartApp();
    expect(getState().hasDownloadedDonors).toBe(false);
    fetchDonorPage.mockClear();

    await sync.pullChanges();

    expect(fetchDonorPage).toHaveBeenCalledTimes(1);
    expect(getState().donors).toHaveLength(300);
    expect(getState().hasDownloadedDonors).toBe(true);
  });

  test('the cursor does not pass donors whose shard could not be written', async () => {
    const {setItem} = storage;
    storage.setItem = (key, value) =>
      key.startsWith('sync/donors/') ? Promise.reject(new Error('The storage is full')) : setItem(key, value);
    await expect(downloadDonors(10)).rejects.toThrow('The storage is full');
    await restartApp();
    storage.setItem = setItem;

    await sync.pullChanges();

    expect(getState().donors).toHaveLength(10);
  });

  test('the donors of an unreadable shard are downloaded again', async () => {
    await downloadDonors(300);
    await storage.setItem('sync/donors/0', '{"vers');
    await restartApp();

    await sync.pullChanges();

    expect(getState().donors).toHaveLength(300);
  });

  test('recheckDonors stops reading once it has run 30 seconds after the last change', async () => {
    await downloadDonors(100);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await sync.recheckDonors();
    clock.mockRestore();
    api.fetchDonorPage.mockClear();

    await sync.recheckDonors();

    expect(api.fetchDonorPage).not.toHaveBeenCalled();
  });
});

describe('the lists', () => {
  test('donors stay in name order, in any letter case, as they are added and renamed', async () => {
    await downloadDonors(2);

    await sync.saveDonor({name: 'bhavna', mobile: null});
    await sync.saveDonor({name: 'Farhan', mobile: null});
    await sync.saveDonor({donorId: 'donor0', name: 'Vikram', mobile: null});

    expect(getState().donors.map(({name}) => name)).toEqual(['bhavna', 'Donor 1', 'Farhan', 'Vikram']);
  });

  test('pending items are in due date order, undated last, and then newest first', async () => {
    api.fetchOpenItems = async () => [
      {id: 'undated', dueDate: null, createdAt: 3},
      {id: 'later', dueDate: '2027-09-02', createdAt: 2},
      {id: 'first', dueDate: '2027-09-01', createdAt: 999},
      {id: 'second', dueDate: '2027-09-01', createdAt: 1_800_000_000_000},
    ];

    await downloadDonors(0);

    expect(getState().pendingItems.map(({id}) => id)).toEqual(['second', 'first', 'later', 'undated']);
  });

  test('saving a donor changes only that donor and keeps the identity of the others', async () => {
    await downloadDonors(1);
    const [donor] = getState().donors;

    await sync.saveDonor({name: 'Vikram', mobile: null});

    expect(getState().changedDonors).toMatchObject([{name: 'Vikram'}]);
    expect(getState().donors[0]).toBe(donor);
  });

  test('a pending item and an empty pull keep the identity of the donor list', async () => {
    await downloadDonors(1);
    const {donors} = getState();

    await sync.savePendingItem({pendingItemId: 'item', donorId: 'donor0', amountPaise: 100, purpose: 'Vargani'});
    await sync.pullChanges();

    expect(getState().donors).toBe(donors);
  });

  test('a queued edit of a donor in a later shard keeps the stored total after a restart', async () => {
    await downloadDonors(300, {totalAmount: 50_100});
    await sync.saveDonor({donorId: 'donor299', name: 'Renamed', mobile: null});

    await restartApp();

    expect(sync.findDonor('donor299')).toMatchObject({name: 'Renamed', totalAmount: 50_100, syncStatus: 'queued'});
  });

  test('discarding a queued deletion lists the donor again', async () => {
    await downloadDonors(1);
    await sync.deleteDonor('donor0');
    expect(getState().donors).toEqual([]);

    await sync.discardEntry(getState().unsentChanges[0].id);

    expect(getState().donors).toMatchObject([{id: 'donor0'}]);
  });
});

describe('findDonorByMobile', () => {
  test('follows a corrected number', async () => {
    await downloadDonors(1);

    await sync.saveDonor({donorId: 'donor0', name: 'Donor 0', mobile: '9123456789'});

    expect(['9000000000', '9123456789'].map(sync.findDonorByMobile)).toMatchObject([undefined, {id: 'donor0'}]);
  });

  test('finds a downloaded donor after a queued one with the same number is discarded', async () => {
    await sync.saveDonor({name: 'Queued', mobile: '9000000000'});
    await downloadDonors(1);

    await sync.discardEntry(getState().unsentChanges[0].id);

    expect(sync.findDonorByMobile('9000000000').id).toBe('donor0');
  });
});
