import {createBackend} from '../../dev/backend';
import {activatePlan, addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {listSequence, setIssuedCount} from '../support/receiptFixtures';
import {readReceipts} from '../support/recount';

const backend = createBackend();

test('25 collectors who issue 4 receipts each at once get the numbers 1 to 100', async () => {
  const owner = await addOrganization(backend);
  await activatePlan(backend, owner.orgId);
  const donorId = await addDonor(backend, owner);
  const collectors = await Promise.all(listSequence(25).map(() => addMember(backend, owner.orgId)));

  await Promise.all(
    collectors.flatMap(collector => listSequence(4).map(() => addReceipt(backend, collector, {donorId}))),
  );

  expect((await readReceipts(backend, owner.orgId)).map(({seq}) => seq)).toEqual(listSequence(100));
});

test('ten simultaneous calls on three instances at 24 receipts issue exactly one', async () => {
  const instances = [backend, createBackend(), createBackend()];
  const owner = await addOrganization(backend);
  const donorId = await addDonor(backend, owner);
  await setIssuedCount(backend, owner.orgId, 24);

  const results = await Promise.allSettled(
    listSequence(10).map(index => addReceipt(instances[index % 3], owner, {donorId})),
  );

  expect(results.flatMap(({reason}) => reason?.details.reason ?? [])).toEqual(Array(9).fill('FREE_LIMIT_REACHED'));
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{number: 'NMM-25'}]);
});
