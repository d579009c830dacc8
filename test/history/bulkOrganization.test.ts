import {createBackend} from '../../dev/backend';
import {addBulkOrganization} from '../../dev/bulk/addBulkOrganization';
import {addReceipt} from '../../dev/fixtures';
import {readStoredTotals, recountTotals} from '../support/recount';

test('the totals of a bulk-written organization equal a recount, also after the function adds a receipt', async () => {
  const backend = createBackend();
  const {owner} = await addBulkOrganization(backend, {receiptCount: 60, donorCount: 7, dayCount: 3});

  const {number} = await addReceipt(backend, owner);

  expect(number).toBe('NMM-61');
  expect(await readStoredTotals(backend, owner.orgId)).toEqual(await recountTotals(backend, owner.orgId));
});
