import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components/ui';

const LINKS = [
  {route: 'Reports', icon: ChartColumn},
  {route: 'Events', icon: CalendarDays},
  {route: 'CashInHand', icon: Wallet},
  {route: 'ImportDonors', icon: FileUp},
] as const;

/** Owner only. */
export function CollectionLinks(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {LINKS.map(({route, icon}) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`settings.links.${route}.title`)}
          subtitle={t(`settings.links.${route}.summary`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListCard>
  );
}
