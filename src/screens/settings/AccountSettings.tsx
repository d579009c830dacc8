import {useNavigation} from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../domain/language';
import {SignOutSheet} from '../../components/SignOutSheet';
import {ListCard, ListRow, OptionSheet} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useChangeLanguage, useLanguage} from '../../hooks/useSession';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({value: language, label: LANGUAGE_NAMES[language]}));

export function AccountSettings(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {member, isOwner} = useOrganization();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          icon={UserRound}
          title={t('settings.profile')}
          subtitle={`${member.name} · ${t(`common.roles.${member.role}`)}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        {/* A collector account has no switcher, which offers this to every other account. */}
        {member.accountKind === 'collector' && (
          <ListRow
            icon={Plus}
            title={t('onboarding.title')}
            onPress={() => navigation.navigate('CreateOrganization')}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy')}
          subtitle={t('settings.privacySummary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('settings.deletion')}
          subtitle={t(isOwner ? 'settings.ownerDeletionSummary' : 'settings.memberDeletionSummary')}
          onPress={() => navigation.navigate(isOwner ? 'DeleteOrganization' : 'DeleteAccount')}
        />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('members.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListCard>
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        selectedValue={language}
        onSelect={changeLanguage}
        onClose={closeSheet}
      />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </>
  );
}
