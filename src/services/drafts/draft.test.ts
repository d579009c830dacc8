import {createDraft} from './createDraft';
import {receiptFormSchema} from './draft';

function parseForm(values) {
  return receiptFormSchema.safeParse(
    createDraft({donorId: 'donor', amount: '501', purpose: 'Donation', ...values}).values,
  );
}

test.each([
  ['1', 100],
  ['10,00,000', 100_000_000],
  ['11,000', 1_100_000],
  ['1,00,001', 10_000_100],
  ['५०१', 50_100],
  ['૫૦૧', 50_100],
  ['19.99', 1_999],
])('the form reads the amount %s as %d paise', (amount, expectedPaise) => {
  expect(parseForm({amount}).data.amountPaise).toBe(expectedPaise);
});

test.each([
  [{mode: 'upi', reference: ''}, null],
  [{mode: 'upi', reference: ' 6123 4567 8901 '}, '612345678901'],
  [{mode: 'cheque', reference: '०००१२३'}, '000123'],
  [{mode: 'cash', reference: '000123'}, null],
])('the form reads the reference of %j as %s', (values, expectedReference) => {
  expect(parseForm(values).data.reference).toBe(expectedReference);
});

test.each([
  [{amount: '0.99'}, 'amount', 'validation.amountTooSmall'],
  [{amount: '1000000.01'}, 'amount', 'validation.amountTooLarge'],
  [{amount: '10,50'}, 'amount', 'validation.amountFormat'],
  [{donorId: null}, 'donorId', 'newReceipt.donor.required'],
  [{purpose: ' '}, 'purpose', 'validation.required'],
  [{mode: 'cheque'}, 'reference', 'newReceipt.chequeFormat'],
  [{mode: 'upi', reference: '6123456789012'}, 'reference', 'newReceipt.utrFormat'],
])('the form refuses %j at %s with %s', (values, fieldName, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{path: [fieldName], message}]);
});
