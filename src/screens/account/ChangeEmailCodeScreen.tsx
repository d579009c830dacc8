import {useTranslation} from 'react-i18next';
import {CodeScreen} from '../../components/CodeScreen';
import {useToast} from '../../components/ui';
import {useChangeEmail, useRequestEmailChangeCode} from '../../hooks/useProfile';
import type {StackScreenProps} from '../../navigation/types';

export default function ChangeEmailCodeScreen({
  navigation,
  route,
}: StackScreenProps<'ChangeEmailCode'>): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const {email, sentAtMs} = route.params;
  const resend = useRequestEmailChangeCode();
  const verification = useChangeEmail(() => {
    showToast(t('members.profile.emailChanged'));
    navigation.popTo('Profile');
  });

  return (
    <CodeScreen
      message={t('signIn.code.sentToEmail', {email})}
      submitLabel={t('members.profile.changeEmail')}
      verification={verification}
      resend={resend}
      request={email}
      sentAtMs={sentAtMs}
      onResent={newSentAtMs => navigation.setParams({sentAtMs: newSentAtMs})}
    />
  );
}
