import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/member';
import {Badge} from '../../components/ui';
import type {Tone} from '../../theme';

const STATUS_TONES: Record<Member['status'], Tone> = {active: 'success', invited: 'warning', removed: 'neutral'};

export function MemberStatusBadge({status}: Pick<Member, 'status'>): React.JSX.Element {
  const {t} = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`members.statuses.${status}`)} />;
}
