import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasReceipts} from '../../../domain/report';
import {DeletionBanner} from '../../components/DeletionBanner';
import {DraftsBanner} from '../../components/DraftsBanner';
import {FiguresStatus} from '../../components/FiguresStatus';
import {OfflineBanner} from '../../components/OfflineBanner';
import {OrganizationSwitcher} from '../../components/OrganizationSwitcher';
import {PlanExpiryBanner} from '../../components/PlanExpiryBanner';
import {IconButton, QueryState, Screen} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useHomeFiguresQuery} from '../../hooks/useSummaries';
import {sizes, spacing} from '../../theme';
import {Dashboard, DashboardSkeleton} from './Dashboard';
import {EmptyHome} from './EmptyHome';

function HomeContent(): React.JSX.Element {
  const {organization, isOwner} = useOrganization();
  const query = useHomeFiguresQuery();
  const hasOnlyZeroFigures = query.data !== undefined && ![query.data.event, query.data.recent].some(hasReceipts);
  // An owner keeps the dashboard between events, because it leads to the reports of past ones.
  const isEmpty = organization.receiptsIssued === 0 || (hasOnlyZeroFigures && !isOwner);
  return (
    <>
      <FiguresStatus query={query} />
      {isEmpty ? (
        <EmptyHome />
      ) : (
        <QueryState query={query} skeleton={<DashboardSkeleton />}>
          {figures => <Dashboard figures={figures} />}
        </QueryState>
      )}
    </>
  );
}

export default function HomeScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View style={styles.header}>
      <OrganizationSwitcher />
      <IconButton icon={Settings} label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
  return (
    <Screen header={header}>
      <DeletionBanner />
      <PlanExpiryBanner />
      <DraftsBanner />
      <OfflineBanner />
      <HomeContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
