import MessageCircle from 'lucide-react-native/icons/message-circle';
import {buildWhatsAppUrl} from '../../../domain/whatsApp';
import {Button, ErrorBanner} from '../../components/ui';
import {useOpenUrl} from '../../hooks/useSharing';

const MOBILE_DIGIT_COUNT = 10;

interface WhatsAppButtonProps {
  label: string;
  phone: string;
  message: string;
}

export function WhatsAppButton({label, phone, message}: WhatsAppButtonProps): React.JSX.Element {
  const {mutate: openUrl, error} = useOpenUrl();
  const url = buildWhatsAppUrl(phone.slice(-MOBILE_DIGIT_COUNT), message);
  return (
    <>
      <ErrorBanner error={error} />
      <Button variant="success" icon={MessageCircle} label={label} onPress={() => openUrl(url)} />
    </>
  );
}
