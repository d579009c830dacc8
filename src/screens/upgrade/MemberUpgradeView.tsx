import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {PlanCard} from '../../components/PlanCard';
import {EmptyState, Header, Screen} from '../../components/ui';
import {useSharing} from '../../components/useSharing';
import {useOrganization} from '../../hooks/useOrganization';

export function MemberUpgradeView(): React.JSX.Element {
  const {t} = useTranslation();
  const {shareText} = useSharing();
  const {organization} = useOrganization();
  const requestText = t('upgrade.askOwnerText', {organization: organization.name});

  return (
    <Screen header={<Header title={t('upgrade.title')} />}>
      <PlanCard hasUpgradeButton={false} />
      <EmptyState
        icon={Crown}
        title={t('upgrade.askOwnerTitle')}
        message={t('upgrade.askOwnerMessage')}
        action={{label: t('upgrade.askOwner'), icon: MessageCircle, onPress: () => shareText(requestText)}}
      />
    </Screen>
  );
}
