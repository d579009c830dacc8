import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {CodeScreen} from '../../components/CodeScreen';
import {ListCard, ListRow} from '../../components/ui';
import {useRequestCode, useVerifyCode} from '../../hooks/useSignIn';
import type {StackScreenProps} from '../../navigation/types';

export default function SignInCodeScreen({navigation, route}: StackScreenProps<'SignInCode'>): React.JSX.Element {
  const {t} = useTranslation();
  const {request, sentAtMs} = route.params;
  const verification = useVerifyCode(request.phone);
  const resend = useRequestCode();
  const mobile = formatMobileNumber(request.phone);
  // The server never reveals which addresses a number has.
  const sentMessage = request.email
    ? t('signIn.code.sentToEmail', {email: request.email})
    : t('signIn.code.sentForNumber', {mobile});

  return (
    <CodeScreen
      message={sentAtMs === null ? t('signIn.code.enterForNumber', {mobile}) : sentMessage}
      submitLabel={t('signIn.action')}
      verification={verification}
      resend={resend}
      request={request}
      sentAtMs={sentAtMs}
      onResent={newSentAtMs => navigation.setParams({sentAtMs: newSentAtMs})}>
      {request.email === null && (
        <ListCard>
          <ListRow icon={Users} title={t('signIn.code.collectorTitle')} subtitle={t('signIn.code.collectorHint')} />
          <ListRow
            icon={Mail}
            title={t('signIn.useOwnEmail')}
            subtitle={t('signIn.code.ownEmailHint')}
            onPress={() => navigation.popTo('SignIn', {hasEmailField: true})}
          />
        </ListCard>
      )}
    </CodeScreen>
  );
}
