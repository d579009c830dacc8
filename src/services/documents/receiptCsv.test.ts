import fc from 'fast-check';
import Papa from 'papaparse';
import {buildReceipt} from '../../../test/support/buildReceipt';
import {CSV_HEADER, formatCsvRows} from './receiptCsv';

function exportRow(fields) {
  return Papa.parse(CSV_HEADER + formatCsvRows([buildReceipt(fields)]), {header: true, delimiter: ','}).data[0];
}

test('the file has a byte order mark, ten columns and CRLF line ends', () => {
  expect(CSV_HEADER + formatCsvRows([buildReceipt()])).toBe(
    '\uFEFFnumber,date (IST),donor,mobile,amount (₹),purpose,mode,reference,collector,status\r\n' +
      'NMM-642,2027-09-05,Anjali Deshpande,9876543210,501.00,Contribution,cash,,Rohan Jadhav,issued\r\n',
  );
});

test.each([
  [{mode: 'upi', reference: '612345678901'}, 'reference', 'UTR 612345678901'],
  [{mode: 'cheque', reference: '000123'}, 'reference', 'Cheque 000123'],
  [{amountPaise: 100_150}, 'amount (₹)', '1001.50'],
  [{amountPaise: 100_000_000}, 'amount (₹)', '1000000.00'],
  [{donorMobile: null}, 'mobile', ''],
  [{issuedAt: Date.parse('2027-03-31T18:29:59Z')}, 'date (IST)', '2027-03-31'],
  [{issuedAt: Date.parse('2027-03-31T18:30:00Z')}, 'date (IST)', '2027-04-01'],
  [{donorName: 'A, "B"'}, 'donor', 'A, "B"'],
  [{donorName: 'श्री ज्ञानेश्वर ट्रस्ट'}, 'donor', 'श्री ज्ञानेश्वर ट्रस्ट'],
  [{number: 'MARUTI-1'}, 'number', 'MARUTI-1'],
])('%j has the %s %p', (fields, column, expected) => {
  expect(exportRow(fields)[column]).toBe(expected);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '3/12', '007', 'April 2027'])('the text %p is marked as text', text => {
  const expected = `'${text}`;

  expect(exportRow({donorName: text, purpose: text, collectorName: text})).toMatchObject({
    donor: expected,
    purpose: expected,
    collector: expected,
  });
});

test.each(['MAR-12', '2027-5', '1E-5'])('the receipt number %s is marked as text', number => {
  expect(exportRow({number}).number).toBe(`'${number}`);
});

test('a semicolon is quoted, so that it cannot start a formula', () => {
  expect(formatCsvRows([buildReceipt({donorName: 'A;=1+1'})])).toContain(',"A;=1+1",');
});

test('the columns stay aligned for any donor name and purpose', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (donorName, purpose) => {
      expect(exportRow({donorName, purpose})).toMatchObject({mobile: '9876543210', mode: 'cash', status: 'issued'});
    }),
  );
});
