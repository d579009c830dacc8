import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/ui';
import {hasReason} from '../../services/api/apiError';
import {ExpectedError} from '../../services/expectedError';

/** Returns a handler for the failures that a waiting draft does not show by itself. */
export function useIssueErrorHandler(): (error: Error) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  return error => {
    if (!(error instanceof ExpectedError)) {
      showToast(t('common.unexpectedError'), 'error');
    } else if (hasReason(error, 'FREE_LIMIT_REACHED')) {
      navigation.navigate('Upgrade');
    }
  };
}
