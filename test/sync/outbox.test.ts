import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {parseMobileNumber} from '../../domain/mobileNumber';
import {ConnectionError} from '../../src/services/api/apiError';
import {createId} from '../../src/services/createId';
import {createSyncPhone} from './syncPhone';

const backend = createBackend();
const MOBILE = '9123456789';
let owner;
let member;
let phone;

beforeEach(async () => {
  owner = await addOrganization(backend);
  member = await addMember(backend, owner.orgId);
  phone = await createSyncPhone(backend, member);
});

function queueItem({sync}, donorId, pendingItemId = createId()) {
  return sync.savePendingItem({pendingItemId, donorId, amountPaise: 100_000, purpose: 'Vargani'});
}

describe('storage', () => {
  test('a queued donor survives a restart', async () => {
    await phone.sync.saveDonor({name: 'Anjali', mobile: MOBILE});

    await phone.restartApp();

    expect(phone.getState().donors).toMatchObject([{name: 'Anjali', syncStatus: 'queued'}]);
  });

  test('a save whose write fails is rejected and not shown', async () => {
    phone.faults.writes = [true];

    await expect(phone.sync.saveDonor({name: 'Anjali', mobile: MOBILE})).rejects.toThrow('The storage is full');

    expect(phone.getState()).toMatchObject({donors: [], unsentChanges: []});
  });

  test('a sent change is in the cache after a restart with no download', async () => {
    await queueItem(phone, await phone.sync.saveDonor({name: 'Anjali', mobile: MOBILE}));
    await phone.sync.pushChanges();

    await phone.restartApp();

    expect(phone.getState()).toMatchObject({
      donors: [{name: 'Anjali'}],
      pendingItems: [{amountPaise: 100_000}],
      unsentChanges: [],
    });
  });

  test('an unreadable entry is kept and reported while later entries are sent', async () => {
    await phone.storage.setItem('outbox/0000000001-a', '{"version":2}');
    await phone.restartApp();

    await phone.sync.saveDonor({name: 'Anjali', mobile: MOBILE});
    await phone.sync.pushChanges();

    expect(phone.getState().unsentChanges).toEqual([{id: '0000000001-a', change: null}]);
    expect(await phone.storage.getItem('outbox/0000000001-a')).toBe('{"version":2}');
  });

  test('a suspended sync sends nothing', async () => {
    await phone.sync.saveDonor({name: 'Anjali', mobile: MOBILE});
    jest.spyOn(phone.api, 'callFunction');

    phone.sync.setSuspended(true);

    await expect(phone.sync.pushChanges()).rejects.toThrow(ConnectionError);
    expect(phone.api.callFunction).not.toHaveBeenCalled();
  });
});

describe('duplicate mobile numbers', () => {
  test('one number added on two offline phones becomes one donor with both pending items', async () => {
    const otherPhone = await createSyncPhone(backend, owner);
    const donorId = await otherPhone.sync.saveDonor({name: 'Suresh', mobile: parseMobileNumber('+91 91234 56789')});
    await queueItem(otherPhone, donorId);
    await queueItem(phone, await phone.sync.saveDonor({name: 'S. Patil', mobile: parseMobileNumber('9123456789')}));

    await otherPhone.sync.pushChanges();
    await phone.pushAndPull();
    await otherPhone.sync.pullChanges();

    const expectedState = {
      donors: [{id: donorId, mobile: '9123456789'}],
      pendingItems: [{donorId}, {donorId}],
      unsentChanges: [],
    };
    expect(phone.getState()).toMatchObject(expectedState);
    expect(otherPhone.getState()).toMatchObject(expectedState);
  });

  test('a merged id resolves to the existing donor after a restart', async () => {
    const donorId = await addDonor(backend, owner, {mobile: MOBILE});
    const localId = await phone.sync.saveDonor({name: 'Suresh', mobile: MOBILE});
    await phone.sync.pushChanges();

    await phone.restartApp();

    expect(await phone.sync.sendDependencies({donorId: localId})).toEqual({donorId});
  });

  test('the address of a merged donor is kept for review', async () => {
    await addDonor(backend, owner, {name: 'Suresh Patil', mobile: MOBILE});
    await phone.sync.saveDonor({name: 'Suresh', mobile: MOBILE, address: '12 Laxmi Road'});

    await phone.sync.pushChanges();

    expect(phone.getState()).toMatchObject({
      donors: [{name: 'Suresh Patil'}],
      unsentChanges: [{rejectionReason: 'DONOR_MERGED', change: {address: '12 Laxmi Road'}}],
    });
  });

  test("a mistyped number that was corrected offline does not move an item to the number's donor", async () => {
    await addDonor(backend, owner, {name: 'Anjali', mobile: MOBILE});
    const donorId = await phone.sync.saveDonor({name: 'Suresh', mobile: MOBILE});
    await queueItem(phone, donorId);
    await phone.sync.saveDonor({donorId, name: 'Suresh', mobile: '9123456780'});

    await phone.pushAndPull();

    expect(phone.getDonorNames()).toEqual(['Anjali', 'Suresh']);
    expect(phone.getState()).toMatchObject({pendingItems: [{donorId}], unsentChanges: []});
  });
});

describe('rejected entries', () => {
  test("a rejected edit keeps its reason after a restart and does not block the donor's item", async () => {
    const donorId = await phone.sync.saveDonor({name: 'Suresh', mobile: '9123456780'});
    await phone.sync.pushChanges();
    await addDonor(backend, owner, {mobile: MOBILE});
    await phone.sync.saveDonor({donorId, name: 'Suresh', mobile: MOBILE});
    await queueItem(phone, donorId);

    await phone.sync.pushChanges();
    await phone.restartApp();

    expect(phone.getState()).toMatchObject({
      donors: [{mobile: '9123456780', syncStatus: 'rejected'}],
      unsentChanges: [{rejectionReason: 'MOBILE_IN_USE'}],
    });
  });

  test('a new donor waits for the rejected edit that was to release its number', async () => {
    const donorId = await phone.sync.saveDonor({name: 'Suresh', mobile: '9123456780'});
    await phone.sync.pushChanges();
    await addDonor(backend, owner, {mobile: MOBILE});
    await phone.sync.saveDonor({donorId, name: 'Suresh', mobile: MOBILE});
    await phone.sync.saveDonor({name: 'Meera', mobile: '9123456780'});
    await phone.sync.saveDonor({name: 'Unrelated', mobile: null});

    await phone.sync.pushChanges();

    expect(phone.getState().unsentChanges).toMatchObject([
      {donorName: 'Suresh', rejectionReason: 'MOBILE_IN_USE'},
      {donorName: 'Meera', rejectionReason: null},
    ]);
  });

  test('an edit of an item that was collected meanwhile is not counted as pending', async () => {
    const donorId = await addDonor(backend, member);
    const pendingItemId = await addPendingItem(backend, member, {donorId, amountPaise: 50_100});
    await phone.sync.pullChanges();
    await queueItem(phone, donorId, pendingItemId);
    await addReceipt(backend, owner, {donorId, pendingItemId});

    await phone.pushAndPull();

    expect(phone.getState()).toMatchObject({
      pendingItems: [],
      unsentChanges: [{rejectionReason: 'PENDING_ITEM_NOT_EDITABLE'}],
    });
  });
});

describe('sendDependencies', () => {
  test("sends only the receipt's donor and item", async () => {
    await phone.sync.saveDonor({name: 'Unrelated', mobile: null});
    const donorId = await phone.sync.saveDonor({name: 'Suresh', mobile: MOBILE});
    await queueItem(phone, donorId, 'item');

    await phone.sync.sendDependencies({donorId, pendingItemId: 'item'});

    expect(phone.getState().unsentChanges).toMatchObject([{donorName: 'Unrelated'}]);
  });

  test("first sends the edit that releases the donor's number", async () => {
    const previousId = await phone.sync.saveDonor({name: 'Suresh', mobile: MOBILE});
    await phone.sync.pushChanges();
    await phone.sync.saveDonor({donorId: previousId, name: 'Suresh', mobile: '9123456780'});
    const donorId = await phone.sync.saveDonor({name: 'Meera', mobile: MOBILE});

    expect(await phone.sync.sendDependencies({donorId})).toEqual({donorId});
  });
});
