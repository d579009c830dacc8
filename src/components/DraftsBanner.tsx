import {useNavigation} from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import {useTranslation} from 'react-i18next';
import {useDrafts} from '../hooks/useDrafts';
import {Banner} from './ui';

/** Says how many drafts are waiting and opens them. It renders nothing if there are none. */
export function DraftsBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useDrafts().length;
  return count === 0 ? null : (
    <Banner
      icon={FileClock}
      message={t('newReceipt.drafts.waiting', {count})}
      onPress={() => navigation.navigate('Drafts')}
    />
  );
}
