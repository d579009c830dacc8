import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberships, useSession} from '../hooks/useSession';
import {Header, IconButton, ListCard, ListRow, Sheet} from './ui';

/** A user with no organization cannot reach Settings, so the header offers its account actions. */
export function AccountHeader({title}: {title: string}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const hasOrganization = useMemberships('active').length > 0;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openScreen(name: 'Privacy' | 'DeleteAccount'): void {
    setIsMenuOpen(false);
    navigation.navigate(name);
  }

  if (hasOrganization) {
    return <Header title={title} />;
  }
  return (
    <Header title={title} leading="none">
      <IconButton icon={EllipsisVertical} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <Sheet isOpen={isMenuOpen} title={t('settings.accountSection')} onClose={() => setIsMenuOpen(false)}>
        <ListCard>
          <ListRow icon={ShieldCheck} title={t('settings.privacy')} onPress={() => openScreen('Privacy')} />
          <ListRow
            icon={Trash}
            tone="error"
            title={t('settings.deletion')}
            onPress={() => openScreen('DeleteAccount')}
          />
          <ListRow icon={LogOut} tone="neutral" title={t('members.signOut.action')} onPress={session.signOut} />
        </ListCard>
      </Sheet>
    </Header>
  );
}
