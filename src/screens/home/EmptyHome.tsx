import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FREE_RECEIPT_LIMIT} from '../../../domain/limits';
import {EmptyState} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {OwnCashRow} from './OwnCashRow';
import {PendingTile, usePendingTotal} from './PendingTile';
import {SetupSteps} from './SetupSteps';

export function EmptyHome(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organization, isOwner} = useOrganization();
  const hasPendingItems = usePendingTotal().donorCount > 0;
  return (
    <>
      <EmptyState
        title={t('home.emptyTitle')}
        message={
          isOwner && organization.plan === 'free'
            ? t('home.emptyFreeMessage', {limit: FREE_RECEIPT_LIMIT})
            : t('home.emptyMessage')
        }
        action={{label: t('common.tabs.NewReceipt'), icon: Plus, onPress: () => navigation.navigate('NewReceipt')}}
      />
      {hasPendingItems && (
        <View style={styles.row}>
          <PendingTile />
        </View>
      )}
      {isOwner ? <SetupSteps /> : <OwnCashRow />}
    </>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
