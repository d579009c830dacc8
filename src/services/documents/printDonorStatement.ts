import {formatFinancialYear, getFinancialYearRange} from '../../../domain/istDate';
import type {Receipt} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import type {PlatformServices} from '../../platform/services';
import {iterateReceiptPages} from '../api/receipts';
import {removeIfPurged} from '../storage/removeIfPurged';
import type {Workspace} from '../storage/workspace';
import {type DocumentServices, loadDocumentImages} from './documentImages';
import {type DonorStatement, renderDonorStatement} from './donorStatement';
import {sanitizeFileName} from './fileName';
import {printDocument} from './printDocument';

/** Downloads the donor's issued receipts of the financial year, prints them, and returns the file's path. */
export async function printDonorStatement(
  platform: DocumentServices & Pick<PlatformServices, 'firebase'>,
  workspace: Workspace,
  statement: DonorStatement,
): Promise<string> {
  const {organization, donor, financialYear} = statement;
  const criteria: ReceiptCriteria = {donorId: donor.id, status: 'issued', range: getFinancialYearRange(financialYear)};
  const receipts: Receipt[] = [];
  for await (const page of iterateReceiptPages(platform.firebase, organization.id, criteria)) {
    receipts.push(...page.receipts);
  }
  const images = await loadDocumentImages(platform, workspace, {
    logoPath: organization.logoPath,
    signaturePath: organization.receiptDesign.signaturePath,
  });
  const document = renderDonorStatement(statement, receipts, images);
  const baseName = sanitizeFileName(`${document.title} ${formatFinancialYear(financialYear)} ${donor.name}`);
  const filePath = `${workspace.cacheDirectory}/statements/${donor.id}/${baseName}.pdf`;
  await printDocument(platform, document, filePath);
  await removeIfPurged(platform.files, workspace, filePath);
  return filePath;
}
