import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';
import {canChangeDocument} from '../../../domain/ownership';
import {Banner} from '../../components/ui';
import type {LocalDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {useSetArchived} from './useSetArchived';

export function ArchivedBanner({donor}: {donor: LocalDonor}): React.JSX.Element | null {
  const {t} = useTranslation();
  const canRestore = canChangeDocument(useOrganization().member, donor.createdBy);
  const setArchived = useSetArchived();
  return donor.archived ? (
    <Banner
      icon={Archive}
      message={t('donors.archivedNotice')}
      actionLabel={t('donors.restore')}
      onPress={canRestore ? () => setArchived(donor, false) : undefined}
    />
  ) : null;
}
