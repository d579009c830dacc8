import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Account} from '../../../domain/account';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Banner, Button, Card, Sheet, Text} from '../../components/ui';
import {useSession} from '../../hooks/useSession';
import {colors} from '../../theme';

/** Tells a collector who has reached Create organization how to join their group instead. */
export function JoinHelp({account}: {account: Account}): React.JSX.Element {
  const {t} = useTranslation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="primary"
        icon={UserPlus}
        message={t('onboarding.join.prompt')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('onboarding.join.title')} onClose={() => setIsSheetOpen(false)}>
        <Text color={colors.label}>{t('onboarding.join.askOwner')}</Text>
        <Card variant="soft">
          <Text variant="heading" selectable>
            {formatMobileNumber(account.phone)}
          </Text>
          {account.email !== null && <Text selectable>{account.email}</Text>}
        </Card>
        <Text color={colors.label}>{t('onboarding.join.withoutEmail')}</Text>
        <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        <Button label={t('members.signOut.action')} variant="secondary" onPress={session.signOut} />
      </Sheet>
    </>
  );
}
