import {toByteArray} from 'base64-js';
import {getReceiptPdfPath} from '../../../domain/media';
import type {PlatformServices} from '../../platform/services';
import {RejectedError} from '../api/apiError';
import {removeIfPurged} from '../storage/removeIfPurged';
import {listKeys, writeStoredValue} from '../storage/storedValue';
import type {Workspace} from '../storage/workspace';
import {PDF_MIME} from './printDocument';

// A queued upload is a storage key that names the receipt, and a copy of the PDF outside the cache directory.
const KEY_PREFIX = 'pdfArchive/';

type ArchiveServices = Pick<PlatformServices, 'files' | 'mediaStore'>;

export interface PdfUpload {
  receiptId: string;
  filePath: string;
}

function getCopyPath({documentDirectory}: Workspace, receiptId: string): string {
  return `${documentDirectory}/${KEY_PREFIX}${receiptId}.pdf`;
}

/** Queues the PDF at `filePath` for archiving. A PDF that is already queued for the receipt is kept instead. */
export async function enqueuePdfUpload(
  {files}: ArchiveServices,
  workspace: Workspace,
  {receiptId, filePath}: PdfUpload,
): Promise<void> {
  if ((await workspace.storage.getItem(KEY_PREFIX + receiptId)) === null) {
    const copyPath = getCopyPath(workspace, receiptId);
    await files.writeFile(copyPath, await files.readFile(filePath, 'base64'), 'base64');
    await writeStoredValue(workspace.storage, KEY_PREFIX + receiptId, true);
    await removeIfPurged(files, workspace, copyPath);
  }
}

export async function listQueuedReceiptIds({storage}: Workspace): Promise<string[]> {
  return (await listKeys(storage, KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
}

/** Uploads a queued PDF and dequeues it. If this throws, the PDF stays queued. */
export async function uploadQueuedPdf(
  {files, mediaStore}: ArchiveServices,
  workspace: Workspace,
  receiptId: string,
): Promise<void> {
  const copyPath = getCopyPath(workspace, receiptId);
  try {
    if (await files.hasPath(copyPath)) {
      const bytes = toByteArray(await files.readFile(copyPath, 'base64'));
      await mediaStore.put(getReceiptPdfPath(workspace.orgId, receiptId), bytes, PDF_MIME);
    }
  } catch (error) {
    // A refusal is final: the receipt is cancelled, or another phone archived its PDF first.
    if (!(error instanceof RejectedError)) {
      throw error;
    }
  }
  await files.removePath(copyPath);
  await workspace.storage.removeMany([KEY_PREFIX + receiptId]);
}
