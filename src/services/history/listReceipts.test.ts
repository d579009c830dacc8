import {buildReceipt} from '../../../test/support/buildReceipt';
import {listKnownReceipts, listPagedReceipts} from './listReceipts';

function buildNumberedReceipt(seq, fields = {}) {
  return buildReceipt({id: `receipt${seq}`, seq, issuedAt: 1000, ...fields});
}

function listSeqs(receipts) {
  return receipts.map(({seq}) => seq);
}

const pages = [{receipts: [buildNumberedReceipt(8), buildNumberedReceipt(7)], nextCursor: {issuedAt: 1000, seq: 7}}];

test('a receipt that was issued after the page was downloaded comes first', () => {
  expect(listSeqs(listPagedReceipts(pages, [buildNumberedReceipt(9), buildNumberedReceipt(8)], {}))).toEqual([9, 8, 7]);
});

test('a new receipt that does not match is not listed', () => {
  expect(listSeqs(listPagedReceipts(pages, [buildNumberedReceipt(9, {mode: 'upi'})], {mode: 'cash'}))).toEqual([8, 7]);
});

test('a cancelled receipt leaves the list of issued receipts', () => {
  const cachedReceipts = [buildNumberedReceipt(7, {status: 'cancelled'})];

  expect(listSeqs(listPagedReceipts(pages, cachedReceipts, {status: 'issued'}))).toEqual([8]);
});

test('an outdated cached copy does not undo a cancellation', () => {
  const page = {receipts: [buildNumberedReceipt(1, {status: 'cancelled'})], nextCursor: null};

  const [receipt] = listPagedReceipts([page], [buildNumberedReceipt(1, {pdfPath: 'archived'})], {});

  expect(receipt.status).toBe('cancelled');
});

test('a cached receipt beyond the last page is listed only among the known receipts', () => {
  expect(listSeqs(listPagedReceipts(pages, [buildNumberedReceipt(2)], {}))).toEqual([8, 7]);
  expect(listSeqs(listKnownReceipts(pages, [buildNumberedReceipt(2)], {}))).toEqual([8, 7, 2]);
});
