import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutSheet} from '../../components/SignOutSheet';
import {Button, Header} from '../../components/ui';
import {useMemberships} from '../../hooks/useSession';

/** A user with no organization has no screen to go back to and no Settings, so the header offers Sign out. */
export function JoinHeader(): React.JSX.Element {
  const {t} = useTranslation();
  const hasOrganization = useMemberships('active').length > 0;
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (hasOrganization) {
    return <Header title={t('members.join.header')} />;
  }
  return (
    <Header title={t('members.join.header')} leading="none">
      <Button variant="text" label={t('members.signOut.action')} onPress={() => setIsSignOutOpen(true)} />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Header>
  );
}
