import MessageCircle from 'lucide-react-native/icons/message-circle';
import {parseMobileNumber} from '../../../domain/mobileNumber';
import {Button} from '../../components/ui';
import {useSharing} from '../../components/useSharing';

interface WhatsAppButtonProps {
  label: string;
  phone: string;
  message: string;
}

export function WhatsAppButton({label, phone, message}: WhatsAppButtonProps): React.JSX.Element {
  const {sendMessage} = useSharing();
  const mobile = parseMobileNumber(phone);
  return <Button variant="success" icon={MessageCircle} label={label} onPress={() => sendMessage(mobile, message)} />;
}
