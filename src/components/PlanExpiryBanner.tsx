import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {usePlan} from '../hooks/usePlan';
import {Banner} from './ui';

/** Shows in the plan's last days, and afterwards for as long as its expiry blocks issuing. */
export function PlanExpiryBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isExpiring, isLimitReached, expiryDate} = usePlan();
  if (expiryDate === null || !(isExpiring || isLimitReached)) {
    return null;
  }
  return (
    <Banner
      icon={CalendarClock}
      message={t(isExpiring ? 'upgrade.endsOn' : 'upgrade.endedOn', {date: expiryDate})}
      actionLabel={t('upgrade.renew')}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
