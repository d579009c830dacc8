import Banknote from 'lucide-react-native/icons/banknote';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCashInHandPaise} from '../../../domain/cashBalance';
import type {Member} from '../../../domain/member';
import {formatRupees} from '../../../domain/money';
import {Banner, ConfirmSheet, ListRow, useToast} from '../../components/ui';
import {useCashBalanceQuery} from '../../hooks/useCash';
import {useRemoveMember} from '../../hooks/useMembers';

/** Removes an active member or withdraws an invite. */
export function RemoveMemberRow({member: {uid, name, status}}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const action = status === 'invited' ? 'withdraw' : 'remove';
  const cashInHandPaise = calculateCashInHandPaise(useCashBalanceQuery(uid).data ?? null);
  const removal = useRemoveMember(uid, () => {
    setIsOpen(false);
    showToast(t(`members.${action}.done`));
  });

  return (
    <>
      <ListRow icon={UserMinus} tone="error" title={t(`members.${action}.open`)} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t(`members.${action}.title`, {name})}
        message={t(`members.${action}.message`)}
        confirmLabel={t(`members.${action}.confirm`)}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={() => setIsOpen(false)}>
        {cashInHandPaise > 0 && (
          <Banner icon={Banknote} message={t('members.remove.cash', {name, amount: formatRupees(cashInHandPaise)})} />
        )}
      </ConfirmSheet>
    </>
  );
}
