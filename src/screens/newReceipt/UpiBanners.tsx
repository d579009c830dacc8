import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/ui';
import {useSharing} from '../../components/useSharing';
import {useOrganization} from '../../hooks/useOrganization';

/** Says why UPI is disabled. The owner can upload the QR, and a member can send the owner a request. */
export function UpiSetupBanner(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareText} = useSharing();
  const {organization, isOwner} = useOrganization();
  const requestText = t('newReceipt.upi.askOwnerMessage', {orgName: organization.name});

  return (
    <Banner
      tone="neutral"
      icon={QrCode}
      message={t(isOwner ? 'newReceipt.upi.disabledForOwner' : 'newReceipt.upi.disabledForMember')}
      actionLabel={t(isOwner ? 'newReceipt.upi.uploadQr' : 'newReceipt.upi.askOwner')}
      onPress={() => (isOwner ? navigation.navigate('UpiSettings') : shareText(requestText))}
    />
  );
}

interface UpiVerificationBannerProps {
  isVerified: boolean;
  onShowQr(): void;
}

export function UpiVerificationBanner({isVerified, onShowQr}: UpiVerificationBannerProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Banner
      tone={isVerified ? 'success' : 'warning'}
      icon={isVerified ? CircleCheck : QrCode}
      message={t(isVerified ? 'newReceipt.upi.verified' : 'newReceipt.upi.notVerified')}
      actionLabel={t('newReceipt.upi.showQr')}
      onPress={onShowQr}
    />
  );
}
