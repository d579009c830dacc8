import type {TFunction} from 'i18next';
import {formatIstDate, getIstDateParts} from '../../../domain/istDate';
import type {Language} from '../../../domain/language';
import {formatRupees, groupDigits} from '../../../domain/money';
import type {Organization} from '../../../domain/organization';
import {PAYMENT_MODES, type Receipt} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import type {Subtotal} from '../../../domain/summary';
import {getTranslator} from '../../i18n';
import type {HtmlDocument} from './printDocument';
import {paginateRows, REGISTER_TEMPLATE, type RegisterRow} from './registerTemplate';
import {formatDateRange, renderReportPage} from './reportPage';
import {sumReceipts} from './sumReceipts';

export interface Register {
  organization: Organization;
  logoUri: string | null;
  language: Language;
  criteria: ReceiptCriteria;
  /** Names the event of `criteria`. */
  eventLabel: string;
}

interface VolumeContent {
  volumeNumber: number;
  isLastVolume: boolean;
  /** In number order. */
  receipts: Receipt[];
  /** The issued receipts of the earlier volumes. Undefined in the first volume. */
  broughtForward: Subtotal | undefined;
}

function formatDateAndTime(timeMs: number): string {
  const {hour, minute} = getIstDateParts(timeMs);
  return `${formatIstDate(timeMs)} ${[hour, minute].map(part => String(part).padStart(2, '0')).join(':')}`;
}

/** Names every criterion, so that a reader can tell a filtered register from one with missing numbers. */
function formatCriteria({criteria, eventLabel}: Register, lastReceipt: Receipt | undefined, t: TFunction): string {
  const {eventId, range, collectorUid, donorId, mode, purpose, status} = criteria;
  const labels = [
    eventId && eventLabel,
    range && formatDateRange(range),
    collectorUid && `${t('history.filters.collector')}: ${lastReceipt?.collectorName ?? '–'}`,
    donorId && `${t('history.filters.donor')}: ${lastReceipt?.donorName ?? '–'}`,
    mode && `${t('history.filters.mode')}: ${t(`common.modes.${mode}`)}`,
    purpose && `${t('history.filters.purpose')}: ${purpose}`,
    status && `${t('history.filters.status')}: ${t(`common.statuses.${status}`)}`,
  ];
  return labels.filter(Boolean).join(' · ') || t('history.periods.allTime');
}

function buildReceiptRow(receipt: Receipt, t: TFunction): RegisterRow {
  const {cancelledAt, cancelledByName: name, cancelReason: reason, replacedBy, replaces} = receipt;
  const notes = [
    cancelledAt && t('history.register.cancellation', {name, date: formatDateAndTime(cancelledAt), reason}),
    replacedBy && t('receipt.replacedBy', {number: replacedBy.number}),
    replaces && t('receipt.replaces', {number: replaces.number}),
  ];
  return {
    ...receipt,
    date: formatIstDate(receipt.issuedAt),
    mode: t(`common.modes.${receipt.mode}`),
    amount: formatRupees(receipt.amountPaise),
    isCancelled: receipt.status === 'cancelled',
    note: notes.filter(Boolean).join(' · '),
  };
}

function buildTotalRow(label: string, {totalPaise, receiptCount}: Subtotal, className = ''): object {
  return {label, receiptCount: groupDigits(receiptCount), amount: formatRupees(totalPaise), className};
}

function buildTotalRows({receipts, broughtForward, isLastVolume}: VolumeContent, t: TFunction): object[] {
  const rows = [
    ...PAYMENT_MODES.map(mode =>
      buildTotalRow(t(`common.modes.${mode}`), sumReceipts(receipts, {mode, status: 'issued'})),
    ),
    buildTotalRow(t('history.register.total'), sumReceipts(receipts, {status: 'issued'}), 'total'),
    buildTotalRow(t('history.register.cancelledTotal'), sumReceipts(receipts, {status: 'cancelled'}), 'cancelled'),
  ];
  if (broughtForward) {
    const runningTotal = sumReceipts(receipts, {status: 'issued'}, broughtForward);
    rows.push(
      buildTotalRow(t('history.register.broughtForward'), broughtForward),
      buildTotalRow(t(`history.register.${isLastVolume ? 'grandTotal' : 'carriedForward'}`), runningTotal, 'total'),
    );
  }
  return rows;
}

export function renderRegisterVolume(register: Register, content: VolumeContent): HtmlDocument {
  const {volumeNumber, isLastVolume, receipts} = content;
  const t = getTranslator(register.language);
  const title = t('history.register.title');
  const isOnlyVolume = volumeNumber === 1 && isLastVolume;
  return renderReportPage({
    ...register,
    title: isOnlyVolume ? title : `${title} · ${t('history.register.volume', {number: volumeNumber})}`,
    subtitle: formatCriteria(register, receipts.at(-1), t),
    bodyTemplate: REGISTER_TEMPLATE,
    view: {
      labels: {
        number: t('receipt.print.number'),
        date: t('receipt.print.date'),
        donor: t('history.filters.donor'),
        purpose: t('history.filters.purpose'),
        mode: t('history.filters.mode'),
        collector: t('history.filters.collector'),
        amount: t('history.register.amount'),
        receipts: t('history.register.receipts'),
        totalsByMode: t('history.register.totalsByMode'),
      },
      pages: paginateRows(receipts.map(receipt => buildReceiptRow(receipt, t))),
      totalRows: buildTotalRows(content, t),
      signatories: [t('history.register.treasurer'), t('history.register.president'), t('history.register.auditor')],
    },
  });
}
