import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import type {Report} from '../../../domain/report';
import {List} from '../../components/ui';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {BreakdownBar} from './BreakdownBar';
import {ReportTotals} from './ReportTotals';
import {type Grouping, useBreakdownRows} from './useBreakdownRows';

interface ReportBreakdownProps {
  report: Report;
  period: ReceiptPeriod;
  grouping: Grouping;
  onRefresh(): Promise<unknown>;
}

export function ReportBreakdown({report, period, grouping, onRefresh}: ReportBreakdownProps): React.JSX.Element {
  const rows = useBreakdownRows(report, period, grouping);
  const refreshProps = usePullToRefresh(onRefresh);
  const maxRowPaise = Math.max(...rows.map(({totalPaise}) => totalPaise));

  return (
    <List
      key={grouping}
      data={rows}
      keyExtractor={({key}) => key}
      renderItem={({item}) => (
        <BreakdownBar row={item} reportTotalPaise={report.issued.totalPaise} maxRowPaise={maxRowPaise} />
      )}
      ListHeaderComponent={<ReportTotals report={report} period={period} />}
      {...refreshProps}
    />
  );
}
