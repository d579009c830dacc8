import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components/ui';

export function OwnerLinks(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Wallet}
        tone="success"
        title={t('cash.title')}
        subtitle={t('home.cashHint')}
        onPress={() => navigation.navigate('CashInHand')}
      />
      <ListRow
        icon={CalendarDays}
        title={t('events.title')}
        subtitle={t('home.eventsHint')}
        onPress={() => navigation.navigate('Events')}
      />
    </ListCard>
  );
}
