import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {formatRupees} from '../../../domain/money';
import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import type {Report} from '../../../domain/report';
import {Amount, Card, Text, Touchable} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {usePeriodLabel} from '../../hooks/usePeriodLabel';
import {colors, sizes, spacing} from '../../theme';

export function ReportTotals({report, period}: {report: Report; period: ReceiptPeriod}): React.JSX.Element {
  const {t} = useTranslation();
  const openHistory = useOpenHistory();
  const {issued, cancelled} = report;
  const issuedCaption = `${usePeriodLabel(period)} · ${t('common.receiptCount', {count: issued.receiptCount})}`;
  const cancelledCaption = t('reports.cancelled', {total: cancelled.receiptCount});
  return (
    <Card variant="soft" style={styles.card}>
      <Touchable
        label={`${issuedCaption}, ${formatRupees(issued.totalPaise)}`}
        onPress={() => openHistory({period})}
        style={styles.row}>
        <View style={styles.fill}>
          <Text variant="small" color={colors.secondaryText}>
            {issuedCaption}
          </Text>
          <Amount amountPaise={issued.totalPaise} variant="display" color={colors.primary} />
        </View>
        <ChevronRight size={20} color={colors.secondaryText} />
      </Touchable>
      {cancelled.receiptCount > 0 && (
        <>
          <Divider />
          <Touchable
            label={`${cancelledCaption}, ${formatRupees(cancelled.totalPaise)}`}
            onPress={() => openHistory({period, status: 'cancelled'})}
            style={styles.row}>
            <Text variant="small" color={colors.error} style={styles.fill}>
              {cancelledCaption}
            </Text>
            <Amount amountPaise={cancelled.totalPaise} variant="strong" color={colors.error} />
            <ChevronRight size={20} color={colors.secondaryText} />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, marginBottom: spacing.sm, paddingVertical: 0},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  fill: {flex: 1},
});
