import {useTranslation} from 'react-i18next';
import {useSession, useSessionState} from '../hooks/useSession';
import {useUnsentWorkQuery} from '../hooks/useUnsentWork';
import type {SessionUser} from '../store/sessionState';
import {colors} from '../theme';
import {Banner, Button, ErrorBanner, Sheet, type SheetProps, Text} from './ui';
import {UnsentWorkList} from './UnsentWorkList';

function SignOutConfirmation({user, onCancel}: {user: SessionUser; onCancel(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const orgIds = user.openedOrganizations.map(({orgId}) => orgId);
  const {data: items = [], isPending, error} = useUnsentWorkQuery(user.uid, orgIds);
  const hasUnsentWork = items.length > 0;

  return (
    <>
      <Text color={colors.label}>{t(`members.signOut.${user.account?.kind ?? 'personal'}`)}</Text>
      {hasUnsentWork && (
        <>
          <Banner message={t('members.signOut.unsentWarning')} />
          <UnsentWorkList items={items} />
        </>
      )}
      <ErrorBanner error={error} />
      <Button
        label={t(hasUnsentWork ? 'members.signOut.eraseAction' : 'members.signOut.action')}
        variant={hasUnsentWork ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={signOut}
      />
      <Button label={t('common.notNow')} variant="secondary" onPress={onCancel} />
    </>
  );
}

/** Lists the unsent work of all the user's organizations, because signing out erases it. */
export function SignOutSheet({isOpen, onClose}: Pick<SheetProps, 'isOpen' | 'onClose'>): React.JSX.Element {
  const {t} = useTranslation();
  const user = useSessionState(state => state.user);
  return (
    <Sheet isOpen={isOpen} title={t('members.signOut.title')} onClose={onClose}>
      {user && <SignOutConfirmation user={user} onCancel={onClose} />}
    </Sheet>
  );
}
