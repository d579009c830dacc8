import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Member} from '../../../domain/member';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {CODE_LIFETIME_MINUTES, CODE_LIFETIME_MS} from '../../../domain/signInCode';
import {Banner, Button, Card, ErrorBanner, ListRow, Sheet, Text} from '../../components/ui';
import {useCountdown} from '../../hooks/useCountdown';
import {useCreateSignInCode} from '../../hooks/useMembers';
import {colors, spacing} from '../../theme';
import {WhatsAppButton} from './WhatsAppButton';

interface SignInCodeProps {
  code: string;
  expiresAtMs: number;
  phone: string;
}

function SignInCode({code, expiresAtMs, phone}: SignInCodeProps): React.JSX.Element {
  const {t} = useTranslation();
  const remainingTime = useCountdown(expiresAtMs);
  if (remainingTime === null) {
    return <Banner message={t('members.code.expired')} />;
  }
  return (
    <>
      <Card variant="soft">
        <Text selectable variant="display" fontSize={44} color={colors.primary} align="center" style={styles.code}>
          {code}
        </Text>
        <Text variant="small" color={colors.label} align="center">
          {t('members.code.expiresIn', {time: remainingTime})}
        </Text>
      </Card>
      <WhatsAppButton
        label={t('members.code.share')}
        phone={phone}
        message={t('members.code.message', {code, minuteCount: CODE_LIFETIME_MINUTES})}
      />
    </>
  );
}

export function SignInCodeRow({member, phone}: {member: Member; phone: string}): React.JSX.Element {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {mutate: createCode, data, submittedAt, isPending, error} = useCreateSignInCode(member.uid);

  function openSheet(): void {
    setIsOpen(true);
    createCode();
  }

  return (
    <>
      <ListRow icon={KeyRound} title={t('members.code.get')} subtitle={t('members.code.hint')} onPress={openSheet} />
      <Sheet isOpen={isOpen} title={t('members.code.title', {name: member.name})} onClose={() => setIsOpen(false)}>
        <Text color={colors.label}>
          {t('members.code.instructions', {mobile: formatMobileNumber(phone), label: t('signIn.haveCode')})}
        </Text>
        {data && <SignInCode code={data.code} expiresAtMs={submittedAt + CODE_LIFETIME_MS} phone={phone} />}
        <ErrorBanner error={error} />
        <Button
          variant="secondary"
          label={t(error ? 'common.retry' : 'members.code.renew')}
          isLoading={isPending}
          onPress={createCode}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: spacing.xs}});
