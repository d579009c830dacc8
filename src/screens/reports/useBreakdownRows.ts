import {useTranslation} from 'react-i18next';
import type {DateRange} from '../../../domain/istDate';
import {getMonthRange} from '../../../domain/istMonth';
import type {ReceiptFilter, ReceiptPeriod} from '../../../domain/receiptFilter';
import {nameOtherPurposes, narrowPeriod, type NamedReportRow, type Report} from '../../../domain/report';
import {OTHER_PURPOSES_KEY} from '../../../domain/summary';
import {useTodayKey} from '../../hooks/useClock';
import {useDateFormat} from '../../hooks/useDateFormat';
import {modeBarColors} from '../../theme';

export const GROUPINGS = ['day', 'month', 'purpose', 'collector', 'mode'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export interface BreakdownRow extends NamedReportRow {
  /** Selects the row's receipts in History. Null if no filter can. */
  filter: ReceiptFilter | null;
  barColor?: string;
}

export function useBreakdownRows(report: Report, period: ReceiptPeriod, grouping: Grouping): BreakdownRow[] {
  const {t} = useTranslation();
  const {formatMonth, formatRelativeDay} = useDateFormat();
  const todayKey = useTodayKey();

  function buildRangeFilter(range: DateRange): ReceiptFilter {
    return {period: narrowPeriod(period, range, todayKey)};
  }

  switch (grouping) {
    case 'day':
      return report.byDay.map(row => ({
        ...row,
        name: formatRelativeDay(row.key),
        filter: buildRangeFilter({startKey: row.key, endKey: row.key}),
      }));
    case 'month':
      return report.byMonth.map(row => ({
        ...row,
        name: formatMonth(row.key),
        filter: buildRangeFilter(getMonthRange(row.key)),
      }));
    case 'purpose':
      return nameOtherPurposes(report.byPurpose, t('reports.otherPurposes')).map(row => ({
        ...row,
        filter: row.key === OTHER_PURPOSES_KEY ? null : {period, purpose: row.name},
      }));
    case 'collector':
      return report.byCollector.map(row => ({...row, filter: {period, collectorUid: row.key}}));
    case 'mode':
      return report.byMode.map(row => ({
        ...row,
        name: t(`common.modes.${row.key}`),
        filter: {period, mode: row.key},
        barColor: modeBarColors[row.key],
      }));
  }
}
