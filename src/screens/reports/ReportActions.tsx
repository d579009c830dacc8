import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import type {Report} from '../../../domain/report';
import {ExportSheet} from '../../components/ExportSheet';
import {ButtonRow, ErrorBanner} from '../../components/ui';
import {useSummaryPdf} from '../../hooks/useSummaryPdf';

interface ReportActionsProps {
  period: ReceiptPeriod;
  report: Report;
  fetchedAtMs: number;
}

export function ReportActions({period, report, fetchedAtMs}: ReportActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const summaryPdf = useSummaryPdf(period, report, fetchedAtMs);
  const [isExportOpen, setIsExportOpen] = useState(false);

  function openSummaryPdf(): void {
    summaryPdf.mutate(undefined, {
      onSuccess: filePath => navigation.navigate('PdfPreview', {filePath, title: t('reports.summary.title')}),
    });
  }

  return (
    <>
      <ErrorBanner error={summaryPdf.error} />
      <ButtonRow
        buttons={[
          {
            label: t('reports.summary.open'),
            icon: FileText,
            variant: 'secondary',
            isLoading: summaryPdf.isPending,
            onPress: openSummaryPdf,
          },
          {label: t('history.export.title'), icon: Download, onPress: () => setIsExportOpen(true)},
        ]}
      />
      <ExportSheet filter={{period}} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}
