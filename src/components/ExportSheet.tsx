import {useNavigation} from '@react-navigation/native';
import BookText from 'lucide-react-native/icons/book-text';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import type {ReceiptFilter} from '../../domain/receiptFilter';
import {useCsvExport} from '../hooks/useCsvExport';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {usePeriodLabel} from '../hooks/usePeriodLabel';
import {useIsOnline} from '../hooks/usePlatform';
import {useReceiptCriteria} from '../hooks/useReceiptCriteria';
import {useReceiptTotalsQuery} from '../hooks/useReceiptTotals';
import {ExportProgress} from './ExportProgress';
import {ReceiptTotalsCard} from './ReceiptTotalsCard';
import {Banner, ListCard, ListRow, Sheet} from './ui';

interface ExportSheetProps {
  filter: ReceiptFilter;
  isOpen: boolean;
  onClose(): void;
}

/** Owner only. Exports the receipts of `filter` as a CSV file or as the receipt register. */
export function ExportSheet({filter, isOpen, onClose}: ExportSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const periodLabel = usePeriodLabel(filter.period);
  const criteria = useReceiptCriteria(filter);
  const totalsQuery = useReceiptTotalsQuery(criteria, {isEnabled: isOpen});
  const csvExport = useCsvExport(criteria, onClose);
  const totals = totalsQuery.data;

  function handleClose(): void {
    csvExport.cancelExport();
    onClose();
  }

  function openRegister(): void {
    handleClose();
    navigation.navigate('Register', {filter});
  }

  function renderContent(): React.JSX.Element {
    if (csvExport.isRunning) {
      return <ExportProgress exportedCount={csvExport.rowCount} totals={totals} onCancel={csvExport.cancelExport} />;
    }
    if (!isOnline) {
      return <Banner tone="inverse" icon={WifiOff} message={t('history.export.offline')} />;
    }
    if (totals?.receiptCount === 0 && totals.cancelledCount === 0) {
      return <Banner tone="neutral" message={t('history.export.empty')} />;
    }
    return (
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          tone="success"
          title={t('history.export.csv')}
          subtitle={t('history.export.csvDescription')}
          onPress={csvExport.startExport}
        />
        <ListRow
          icon={BookText}
          title={t('history.register.title')}
          subtitle={t('history.export.registerDescription')}
          onPress={openRegister}
        />
      </ListCard>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`${t('history.export.title')} · ${periodLabel}`}
      isLocked={csvExport.isRunning}
      onClose={handleClose}>
      {isOnline && <ReceiptTotalsCard query={totalsQuery} />}
      {csvExport.error ? (
        <Banner tone="error" message={t('history.export.failed', {cause: getErrorMessage(csvExport.error)})} />
      ) : null}
      {renderContent()}
    </Sheet>
  );
}
