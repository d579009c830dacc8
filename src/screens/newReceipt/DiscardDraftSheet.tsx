import {useTranslation} from 'react-i18next';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {ConfirmSheet} from '../../components/ui';
import {useRemoveDraft} from '../../hooks/useDrafts';

interface DiscardDraftSheetProps {
  /** Null closes the sheet. */
  draftId: string | null;
  onDiscarded(): void;
  onClose(): void;
}

export function DiscardDraftSheet({draftId, onDiscarded, onClose}: DiscardDraftSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const removal = useRemoveDraft();
  return (
    <ConfirmSheet
      isOpen={draftId !== null}
      isDestructive
      title={t('newReceipt.drafts.discardTitle')}
      message={t('newReceipt.drafts.discardMessage')}
      confirmLabel={t('common.discard')}
      isLoading={removal.isPending}
      onConfirm={() => draftId !== null && removal.mutate(draftId, {onSuccess: onDiscarded})}
      onClose={onClose}>
      <StorageErrorBanner error={removal.error} />
    </ConfirmSheet>
  );
}
