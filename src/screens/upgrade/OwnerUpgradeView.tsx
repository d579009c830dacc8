import {useNavigation} from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import type {StoreName} from '../../../domain/callables/purchases';
import {PlanCard} from '../../components/PlanCard';
import {EmptyState, Header, NoDataState, Screen, Skeleton, SkeletonBlock} from '../../components/ui';
import {useIsOnline, usePlatform} from '../../hooks/usePlatform';
import {useBillingPlansQuery, usePurchase} from '../../hooks/usePurchase';
import {colors, radii} from '../../theme';
import {PlanOffer} from './PlanOffer';
import {PurchaseFooter} from './PurchaseFooter';

const STORE_LABELS: Record<StoreName, string> = {googlePlay: 'Google Play', appStore: 'App Store'};

export function OwnerUpgradeView(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = usePlatform();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const plansQuery = useBillingPlansQuery();
  const plan = plansQuery.data?.[0];

  function renderContent(): React.JSX.Element {
    if (purchase.isComplete) {
      return (
        <EmptyState
          badgeColor={colors.successButton}
          title={t('upgrade.successTitle')}
          message={t('upgrade.successMessage')}
          action={{label: t('common.continue'), onPress: navigation.goBack}}
        />
      );
    }
    if (plan) {
      return <PlanOffer price={plan.price} />;
    }
    if (plansQuery.isPending || !isOnline) {
      const skeleton = (
        <Skeleton>
          <SkeletonBlock height={124} borderRadius={radii.hero} />
          <SkeletonBlock height={196} />
        </Skeleton>
      );
      return <NoDataState error={null} onRetry={plansQuery.refetch} skeleton={skeleton} />;
    }
    return (
      <EmptyState
        icon={Store}
        badgeColor={colors.error}
        title={t('upgrade.storeUnavailableTitle')}
        message={t('upgrade.storeUnavailableMessage', {store: STORE_LABELS[billing.store]})}
        action={{label: t('common.retry'), onPress: plansQuery.refetch}}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('upgrade.title')} />}
      footer={plan && !purchase.isComplete && <PurchaseFooter plan={plan} purchase={purchase} />}>
      <PlanCard hasUpgradeButton={false} />
      {renderContent()}
    </Screen>
  );
}
