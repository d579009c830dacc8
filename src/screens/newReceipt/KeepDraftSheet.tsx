import {useTranslation} from 'react-i18next';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {Button, Sheet, Text} from '../../components/ui';
import {useRemoveDraft, useSaveDraft} from '../../hooks/useDrafts';
import type {Draft} from '../../services/drafts/draft';
import {colors} from '../../theme';

interface KeepDraftSheetProps {
  draft: Draft;
  isOpen: boolean;
  /** Called after the draft was stored or removed. */
  onDone(): void;
  onClose(): void;
}

/** Asks what becomes of an edited form that the user is leaving. */
export function KeepDraftSheet({draft, isOpen, onDone, onClose}: KeepDraftSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const saving = useSaveDraft();
  const removal = useRemoveDraft();
  return (
    <Sheet isOpen={isOpen} title={t('newReceipt.drafts.leaveTitle')} onClose={onClose}>
      <Text color={colors.label}>{t('newReceipt.drafts.leaveMessage')}</Text>
      <StorageErrorBanner error={saving.error ?? removal.error} />
      <Button label={t('newReceipt.drafts.keep')} onPress={() => saving.mutate(draft, {onSuccess: onDone})} />
      <Button
        label={t('common.discard')}
        variant="dangerSecondary"
        onPress={() => removal.mutate(draft.receiptId, {onSuccess: onDone})}
      />
      <Button label={t('common.keepEditing')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
