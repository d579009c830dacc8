import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components/ui';
import {useMembersByUid} from '../../hooks/useMembersByUid';

interface CollectorIdentityProps {
  collectorUid: string;
  /** Replaces the collector's role. */
  subtitle?: string;
}

/** Tells the owner whose cash a screen shows. */
export function CollectorIdentity({collectorUid, subtitle}: CollectorIdentityProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const member = useMembersByUid().get(collectorUid);
  if (!member) {
    return null;
  }
  const role = member.status === 'removed' ? t('cash.removed') : t(`common.roles.${member.role}`);
  return <ListRow leading={<Avatar name={member.name} />} title={member.name} subtitle={subtitle ?? role} />;
}
