import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionHeader, Text} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {colors} from '../../theme';

export function SignInCodeHistory({timesMs}: {timesMs: number[]}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const titles = timesMs.length > 0 ? timesMs.map(formatDateTime) : [t('members.profile.noCodes')];
  return (
    <>
      <SectionHeader title={t('members.profile.codesTitle')} />
      <Text variant="small" color={colors.secondaryText}>
        {t('members.profile.codesHint')}
      </Text>
      <ListCard>
        {titles.map((title, index) => (
          <ListRow key={index} icon={KeyRound} tone="neutral" title={title} />
        ))}
      </ListCard>
    </>
  );
}
