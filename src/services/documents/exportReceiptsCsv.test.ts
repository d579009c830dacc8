import {createNodeFileSystem} from '../../../dev/standIns/nodeFileSystem';
import {buildReceipt} from '../../../test/support/buildReceipt';
import {exportReceiptsCsv} from './exportReceiptsCsv';
import {CSV_HEADER} from './receiptCsv';

const filePath = '/cache/receipts.csv';
let files;
let controller;
let onProgress;

beforeEach(() => {
  files = createNodeFileSystem();
  controller = new AbortController();
  onProgress = jest.fn();
});

function buildPage(...numbers) {
  return {receipts: numbers.map(number => buildReceipt({number}))};
}

function exportPages(pages) {
  return exportReceiptsCsv(files, {pages, filePath, signal: controller.signal, onProgress});
}

test('the pages follow one header, and each reports its progress', async () => {
  await exportPages([buildPage('A-1', 'A-2'), buildPage('A-3')]);

  expect((await files.readFile(filePath, 'utf8')).match(/number|A-\d/g)).toEqual(['number', 'A-1', 'A-2', 'A-3']);
  expect(onProgress.mock.calls).toEqual([[2], [3]]);
  expect([...files.contents.keys()]).toEqual([filePath]);
});

test('an export of no receipts is the header alone', async () => {
  await exportPages([buildPage()]);

  expect(await files.readFile(filePath, 'utf8')).toBe(CSV_HEADER);
});

test('a page is written before the next is requested', async () => {
  const steps = [];
  jest.spyOn(files, 'appendFile').mockImplementation(async () => steps.push('write'));
  async function* iteratePages() {
    for (const number of ['A-1', 'A-2']) {
      steps.push('read');
      yield buildPage(number);
    }
  }

  await exportPages(iteratePages());

  expect(steps).toEqual(['read', 'write', 'read', 'write']);
});

test('a failed download leaves no file', async () => {
  async function* iteratePages() {
    yield buildPage('A-1');
    throw new Error('Network request failed');
  }

  await expect(exportPages(iteratePages())).rejects.toThrow('Network request failed');
  expect(files.contents.size).toBe(0);
});

test('cancelling requests no further page and leaves no file', async () => {
  async function* iteratePages() {
    controller.abort();
    yield buildPage('A-1');
    throw new Error('The second page must not be requested');
  }

  expect(await exportPages(iteratePages())).toBe('cancelled');
  expect(files.contents.size).toBe(0);
});
