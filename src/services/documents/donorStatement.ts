import {formatAmountInWords} from '../../../domain/amountInWords';
import type {Donor} from '../../../domain/donor';
import {formatFinancialYear, formatIstDate} from '../../../domain/istDate';
import type {Language} from '../../../domain/language';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {formatRupees} from '../../../domain/money';
import type {Organization} from '../../../domain/organization';
import type {Receipt} from '../../../domain/receipt';
import {getTranslator} from '../../i18n';
import type {DocumentImages} from './documentImages';
import type {HtmlDocument} from './printDocument';
import {formatPayment} from './receiptViewModel';
import {renderReportPage} from './reportPage';
import {sumReceipts} from './sumReceipts';

export interface DonorStatement {
  organization: Organization;
  donor: Pick<Donor, 'id' | 'name' | 'mobile' | 'address'>;
  /** The calendar year in which the financial year starts. */
  financialYear: number;
  language: Language;
  printedAt: number;
}

const STATEMENT_TEMPLATE = `<p class="muted">{{labels.donor}}</p>
<h2 style="margin: 0">{{donor.name}}</h2>
<p>{{donor.address}}</p>
<p>{{mobile}}</p>
<table style="margin: 12pt 0 6pt">
  <thead>
    <tr class="nowrap">
      <th>{{labels.number}}</th><th>{{labels.date}}</th><th>{{labels.purpose}}</th><th>{{labels.payment}}</th>
      <th class="number">{{labels.amount}}</th>
    </tr>
  </thead>
  {{#rows}}
  <tr>
    <td class="nowrap">{{number}}</td><td class="nowrap">{{date}}</td><td>{{purpose}}</td>
    <td class="nowrap">{{payment}}</td><td class="number">{{amount}}</td>
  </tr>
  {{/rows}}
  <tr class="total"><td colspan="4">{{labels.total}} ({{receiptCount}})</td><td class="number">{{total}}</td></tr>
</table>
<div class="unbroken">
  <p><b>{{totalInWords}}</b></p>
  {{#notes}}<p class="muted">{{.}}</p>{{/notes}}
  <div style="display: flex; align-items: flex-end; justify-content: space-between; min-height: 84pt">
    <p>{{labels.date}} {{printDate}}</p>
    <div style="width: 30%; text-align: center">
      {{#signatureUri}}<img src="{{.}}" alt="" style="width: 110pt; height: 34pt; object-fit: contain">{{/signatureUri}}
      <p style="border-top: 0.75pt solid">{{labels.signature}}</p>
    </div>
  </div>
</div>`;

/** `receipts` are the donor's issued receipts of the financial year, oldest first. */
export function renderDonorStatement(
  {organization, donor, financialYear, language, printedAt}: DonorStatement,
  receipts: Receipt[],
  {logoUri, signatureUri}: DocumentImages,
): HtmlDocument {
  const t = getTranslator(language);
  const {totalPaise, receiptCount} = sumReceipts(receipts, {status: 'issued'});
  const hasCheque = receipts.some(({mode}) => mode === 'cheque');
  return renderReportPage({
    organization,
    logoUri,
    language,
    title: t('receipt.statement.title'),
    subtitle: t('receipt.statement.financialYear', {year: formatFinancialYear(financialYear)}),
    bodyTemplate: STATEMENT_TEMPLATE,
    view: {
      labels: {
        donor: t('receipt.statement.donor'),
        number: t('receipt.print.number'),
        date: t('receipt.print.date'),
        purpose: t('receipt.statement.purpose'),
        payment: t('receipt.statement.payment'),
        amount: t('receipt.statement.amount'),
        total: t('receipt.statement.total'),
        signature: t('receipt.statement.signature'),
      },
      donor,
      mobile: donor.mobile && formatMobileNumber(donor.mobile),
      rows: receipts.map(receipt => ({
        number: receipt.number,
        date: formatIstDate(receipt.issuedAt),
        purpose: receipt.purpose,
        payment: formatPayment(receipt, t),
        amount: formatRupees(receipt.amountPaise),
      })),
      receiptCount: t('common.receiptCount', {count: receiptCount}),
      total: formatRupees(totalPaise),
      totalInWords: t('receipt.print.words', {words: formatAmountInWords(totalPaise, language)}),
      notes: [
        t('receipt.statement.note'),
        hasCheque && t('receipt.print.chequeNote'),
        organization.receiptDesign.footerNote,
      ].filter(Boolean),
      printDate: formatIstDate(printedAt),
      signatureUri,
    },
  });
}
