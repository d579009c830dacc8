import {addDays, getIstDateKey} from '../../domain/istDate';
import {createId} from '../../src/services/createId';
import type {Backend} from '../backend';
import {addDonor, addPendingItem, addReceipt, type FixtureMember} from '../fixtures';
import {addHandover, readCashInHandPaise} from '../ownerFixtures';

export async function addDonorExamples(backend: Backend, collector: FixtureMember): Promise<void> {
  await addDonor(backend, collector, {
    name: 'Dinkar Sathe',
    mobile: '9000000101',
    notes: 'Moved to Nashik',
    archived: true,
  });
  const donorId = await addDonor(backend, collector, {name: 'शांताबाई माने', mobile: null, address: 'भाजी मंडई'});
  await addReceipt(backend, collector, {donorId, amountPaise: 5_100, purpose: 'Vargani'});
}

/** Adds a cancelled cheque, and a receipt that was corrected. */
export async function addCancellationExamples(
  backend: Backend,
  owner: FixtureMember,
  collector: FixtureMember,
): Promise<void> {
  const {orgId} = owner;
  const chequeReceipt = await addReceipt(backend, collector, {
    donorId: await addDonor(backend, collector, {name: 'Sai Electricals', mobile: '9000000102'}),
    amountPaise: 1_100_000,
    purpose: 'Lighting',
    mode: 'cheque',
    reference: '000123',
  });
  await backend.callFunction(owner.uid, 'cancelReceipt', {
    orgId,
    receiptId: chequeReceipt.id,
    reason: 'Cheque returned by the bank',
  });

  const donorId = await addDonor(backend, collector, {name: 'Anjali Deshpande', mobile: '9876543210'});
  const {id, purpose, mode} = await addReceipt(backend, collector, {donorId, amountPaise: 501_000, purpose: 'Vargani'});
  await backend.callFunction(owner.uid, 'correctReceipt', {
    orgId,
    receiptId: id,
    reason: 'Wrong amount',
    payload: {receiptId: createId(), donorId, amountPaise: 50_100, purpose, mode},
  });
}

/** Adds items that are overdue, due today and due later, and an undated one that was collected in part. */
export async function addPendingExamples(
  backend: Backend,
  collector: FixtureMember,
  otherCollector: FixtureMember,
): Promise<void> {
  const todayKey = getIstDateKey(Date.now());
  const examples = [
    {creator: collector, name: 'दत्तात्रय भिडे', amountPaise: 100_000, purpose: 'Vargani', dueInDays: -2},
    {creator: otherCollector, name: 'ओंकार हार्डवेअर', amountPaise: 500_000, purpose: 'Decoration', dueInDays: 0},
    {creator: collector, name: 'Farhan Khan', amountPaise: 210_000, purpose: 'Mahaprasad', dueInDays: 4},
    {creator: otherCollector, name: 'શ્રીજી જ્વેલર્સ', amountPaise: 1_100_000, purpose: 'Donation', dueInDays: 9},
  ];
  for (const [index, {creator, name, dueInDays, ...fields}] of examples.entries()) {
    const donorId = await addDonor(backend, creator, {name, mobile: `900000020${index}`});
    await addPendingItem(backend, creator, {...fields, donorId, dueDate: addDays(todayKey, dueInDays)});
  }

  const donorId = await addDonor(backend, collector, {name: 'श्रीकृष्ण स्वीट मार्ट', mobile: '9000000103'});
  const itemFields = {donorId, amountPaise: 1_500_000, purpose: 'Mahaprasad'};
  const pendingItemId = await addPendingItem(backend, collector, itemFields);
  await addReceipt(backend, collector, {...itemFields, amountPaise: 500_000, pendingItemId, shouldKeepRemainder: true});
}

/** Adds a handover that was voided, and the partial handover that replaced it. */
export async function addVoidedHandover(
  backend: Backend,
  owner: FixtureMember,
  {uid: collectorUid}: FixtureMember,
): Promise<void> {
  const handoverId = await addHandover(backend, owner, {collectorUid, amountPaise: 1_200_000});
  await backend.callFunction(owner.uid, 'voidHandover', {orgId: owner.orgId, handoverId});
  await addHandover(backend, owner, {collectorUid, amountPaise: 1_150_000, note: 'Counted again at the mandap'});
}

export async function handOverAllCash(backend: Backend, owner: FixtureMember, collector: FixtureMember): Promise<void> {
  const amountPaise = await readCashInHandPaise(backend, collector);
  await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise, note: 'Settled in full'});
}
