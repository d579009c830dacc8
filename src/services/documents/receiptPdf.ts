import type {Language} from '../../../domain/language';
import {getReceiptPdfPath} from '../../../domain/media';
import type {Receipt} from '../../../domain/receipt';
import type {FirebaseClients} from '../../platform/firebase';
import {downloadMedia} from '../media/downloadMedia';
import {removeIfPurged} from '../storage/removeIfPurged';
import type {Workspace} from '../storage/workspace';
import {type DocumentServices, loadDocumentImages} from './documentImages';
import {sanitizeFileName} from './fileName';
import {printDocument} from './printDocument';
import {renderReceiptPage} from './receiptPage';
import {buildReceiptViewModel} from './receiptViewModel';

export interface PreparedPdf {
  filePath: string;
  /** False if the PDF lacks a logo or a signature that could not be loaded. */
  isComplete: boolean;
}

/** The recipient sees the file's name, so `variant` is a directory. */
function getFilePath({cacheDirectory}: Workspace, {id, number, donorName}: Receipt, variant: string): string {
  return `${cacheDirectory}/receipts/${id}/${variant}/${sanitizeFileName(`${number} ${donorName}`)}.pdf`;
}

/** Prints the receipt, unless the phone has a complete PDF of it with the same language and status. */
export async function prepareReceiptPdf(
  platform: DocumentServices & {firebase: Pick<FirebaseClients, 'functionsUrl'>},
  workspace: Workspace,
  receipt: Receipt,
  language: Language,
): Promise<PreparedPdf> {
  const variant = `${language}-${receipt.status}`;
  const completeFilePath = getFilePath(workspace, receipt, variant);
  if (await platform.files.hasPath(completeFilePath)) {
    return {filePath: completeFilePath, isComplete: true};
  }

  const {isComplete, ...images} = await loadDocumentImages(platform, workspace, {
    logoPath: receipt.snapshot.logoPath,
    signaturePath: receipt.snapshot.design.signaturePath,
  });
  const page = await renderReceiptPage(
    buildReceiptViewModel(receipt, language, platform.firebase.functionsUrl),
    images,
  );
  const filePath = isComplete ? completeFilePath : getFilePath(workspace, receipt, `${variant}-incomplete`);
  await printDocument(platform, page, filePath);
  await removeIfPurged(platform.files, workspace, filePath);
  return {filePath, isComplete};
}

/** Downloads the PDF that was archived when the receipt was first shared, and returns the file's path. */
export async function downloadArchivedPdf(
  {files, mediaStore}: DocumentServices,
  workspace: Workspace,
  receipt: Receipt,
): Promise<string> {
  const filePath = getFilePath(workspace, receipt, 'archived');
  await files.writeFile(
    filePath,
    await downloadMedia(mediaStore, getReceiptPdfPath(receipt.orgId, receipt.id)),
    'base64',
  );
  await removeIfPurged(files, workspace, filePath);
  return filePath;
}
