import {useNavigation} from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {calculateCashInHandPaise} from '../../../domain/cashBalance';
import {formatRupees} from '../../../domain/money';
import {Amount, ListCard, ListRow} from '../../components/ui';
import {useCashBalanceQuery} from '../../hooks/useCash';
import {useOrganization} from '../../hooks/useOrganization';

/** Renders nothing until the member has a cash receipt. */
export function OwnCashRow(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const collectorUid = useOrganization().member.uid;
  const balance = useCashBalanceQuery(collectorUid).data;
  if (!balance) {
    return null;
  }

  const cashInHandPaise = calculateCashInHandPaise(balance);
  return (
    <ListCard>
      <ListRow
        icon={Wallet}
        tone="success"
        title={t('cash.title')}
        subtitle={t('cash.notHandedOver')}
        accessibilityLabel={`${t('cash.title')}, ${formatRupees(cashInHandPaise)}`}
        trailing={<Amount amountPaise={cashInHandPaise} />}
        onPress={() => navigation.navigate('CollectorCash', {collectorUid})}
      />
    </ListCard>
  );
}
