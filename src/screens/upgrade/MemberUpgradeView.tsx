import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {PlanCard} from '../../components/PlanCard';
import {EmptyState, Header, Screen, useToast} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {usePlatform} from '../../hooks/usePlatform';

export function MemberUpgradeView(): React.JSX.Element {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const {organization} = useOrganization();
  const showToast = useToast();

  function shareRequest(): void {
    sharing
      .shareText(t('upgrade.askOwnerText', {organization: organization.name}))
      .catch(() => showToast(t('common.unexpectedError'), 'error'));
  }

  return (
    <Screen header={<Header title={t('upgrade.title')} />}>
      <PlanCard hasUpgradeButton={false} />
      <EmptyState
        icon={Crown}
        title={t('upgrade.askOwnerTitle')}
        message={t('upgrade.askOwnerMessage')}
        action={{label: t('upgrade.askOwner'), icon: MessageCircle, onPress: shareRequest}}
      />
    </Screen>
  );
}
