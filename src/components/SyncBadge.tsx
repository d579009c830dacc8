import {useTranslation} from 'react-i18next';
import type {SyncStatus} from '../services/sync/overlay';
import {Badge} from './ui';

/** Marks a row that has an unsent change. */
export function SyncBadge({status}: {status: SyncStatus | undefined}): React.JSX.Element | null {
  const {t} = useTranslation();
  return status ? (
    <Badge label={t(`sync.statuses.${status}`)} tone={status === 'queued' ? 'neutral' : 'error'} />
  ) : null;
}
