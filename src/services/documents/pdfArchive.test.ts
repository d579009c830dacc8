import {createMemoryMediaStore} from '../../../dev/standIns/memoryMediaStore';
import {createMemoryWorkspace} from '../../../dev/standIns/memoryWorkspace';
import {createNodeFileSystem} from '../../../dev/standIns/nodeFileSystem';
import {ConnectionError, RejectedError} from '../api/apiError';
import {enqueuePdfUpload, listQueuedReceiptIds, uploadQueuedPdf} from './pdfArchive';

let platform;
let workspace;

async function enqueuePdf(content) {
  await platform.files.writeFile('/cache/shared.pdf', content, 'utf8');
  await enqueuePdfUpload(platform, workspace, {receiptId: 'receipt1', filePath: '/cache/shared.pdf'});
}

function readArchivedText() {
  return Buffer.from(
    platform.mediaStore.files.get('organizations/organization1/media/receipt-receipt1').bytes,
  ).toString();
}

beforeEach(async () => {
  platform = {files: createNodeFileSystem(), mediaStore: createMemoryMediaStore()};
  workspace = createMemoryWorkspace(platform.files);
  await enqueuePdf('first');
});

test('the first of two shared PDFs is archived', async () => {
  await enqueuePdf('second');

  await uploadQueuedPdf(platform, workspace, 'receipt1');

  expect(readArchivedText()).toBe('first');
});

test('a queued PDF outlives the cache directory, and its copy is removed after the upload', async () => {
  await platform.files.removePath('/cache');

  await uploadQueuedPdf(platform, workspace, 'receipt1');

  expect(readArchivedText()).toBe('first');
  expect([...platform.files.contents.keys()]).toEqual([]);
});

test('a failed upload stays queued', async () => {
  platform.mediaStore.isFailing = true;

  await expect(uploadQueuedPdf(platform, workspace, 'receipt1')).rejects.toThrow(ConnectionError);

  expect(await listQueuedReceiptIds(workspace)).toEqual(['receipt1']);
});

test('a refused upload is dequeued', async () => {
  jest.spyOn(platform.mediaStore, 'put').mockRejectedValue(new RejectedError('MEDIA_RECEIPT_CANCELLED'));

  await uploadQueuedPdf(platform, workspace, 'receipt1');

  expect(await listQueuedReceiptIds(workspace)).toEqual([]);
});
