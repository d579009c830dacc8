import type {FileSystem} from '../../platform/files';
import type {ReceiptPage} from '../api/receipts';
import {createId} from '../createId';
import {CSV_HEADER, formatCsvRows} from './receiptCsv';

export const CSV_MIME = 'text/csv';

interface CsvExport {
  pages: AsyncIterable<ReceiptPage>;
  filePath: string;
  signal: AbortSignal;
  onProgress(rowCount: number): void;
}

/** Writes one page at a time. `filePath` is created only when complete; a failure or cancellation leaves no file. */
export async function exportReceiptsCsv(
  files: Pick<FileSystem, 'writeFile' | 'appendFile' | 'moveFile' | 'removePath'>,
  {pages, filePath, signal, onProgress}: CsvExport,
): Promise<'completed' | 'cancelled'> {
  // A cancelled export can still be waiting for a page when the next one starts.
  const temporaryPath = `${filePath}.${createId()}`;
  try {
    await files.writeFile(temporaryPath, CSV_HEADER, 'utf8');
    let rowCount = 0;
    for await (const {receipts} of pages) {
      await files.appendFile(temporaryPath, formatCsvRows(receipts));
      if (signal.aborted) {
        return 'cancelled';
      }
      rowCount += receipts.length;
      onProgress(rowCount);
    }
    await files.moveFile(temporaryPath, filePath);
    return 'completed';
  } finally {
    await files.removePath(temporaryPath);
  }
}
