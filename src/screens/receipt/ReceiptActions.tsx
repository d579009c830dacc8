import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../../domain/language';
import type {Receipt} from '../../../domain/receipt';
import {Banner, Button, ButtonRow} from '../../components/ui';
import {useReceiptPdf} from '../../hooks/useReceiptPdf';
import {ActionSheet} from './ActionSheet';
import {type ShareTarget, usePdfSharing} from './usePdfSharing';

type PdfTarget = ShareTarget | {type: 'preview'};

interface ReceiptActionsProps {
  receipt: Receipt;
  language: Language;
  summary: string;
  onNextReceipt?(): void;
}

export function ReceiptActions({receipt, language, summary, onNextReceipt}: ReceiptActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {problem, preparePdf} = useReceiptPdf(receipt, language);
  const pdfSharing = usePdfSharing();
  const [pendingTarget, setPendingTarget] = useState<PdfTarget | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('receipt.title', {number: receipt.number});

  async function sendPdf(target: PdfTarget): Promise<void> {
    setPendingTarget(target);
    const preparedPdf = await preparePdf();
    setPendingTarget(null);
    if (!preparedPdf || !navigation.isFocused()) {
      return;
    }
    const shouldArchive = preparedPdf.isComplete && receipt.status === 'issued' && receipt.pdfPath === null;
    const pdf = {filePath: preparedPdf.filePath, archiveReceiptId: shouldArchive ? receipt.id : undefined};
    if (target.type === 'preview') {
      navigation.navigate('PdfPreview', {...pdf, title});
    } else {
      pdfSharing.mutate({...pdf, target});
    }
  }

  return (
    <>
      {problem && (
        <Banner
          tone={problem === 'failed' ? 'error' : 'warning'}
          message={t(`receipt.pdf.${problem}`)}
          actionLabel={t('common.retry')}
          onPress={preparePdf}
        />
      )}
      <Button
        label={t('receipt.actions.shareToWhatsApp')}
        icon={MessageCircle}
        variant="success"
        isLoading={pendingTarget?.type === 'whatsApp'}
        onPress={() => sendPdf({type: 'whatsApp', message: summary, mobile: receipt.donorMobile})}
      />
      <ButtonRow
        buttons={[
          {
            label: t('receipt.actions.saveOrShare'),
            icon: FileDown,
            variant: 'secondary',
            isLoading: pendingTarget !== null && pendingTarget.type !== 'whatsApp',
            onPress: () => setIsSheetOpen(true),
          },
          onNextReceipt && {label: t('receipt.actions.next'), icon: Plus, variant: 'secondary', onPress: onNextReceipt},
        ]}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {icon: Download, title: t('receipt.pdf.save'), onPress: () => sendPdf({type: 'downloads'})},
          {icon: Share2, title: t('receipt.pdf.share'), onPress: () => sendPdf({type: 'shareSheet'})},
          {icon: Eye, title: t('receipt.pdf.preview'), onPress: () => sendPdf({type: 'preview'})},
        ]}
      />
    </>
  );
}
