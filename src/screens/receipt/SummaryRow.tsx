import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {ListCard, ListRow} from '../../components/ui';
import {useSharing} from '../../components/useSharing';

/** Sends the summary without the PDF. WhatsApp can refuse a file for a number that is not a saved contact. */
export function SummaryRow({summary, mobile}: {summary: string; mobile: string | null}): React.JSX.Element {
  const {t} = useTranslation();
  const {sendMessage} = useSharing();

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
        onPress={() => sendMessage(mobile, summary)}
      />
    </ListCard>
  );
}
