import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {ButtonRow, Header, IconButton, Screen} from '../../components/ui';
import {useDraft} from '../../hooks/useDrafts';
import {useIssueDraft} from '../../hooks/useIssueDraft';
import type {StackScreenProps} from '../../navigation/types';
import {ConnectionError, hasReason} from '../../services/api/apiError';
import {DiscardDraftSheet} from './DiscardDraftSheet';
import {DraftIssueButton} from './DraftIssueButton';
import {DraftPreview} from './DraftPreview';
import {DraftStatus} from './DraftStatus';
import {useIssueErrorHandler} from './useIssueErrorHandler';
import {useOutcomeGuard} from './useOutcomeGuard';
import {usePreventBack} from './usePreventBack';

/** A confirmed draft that is not issued yet, with the reason and the ways forward. */
export default function DraftScreen({navigation, route}: StackScreenProps<'Draft'>): React.JSX.Element | null {
  const {t} = useTranslation();
  const {draftId, hasConnectionFailed = false} = route.params;
  const issuing = useIssueDraft();
  const storedDraft = useDraft(draftId);
  const [initialDraft] = useState(storedDraft);
  // The stored draft changes status during an attempt, and is removed before the screen is left.
  const draft = issuing.isPending ? issuing.variables : (storedDraft ?? initialDraft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {isChecking, runIfUnissued} = useOutcomeGuard(openReceipt);
  const handleIssueError = useIssueErrorHandler();
  const isBusy = issuing.isPending || isChecking;
  usePreventBack(issuing.isPending);

  function openReceipt({id}: Receipt): void {
    navigation.replace('Receipt', {receiptId: id, isNew: true});
  }

  if (!draft) {
    return null;
  }
  const openForm = (): void => runIfUnissued(draft, () => navigation.replace('NewReceipt', {draftId}));
  const secondaryProps = {variant: 'secondary', isDisabled: isBusy} as const;
  return (
    <Screen
      header={
        <Header title={t('newReceipt.drafts.draftTitle')}>
          <IconButton
            icon={Trash}
            label={t('newReceipt.drafts.discard')}
            isDisabled={isBusy}
            onPress={() => runIfUnissued(draft, () => setIsDiscarding(true))}
          />
        </Header>
      }
      footer={
        <>
          <DraftIssueButton
            draft={draft}
            isLoading={isBusy}
            onIssue={issuedDraft => issuing.mutate(issuedDraft, {onSuccess: openReceipt, onError: handleIssueError})}
            onEdit={openForm}
          />
          <ButtonRow
            buttons={[
              {...secondaryProps, label: t('common.edit'), icon: Pencil, onPress: openForm},
              {
                ...secondaryProps,
                label: t('receipt.actions.next'),
                icon: Plus,
                onPress: () => navigation.replace('NewReceipt'),
              },
            ]}
          />
        </>
      }>
      <DraftStatus
        draft={draft}
        hasConnectionFailed={issuing.isIdle ? hasConnectionFailed : issuing.error instanceof ConnectionError}
        isRefusedByLimit={hasReason(issuing.error, 'FREE_LIMIT_REACHED')}
      />
      <DraftPreview draft={draft} />
      <DiscardDraftSheet
        draftId={isDiscarding ? draftId : null}
        onDiscarded={navigation.goBack}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
