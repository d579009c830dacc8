import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {Header, IconButton, QueryState, Screen} from '../../components/ui';
import {useHomeFiguresQuery} from '../../hooks/useSummaries';
import {useOrganization} from '../../hooks/useOrganization';
import {Dashboard, DashboardSkeleton} from './Dashboard';
import {EmptyHome} from './EmptyHome';

export default function HomeScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organization} = useOrganization();
  const query = useHomeFiguresQuery();

  const header = (
    <Header title={organization.name} leading="none">
      <IconButton icon={Settings} label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
    </Header>
  );
  return (
    <Screen header={header}>
      {organization.receiptsIssued === 0 ? (
        <EmptyHome />
      ) : (
        <QueryState query={query} skeleton={<DashboardSkeleton />}>
          {figures => <Dashboard figures={figures} />}
        </QueryState>
      )}
    </Screen>
  );
}
