import {createBackend} from '../../dev/backend';
import {activatePlan, addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {addHandover, readCashInHandPaise} from '../../dev/ownerFixtures';
import {cancelReceipt} from '../support/receiptFixtures';

const backend = createBackend();
let owner;
let donorId;
let collector;
let receipt;

beforeAll(async () => {
  owner = await addOrganization(backend);
  donorId = await addDonor(backend, owner);
  await activatePlan(backend, owner.orgId);
});

beforeEach(async () => {
  collector = await addMember(backend, owner.orgId);
  receipt = await addReceipt(backend, collector, {donorId, amountPaise: 100_000});
});

function recordHandover(fields) {
  return addHandover(backend, owner, {collectorUid: collector.uid, ...fields});
}

function voidHandover(handoverId) {
  return backend.callFunction(owner.uid, 'voidHandover', {orgId: owner.orgId, handoverId});
}

test('a partial handover leaves the rest in hand', async () => {
  await recordHandover({amountPaise: 40_000});

  expect(await readCashInHandPaise(backend, collector)).toBe(60_000);
});

test('a balance above the limit of one receipt can be handed over in full', async () => {
  await addReceipt(backend, collector, {donorId, amountPaise: 100_000_000});

  await recordHandover({amountPaise: 100_100_000});

  expect(await readCashInHandPaise(backend, collector)).toBe(0);
});

test('a paisa more than the cash in hand is refused, whatever was collected by UPI', async () => {
  await addReceipt(backend, collector, {donorId, mode: 'upi', isPaymentVerified: true});

  await expect(recordHandover({amountPaise: 100_001})).rejects.toMatchObject({
    details: {reason: 'HANDOVER_EXCEEDS_BALANCE'},
  });
});

test('a replay of a full handover succeeds and counts once', async () => {
  const handoverId = await recordHandover({amountPaise: 100_000});

  await recordHandover({handoverId, amountPaise: 100_000});

  expect(await readCashInHandPaise(backend, collector)).toBe(0);
});

test.each([{amountPaise: 50_000}, {note: 'Edited'}])('a handover cannot be edited to %j', async fields => {
  const handoverId = await recordHandover({amountPaise: 40_000});

  await expect(recordHandover({handoverId, amountPaise: 40_000, ...fields})).rejects.toMatchObject({
    details: {reason: 'HANDOVER_CONFLICT', amount: '₹400'},
  });
});

test('voiding twice returns the amount once', async () => {
  const handoverId = await recordHandover({amountPaise: 40_000});

  await voidHandover(handoverId);
  await voidHandover(handoverId);

  expect(await readCashInHandPaise(backend, collector)).toBe(100_000);
});

test('a late replay does not restore a voided handover', async () => {
  const handoverId = await recordHandover({amountPaise: 40_000});
  await voidHandover(handoverId);

  await recordHandover({handoverId, amountPaise: 40_000});

  expect(await readCashInHandPaise(backend, collector)).toBe(100_000);
});

test('voiding an unknown handover is refused', async () => {
  await expect(voidHandover('unknown')).rejects.toMatchObject({details: {reason: 'HANDOVER_NOT_FOUND'}});
});

test('cancelling a receipt whose cash was handed over makes the balance negative', async () => {
  await recordHandover({amountPaise: 40_000});

  await cancelReceipt(backend, owner, receipt);

  expect(await readCashInHandPaise(backend, collector)).toBe(-40_000);
});

test('a removed member can still hand over cash', async () => {
  await backend.callFunction(owner.uid, 'removeMember', collector);

  await recordHandover({amountPaise: 100_000});

  expect(await readCashInHandPaise(backend, collector)).toBe(0);
});
