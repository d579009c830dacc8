import {useTranslation} from 'react-i18next';
import {ConnectionError, RejectedError} from '../services/api/apiError';

/** Returns a function that describes any thrown error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (error instanceof RejectedError) {
      return t(`reasons.${error.reason}`, {replace: error.values});
    }
    if (error instanceof ConnectionError) {
      return t(error.isTimeout ? 'common.timeoutError' : 'common.connectionError');
    }
    return t('common.unexpectedError');
  };
}
