import type {Receipt} from '../../../domain/receipt';
import type {Subtotal} from '../../../domain/summary';
import type {PlatformServices} from '../../platform/services';
import type {ReceiptCursor, ReceiptPage} from '../api/receipts';
import {printDocument} from './printDocument';
import {type Register, renderRegisterVolume} from './registerDocument';
import {sumReceipts} from './sumReceipts';

// Bounds the document that a cheap phone has to lay out. It must be a multiple of the export page size.
const VOLUME_RECEIPT_COUNT = 1000;

export interface RegisterJob extends Register {
  /** The path of each volume's file, before the volume number and the extension. */
  basePath: string;
  iteratePages(startCursor: ReceiptCursor | null): AsyncIterable<ReceiptPage>;
}

/** A printed volume. It holds no receipts, and is all that the next volume needs. */
export interface RegisterVolume {
  volumeNumber: number;
  filePath: string;
  firstNumber: string | undefined;
  lastNumber: string | undefined;
  rowCount: number;
  /** The issued receipts of this volume and the earlier ones. */
  runningTotal: Subtotal;
  /** Null in the last volume. */
  nextCursor: ReceiptCursor | null;
}

async function readVolumeReceipts(pages: AsyncIterable<ReceiptPage>): Promise<ReceiptPage> {
  const receipts: Receipt[] = [];
  for await (const page of pages) {
    receipts.push(...page.receipts);
    if (receipts.length >= VOLUME_RECEIPT_COUNT) {
      return {receipts, nextCursor: page.nextCursor};
    }
  }
  return {receipts, nextCursor: null};
}

/** Downloads and prints the volume after `previousVolume`, or the first if that is null. */
export async function printRegisterVolume(
  platform: Pick<PlatformServices, 'files' | 'pdfGenerator'>,
  job: RegisterJob,
  previousVolume: RegisterVolume | null,
): Promise<RegisterVolume> {
  const {receipts, nextCursor} = await readVolumeReceipts(job.iteratePages(previousVolume?.nextCursor ?? null));
  // Pages are in order of time, and the clocks of two server instances can differ.
  receipts.sort((first, second) => first.seq - second.seq);
  const volumeNumber = (previousVolume?.volumeNumber ?? 0) + 1;
  const broughtForward = previousVolume?.runningTotal;
  const document = renderRegisterVolume(job, {volumeNumber, isLastVolume: !nextCursor, receipts, broughtForward});
  const suffix = previousVolume || nextCursor ? ` volume ${volumeNumber}` : '';
  return {
    volumeNumber,
    filePath: await printDocument(platform, document, `${job.basePath}${suffix}.pdf`),
    firstNumber: receipts[0]?.number,
    lastNumber: receipts.at(-1)?.number,
    rowCount: receipts.length,
    runningTotal: sumReceipts(receipts, {status: 'issued'}, broughtForward),
    nextCursor,
  };
}
