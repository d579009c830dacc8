import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../dev/fixtures';
import {cancelReceipt, correctReceipt, readOpenAmounts} from '../support/receiptFixtures';
import {readCollection, readReceipts} from '../support/recount';

const backend = createBackend();
let owner;
let item;

beforeEach(async () => {
  owner = await addOrganization(backend);
  const donorId = await addDonor(backend, owner);
  const pendingItemId = await addPendingItem(backend, owner, {donorId, amountPaise: 100_000, dueDate: '2027-09-15'});
  item = {donorId, pendingItemId};
});

test.each([
  [{amountPaise: 100_000, shouldKeepRemainder: true}, [], [100_000]],
  [{amountPaise: 40_000, shouldKeepRemainder: true}, [60_000], [40_000, 60_000]],
  [{amountPaise: 40_000}, [], [40_000]],
  [{amountPaise: 150_000, shouldKeepRemainder: true}, [], [100_000]],
])('collecting %j of ₹1,000 leaves %j open, and %j after cancellation', async (fields, afterIssue, afterCancel) => {
  const receipt = await addReceipt(backend, owner, {...item, ...fields});
  expect(await readOpenAmounts(backend, owner.orgId)).toEqual(afterIssue);

  await cancelReceipt(backend, owner, receipt);
  expect(await readOpenAmounts(backend, owner.orgId)).toEqual(afterCancel);
});

test('the remainder keeps the creator and due date when another member collects', async () => {
  const member = await addMember(backend, owner.orgId);

  await addReceipt(backend, member, {...item, amountPaise: 40_000, shouldKeepRemainder: true});

  const items = await readCollection(backend, owner.orgId, 'pendingItems');
  expect(items.find(({status}) => status === 'open')).toMatchObject({collectorUid: owner.uid, dueDate: '2027-09-15'});
});

test('a retry opens no second remainder', async () => {
  const fields = {...item, receiptId: 'receipt', amountPaise: 40_000, shouldKeepRemainder: true};
  await addReceipt(backend, owner, fields);
  await addReceipt(backend, owner, fields);

  expect(await readOpenAmounts(backend, owner.orgId)).toEqual([60_000]);
});

test('two collectors on separate instances produce one receipt, and the other gets the reason', async () => {
  const member = await addMember(backend, owner.orgId);

  const results = await Promise.allSettled([
    addReceipt(backend, owner, item),
    addReceipt(createBackend(), member, item),
  ]);

  expect(results.flatMap(({reason}) => reason?.details ?? [])).toEqual([{reason: 'PENDING_ITEM_ALREADY_COLLECTED'}]);
  expect(await readReceipts(backend, owner.orgId)).toHaveLength(1);
});

test("another donor's receipt cannot collect the item", async () => {
  await expect(addReceipt(backend, owner, {pendingItemId: item.pendingItemId})).rejects.toMatchObject({
    details: {reason: 'PENDING_ITEM_UNAVAILABLE'},
  });
});

test('a replacement inherits the item', async () => {
  const replacement = await correctReceipt(backend, owner, await addReceipt(backend, owner, item));

  expect(replacement.pendingItemId).toBe(item.pendingItemId);
  expect(await readCollection(backend, owner.orgId, 'pendingItems')).toMatchObject([
    {status: 'collected', receiptId: replacement.id},
  ]);
});

test.each([
  [30_000, [30_000, 70_000]],
  [70_000, [30_000, 70_000]],
  [150_000, [100_000]],
])('correcting ₹400 of ₹1,000 to %d paise and cancelling that reopens ₹1,000 in all', async (amountPaise, expected) => {
  const original = await addReceipt(backend, owner, {...item, amountPaise: 40_000, shouldKeepRemainder: true});
  const replacement = await correctReceipt(backend, owner, original, {amountPaise, shouldKeepRemainder: true});

  await cancelReceipt(backend, owner, replacement);

  expect(await readOpenAmounts(backend, owner.orgId)).toEqual(expected);
});

test.each([
  [[70_000], [30_000]],
  [[100_000], []],
  [[30_000, 100_000], []],
])('correcting ₹400 of ₹1,000 to %j paise in turn leaves %j open', async (amountsPaise, expected) => {
  let receipt = await addReceipt(backend, owner, {...item, amountPaise: 40_000, shouldKeepRemainder: true});

  for (const amountPaise of amountsPaise) {
    receipt = await correctReceipt(backend, owner, receipt, {amountPaise, shouldKeepRemainder: true});
  }

  expect(await readOpenAmounts(backend, owner.orgId)).toEqual(expected);
});
