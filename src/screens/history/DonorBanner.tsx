import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Banner} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';

interface DonorBannerProps {
  donorId: string | undefined;
  /** Returns to the other matching donors. */
  onChange?(): void;
}

/** Names the donor whose receipts are listed. It renders nothing without one. */
export function DonorBanner({donorId, onChange}: DonorBannerProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const donor = useDonor(donorId);
  if (!donor) {
    return null;
  }
  const title = t('history.search.donorReceipts', {name: donor.name});
  return (
    <Banner
      tone="primary"
      icon={UserRound}
      message={donor.mobile ? `${title}\n${formatMobileNumber(donor.mobile)}` : title}
      actionLabel={t('common.change')}
      onPress={onChange}
    />
  );
}
