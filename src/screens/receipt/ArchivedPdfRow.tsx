import {useNavigation} from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Receipt} from '../../../domain/receipt';
import {ListRow, useToast} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useDownloadArchivedPdf} from '../../hooks/useReceiptPdf';
import {colors} from '../../theme';

export function ArchivedPdfRow({receipt}: {receipt: Receipt}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {mutate: downloadPdf, isPending} = useDownloadArchivedPdf();
  const title = t('receipt.pdf.archived');

  function openPdf(): void {
    downloadPdf(receipt, {
      onSuccess: filePath => navigation.navigate('PdfPreview', {filePath, title}),
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <ListRow
      icon={FileCheck}
      tone="neutral"
      title={title}
      subtitle={t('receipt.pdf.archivedHint')}
      trailing={isPending ? <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} /> : undefined}
      onPress={isPending ? undefined : openPdf}
    />
  );
}
