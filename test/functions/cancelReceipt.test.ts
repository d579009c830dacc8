import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {addEvent} from '../../dev/ownerFixtures';
import {cancelReceipt, correctReceipt, setIssuedCount} from '../support/receiptFixtures';
import {readCollection, readReceipts} from '../support/recount';

const backend = createBackend();
let owner;

beforeEach(async () => {
  owner = await addOrganization(backend);
});

describe('cancelReceipt', () => {
  test('records who cancelled, when and why', async () => {
    const receipt = await addReceipt(backend, await addMember(backend, owner.orgId));
    const laterBackend = createBackend({clock: {now: () => new Date('2031-04-01T10:00:00Z')}});

    await cancelReceipt(laterBackend, owner, receipt, 'Cheque bounced');

    expect(await readReceipts(backend, owner.orgId)).toMatchObject([
      {
        status: 'cancelled',
        cancelReason: 'Cheque bounced',
        cancelledBy: owner.uid,
        cancelledByName: 'Sunil Kale',
        cancelledAt: Date.parse('2031-04-01T10:00:00Z'),
      },
    ]);
  });

  test('cancelling twice subtracts the receipt once from every total', async () => {
    const {donorId} = await addReceipt(backend, owner, {amountPaise: 50_100});
    const receipt = await addReceipt(backend, owner, {donorId, amountPaise: 100_100});

    await cancelReceipt(backend, owner, receipt);
    await cancelReceipt(backend, owner, receipt);

    const expectedSummary = {totalPaise: 50_100, receiptCount: 1, cancelledPaise: 100_100, cancelledCount: 1};
    expect(await readCollection(backend, owner.orgId, 'summaries')).toMatchObject(Array(4).fill(expectedSummary));
    expect(await readCollection(backend, owner.orgId, 'cashBalances')).toMatchObject([{collectedPaise: 50_100}]);
    expect(await readCollection(backend, owner.orgId, 'donors')).toMatchObject([
      {totalAmount: 50_100, lastReceipt: {amountPaise: 50_100}},
    ]);
  });

  test('a second cancellation keeps the first reason', async () => {
    const receipt = await addReceipt(backend, owner);
    await cancelReceipt(backend, owner, receipt, 'First');

    expect((await cancelReceipt(backend, owner, receipt, 'Second')).cancelReason).toBe('First');
  });

  test('refuses a blank reason', async () => {
    await expect(cancelReceipt(backend, owner, {id: 'receipt'}, '  ')).rejects.toMatchObject({
      details: {reason: 'INVALID_REQUEST'},
    });
  });

  test('refuses an unknown receipt', async () => {
    await expect(cancelReceipt(backend, owner, {id: 'unknown'})).rejects.toMatchObject({
      details: {reason: 'RECEIPT_NOT_FOUND'},
    });
  });
});

describe('correctReceipt', () => {
  test('cancels the original and links it with its replacement', async () => {
    await correctReceipt(backend, owner, await addReceipt(backend, owner), {amountPaise: 5_100});

    expect(await readReceipts(backend, owner.orgId)).toMatchObject([
      {number: 'NMM-1', status: 'cancelled', amountPaise: 50_100, replacedBy: {number: 'NMM-2'}},
      {number: 'NMM-2', status: 'issued', amountPaise: 5_100, replaces: {number: 'NMM-1'}},
    ]);
  });

  test('the replacement inherits the collector and the event', async () => {
    const member = await addMember(backend, owner.orgId);
    const original = await addReceipt(backend, member);
    await addEvent(backend, owner);

    expect(await correctReceipt(backend, owner, original)).toMatchObject({
      collectorUid: member.uid,
      collectorName: 'Rohan Jadhav',
      eventId: original.eventId,
      snapshot: {eventName: null},
    });
  });

  test('moves the amount to another donor', async () => {
    const original = await addReceipt(backend, owner, {donorId: await addDonor(backend, owner, {donorId: 'first'})});

    await correctReceipt(backend, owner, original, {donorId: await addDonor(backend, owner, {donorId: 'second'})});

    expect(await readCollection(backend, owner.orgId, 'donors')).toMatchObject([
      {id: 'first', totalAmount: 0, lastReceipt: null},
      {id: 'second', totalAmount: 50_100, lastReceipt: {amountPaise: 50_100}},
    ]);
  });

  test('keeps the UTR of the original without a confirmation', async () => {
    const original = await addReceipt(backend, owner, {
      mode: 'upi',
      reference: '612345678901',
      isPaymentVerified: true,
    });

    expect((await correctReceipt(backend, owner, original)).reference).toBe('612345678901');
  });

  test('leaves the original issued at the free limit', async () => {
    await setIssuedCount(backend, owner.orgId, 24);
    const original = await addReceipt(backend, owner);

    await expect(correctReceipt(backend, owner, original)).rejects.toMatchObject({
      details: {reason: 'FREE_LIMIT_REACHED'},
    });
    expect(await readReceipts(backend, owner.orgId)).toMatchObject([{status: 'issued'}]);
  });

  test('a retry returns the same replacement', async () => {
    const original = await addReceipt(backend, owner);
    await correctReceipt(backend, owner, original, {receiptId: 'replacement'});

    expect((await correctReceipt(backend, owner, original, {receiptId: 'replacement'})).number).toBe('NMM-2');
  });

  test('refuses a second replacement', async () => {
    const original = await addReceipt(backend, owner);
    await correctReceipt(backend, owner, original);

    await expect(correctReceipt(backend, owner, original)).rejects.toMatchObject({
      details: {reason: 'RECEIPT_ALREADY_CANCELLED', number: 'NMM-1'},
    });
  });
});
