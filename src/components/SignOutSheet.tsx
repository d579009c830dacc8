import {useTranslation} from 'react-i18next';
import {useAccount, useSession} from '../hooks/useSession';
import {ConfirmSheet, type SheetProps} from './ui';

export function SignOutSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): React.JSX.Element {
  const {t} = useTranslation();
  const session = useSession();
  const account = useAccount();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('members.signOut.title')}
      message={t(`members.signOut.${account?.kind ?? 'personal'}`)}
      confirmLabel={t('members.signOut.action')}
      onConfirm={session.signOut}
    />
  );
}
