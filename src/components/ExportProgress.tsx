import {useTranslation} from 'react-i18next';
import type {ReceiptTotals} from '../services/api/receiptTotals';
import {colors} from '../theme';
import {Button, ProgressBar, Text} from './ui';

interface ExportProgressProps {
  exportedCount: number;
  totals: ReceiptTotals | undefined;
  onCancel(): void;
}

export function ExportProgress({exportedCount, totals, onCancel}: ExportProgressProps): React.JSX.Element {
  const {t} = useTranslation();
  // Receipts that are issued during the export are included before the totals count them.
  const totalCount = totals && Math.max(exportedCount, totals.receiptCount + totals.cancelledCount);
  const label = totalCount ? t('history.export.progress', {exportedCount, totalCount}) : t('common.loading');
  return (
    <>
      <ProgressBar fraction={totalCount ? exportedCount / totalCount : 0} label={label} />
      <Text color={colors.secondaryText} align="center">
        {label}
      </Text>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
