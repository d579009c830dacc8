import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FREE_RECEIPT_LIMIT} from '../../../domain/limits';
import {countRemainingReceipts} from '../../../domain/plan';
import {Banner} from '../../components/ui';
import {useNowMs} from '../../hooks/useClock';
import {useOrganization} from '../../hooks/useOrganization';

const FIRST_WARNED_RECEIPT = 20;

/** Says how many free receipts are left, from the form of the 20th on. */
export function FreeLimitBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = countRemainingReceipts(useOrganization().organization, useNowMs());
  if (count > FREE_RECEIPT_LIMIT - FIRST_WARNED_RECEIPT + 1) {
    return null;
  }
  return (
    <Banner
      tone={count === 0 ? 'error' : 'warning'}
      message={count === 0 ? t('reasons.FREE_LIMIT_REACHED') : t('newReceipt.freeReceiptsLeft', {count})}
      actionLabel={t('newReceipt.upgrade')}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
