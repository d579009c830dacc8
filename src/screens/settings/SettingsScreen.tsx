import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {DeletionBanner} from '../../components/DeletionBanner';
import {PlanCard} from '../../components/PlanCard';
import {Header, Screen, SectionHeader, Text} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {colors} from '../../theme';
import {AccountSettings} from './AccountSettings';
import {CollectionLinks} from './CollectionLinks';
import {OrganizationSettings} from './OrganizationSettings';

export default function SettingsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <DeletionBanner />
      <PlanCard />
      {isOwner && (
        <>
          <OrganizationSettings />
          <SectionHeader title={t('settings.collectionSection')} />
          <CollectionLinks />
        </>
      )}
      <SectionHeader title={t('settings.accountSection')} />
      <AccountSettings />
      <Text variant="small" color={colors.secondaryText} align="center">
        {t('settings.version', {version})}
      </Text>
    </Screen>
  );
}
