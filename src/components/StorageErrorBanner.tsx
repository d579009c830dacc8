import {useTranslation} from 'react-i18next';
import {Banner} from './ui';

/** Says that an edit could not be written to the outbox. It renders nothing while `error` is null. */
export function StorageErrorBanner({error}: {error: Error | null}): React.JSX.Element | null {
  const {t} = useTranslation();
  return error && <Banner tone="error" message={t('sync.storageError')} />;
}
