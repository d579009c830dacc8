import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components/ui';
import {useMembersByUid} from '../../hooks/useMembersByUid';

/** Tells the owner whose cash a screen shows. */
export function CollectorIdentity({collectorUid}: {collectorUid: string}): React.JSX.Element | null {
  const {t} = useTranslation();
  const member = useMembersByUid().get(collectorUid);
  if (!member) {
    return null;
  }
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={member.status === 'removed' ? t('cash.removed') : t(`common.roles.${member.role}`)}
    />
  );
}
