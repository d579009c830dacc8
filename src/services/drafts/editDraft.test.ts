import {createDraft} from './createDraft';
import {applyValueChanges, editDraft} from './editDraft';

const draft = createDraft({
  donorId: 'donor',
  amount: '1001',
  mode: 'upi',
  reference: '612345678901',
  isPaymentVerified: true,
  pendingItemId: 'item',
});

test.each([
  [{amount: '1002'}, false],
  [{donorId: 'other'}, false],
  [{mode: 'cash'}, false],
  [{amount: '1,001'}, true],
  [{purpose: 'Puja'}, true],
])('after %j isPaymentVerified is %s', (changes, expected) => {
  expect(applyValueChanges(draft.values, changes).isPaymentVerified).toBe(expected);
});

test('changing the donor unlinks the pending item', () => {
  expect(applyValueChanges(draft.values, {donorId: null}).pendingItemId).toBeNull();
});

test('changing the mode clears the reference', () => {
  expect(applyValueChanges(draft.values, {mode: 'cheque'}).reference).toBe('');
});

test('editing withdraws the confirmation of a duplicate UTR', () => {
  expect(editDraft({...draft, isDuplicateUtrConfirmed: true}, draft.values).isDuplicateUtrConfirmed).toBe(false);
});
