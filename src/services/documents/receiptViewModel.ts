import type {TFunction} from 'i18next';
import {formatAmountInWords} from '../../../domain/amountInWords';
import {formatIstDate} from '../../../domain/istDate';
import type {Language} from '../../../domain/language';
import {formatAmount} from '../../../domain/money';
import type {OrganizationType} from '../../../domain/organization';
import type {Receipt} from '../../../domain/receipt';
import {buildVerificationUrl} from '../../../domain/verification';
import {getTranslator} from '../../i18n';
import {type ColorPair, receiptPalettes} from '../../theme';

const DONATION_ORGANIZATION_TYPES: OrganizationType[] = ['festival', 'trust', 'temple', 'ngo'];

export type ReceiptFields = Pick<
  Receipt,
  'donorName' | 'donorAddress' | 'amountPaise' | 'purpose' | 'mode' | 'reference' | 'collectorName' | 'issuedAt'
>;

/** A Receipt, or a preview of one, which has no verification token. */
export type PrintableReceipt = ReceiptFields &
  Pick<Receipt, 'number' | 'snapshot' | 'status' | 'cancelReason' | 'replaces' | 'replacedBy'> & {
    verificationToken: string | null;
  };

/** A value on a dotted line. Word order differs by language, so either label can be empty. */
export interface LabelledValue {
  prefix: string;
  value: string;
  suffix?: string;
}

/** Everything that a receipt shows, on the screen and in the PDF. */
export interface ReceiptViewModel {
  language: Language;
  palette: ColorPair;
  invocation: string | null;
  orgName: string;
  headerLines: string[];
  title: string;
  number: LabelledValue;
  date: LabelledValue;
  donor: LabelledValue;
  amountInWords: LabelledValue;
  purpose: LabelledValue;
  payment: LabelledValue;
  /** Without the rupee sign. */
  amount: string;
  /** The cheque condition, or thanks where the organization has no footer note of its own. */
  amountNote: string | null;
  verification: {url: string; label: string} | null;
  collectorName: string;
  signatureLabel: string;
  watermark: string | null;
  /** The reason for cancellation, and the receipts that this one replaces or is replaced by. */
  statusNote: string;
  footerNote: string | null;
}

function joinPresentParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function formatPayment({mode, reference}: ReceiptFields, t: TFunction): string {
  return joinPresentParts([t(`common.modes.${mode}`), reference], ' · ');
}

function selectAmountNote({mode, status, snapshot}: PrintableReceipt, t: TFunction): string | null {
  if (mode === 'cheque') {
    return t('receipt.print.chequeNote');
  }
  return status === 'issued' && snapshot.design.footerNote === null ? t('receipt.print.thanks') : null;
}

function formatStatusNote({cancelReason, replaces, replacedBy}: PrintableReceipt, t: TFunction): string {
  return joinPresentParts(
    [
      cancelReason && t('receipt.print.cancelReason', {reason: cancelReason}),
      replacedBy && t('receipt.replacedBy', {number: replacedBy.number}),
      replaces && t('receipt.replaces', {number: replaces.number}),
    ],
    ' · ',
  );
}

export function buildReceiptViewModel(
  receipt: PrintableReceipt,
  language: Language,
  functionsUrl: string,
): ReceiptViewModel {
  const t = getTranslator(language);
  const {orgName, orgType, addressLines, regNo, eventName, design} = receipt.snapshot;
  const amount = formatAmount(receipt.amountPaise);
  return {
    language,
    palette: receiptPalettes[design.color],
    invocation: design.invocation,
    orgName,
    headerLines: [addressLines.join(', '), regNo && t('receipt.print.registration', {regNo}), eventName].flatMap(
      line => line || [],
    ),
    title:
      design.title ??
      t(DONATION_ORGANIZATION_TYPES.includes(orgType) ? 'receipt.print.donationTitle' : 'receipt.print.title'),
    number: {prefix: t('receipt.print.number'), value: receipt.number},
    date: {prefix: t('receipt.print.date'), value: formatIstDate(receipt.issuedAt)},
    donor: {
      prefix: t('receipt.print.donorPrefix'),
      value: joinPresentParts([receipt.donorName, receipt.donorAddress], ', '),
      suffix: t('receipt.print.donorSuffix'),
    },
    amountInWords: {
      prefix: t('receipt.print.wordsPrefix'),
      value: t('receipt.print.words', {words: formatAmountInWords(receipt.amountPaise, language)}),
    },
    purpose: {
      prefix: t('receipt.print.purposePrefix'),
      value: receipt.purpose,
      suffix: t('receipt.print.purposeSuffix'),
    },
    payment: {
      prefix: t('receipt.print.modePrefix'),
      value: formatPayment(receipt, t),
    },
    // "/-" stands for zero paise.
    amount: amount.includes('.') ? amount : `${amount}/-`,
    amountNote: selectAmountNote(receipt, t),
    verification:
      receipt.verificationToken === null
        ? null
        : {url: buildVerificationUrl(functionsUrl, receipt.verificationToken), label: t('receipt.print.verify')},
    collectorName: receipt.collectorName,
    signatureLabel: t('receipt.print.signature'),
    watermark: receipt.status === 'cancelled' ? t('receipt.print.watermark') : null,
    statusNote: formatStatusNote(receipt, t),
    footerNote: design.footerNote,
  };
}
