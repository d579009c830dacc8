import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {CancelReceiptSheet} from '../../components/CancelReceiptSheet';
import {IconButton} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {ActionSheet, type SheetAction} from './ActionSheet';

export function ReceiptMenu({receipt}: {receipt: Receipt}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOwner} = useOrganization();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  const actions: SheetAction[] = [
    {
      icon: User,
      title: t('receipt.actions.openDonor'),
      subtitle: receipt.donorName,
      onPress: () => navigation.navigate('DonorDetail', {donorId: receipt.donorId}),
    },
  ];
  if (isOwner && receipt.status === 'issued') {
    actions.push({
      icon: Ban,
      tone: 'error',
      title: t('receipt.actions.cancel'),
      subtitle: t('receipt.actions.cancelHint'),
      onPress: () => setIsCancelSheetOpen(true),
    });
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('receipt.title', {number: receipt.number})}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <CancelReceiptSheet receipt={receipt} isOpen={isCancelSheetOpen} onClose={() => setIsCancelSheetOpen(false)} />
    </>
  );
}
