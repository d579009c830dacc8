import type {Language} from '../../../domain/language';
import {formatRupees} from '../../../domain/money';
import type {Receipt} from '../../../domain/receipt';
import {getTranslator} from '../../i18n';
import {buildReceiptViewModel} from './receiptViewModel';

/** Returns the message that accompanies a receipt's PDF or is sent in its place. */
export function buildReceiptSummary(receipt: Receipt, language: Language, functionsUrl: string): string {
  const t = getTranslator(language);
  const {orgName, title, date, payment, statusNote, verification} = buildReceiptViewModel(
    receipt,
    language,
    functionsUrl,
  );
  const {number, donorName, purpose, amountPaise, mode, status} = receipt;
  const amount = formatRupees(amountPaise);
  const detailLines =
    status === 'cancelled'
      ? [t('receipt.summary.cancelled', {amount, donorName})]
      : [
          t('receipt.summary.received', {amount, donorName, purpose}),
          t('receipt.summary.payment', {payment: payment.value}),
          mode === 'cheque' && t('receipt.print.chequeNote'),
        ];
  return [
    orgName,
    `${title} ${number} · ${date.value}`,
    ...detailLines,
    statusNote,
    verification && t('receipt.summary.verify', {url: verification.url}),
  ]
    .filter(Boolean)
    .join('\n');
}
