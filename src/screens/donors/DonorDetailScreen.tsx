import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ButtonRow, EmptyState, Header, IconButton, NoDataState, Screen} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';
import {useDownloadState} from '../../hooks/useSync';
import type {StackScreenProps} from '../../navigation/types';
import {ArchivedBanner} from './ArchivedBanner';
import {DonorMenuSheet} from './DonorMenuSheet';
import {DonorPendingItems} from './DonorPendingItems';
import {DonorProfile} from './DonorProfile';
import {DonorReceipts} from './DonorReceipts';

export default function DonorDetailScreen({route, navigation}: StackScreenProps<'DonorDetail'>): React.JSX.Element {
  const {t} = useTranslation();
  const donor = useDonor(route.params.donorId);
  const download = useDownloadState('hasDownloadedDonors');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!donor) {
    return (
      <Screen header={<Header title={t('donors.donor')} />}>
        {download.isComplete ? (
          <EmptyState
            icon={UserRoundX}
            title={t('reasons.DONOR_DELETED')}
            action={{label: t('common.back'), onPress: navigation.goBack}}
          />
        ) : (
          <NoDataState error={download.error} onRetry={download.retry} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('donors.donor')}>
          <IconButton icon={EllipsisVertical} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
        </Header>
      }
      footer={
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              label: t('pending.add'),
              onPress: () => navigation.navigate('PendingForm', {donorId: donor.id}),
            },
            {label: t('common.tabs.NewReceipt'), onPress: () => navigation.navigate('NewReceipt', {donorId: donor.id})},
          ]}
        />
      }>
      <OfflineBanner />
      <ArchivedBanner donor={donor} />
      <DonorProfile donor={donor} />
      <DonorPendingItems donorId={donor.id} />
      <DonorReceipts donor={donor} />
      <DonorMenuSheet donor={donor} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
