import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {buildWhatsAppUrl} from '../../../domain/whatsApp';
import {ListCard, ListRow, useToast} from '../../components/ui';
import {usePlatform} from '../../hooks/usePlatform';

/** Sends the summary without the PDF. WhatsApp can refuse a file for a number that is not a saved contact. */
export function SummaryRow({summary, mobile}: {summary: string; mobile: string | null}): React.JSX.Element {
  const {t} = useTranslation();
  const {device, sharing} = usePlatform();
  const showToast = useToast();

  function sendSummary(): void {
    const request = mobile ? device.openUrl(buildWhatsAppUrl(mobile, summary)) : sharing.shareText(summary);
    request.catch(() => showToast(t('receipt.actions.failed'), 'error'));
  }

  return (
    <ListCard>
      <ListRow
        icon={MessageSquareText}
        tone="success"
        title={t('receipt.actions.sendSummary')}
        subtitle={
          mobile
            ? t('receipt.actions.sendSummaryToMobile', {mobile: formatMobileNumber(mobile).replace(' ', '\u00A0')})
            : t('receipt.actions.sendSummaryWithoutMobile')
        }
        onPress={sendSummary}
      />
    </ListCard>
  );
}
