import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {ReceiptRow} from '../../components/ReceiptRow';
import {Button, EmptyState, Header, List, ListScreen, SectionHeader} from '../../components/ui';
import {useDrafts} from '../../hooks/useDrafts';
import {useIssueDrafts} from '../../hooks/useIssueDraft';
import type {StackScreenProps} from '../../navigation/types';
import {ConnectionError} from '../../services/api/apiError';
import {type Draft, isDraftReady} from '../../services/drafts/draft';
import {DiscardDraftSheet} from './DiscardDraftSheet';
import {DraftCard} from './DraftCard';
import {ConnectBanner} from './DraftStatus';
import {useIssueErrorHandler} from './useIssueErrorHandler';
import {useOutcomeGuard} from './useOutcomeGuard';
import {usePreventBack} from './usePreventBack';

export default function DraftsScreen({navigation}: StackScreenProps<'Drafts'>): React.JSX.Element {
  const {t} = useTranslation();
  const drafts = useDrafts();
  const readyDrafts = drafts.filter(isDraftReady);
  const [issuedReceipts, setIssuedReceipts] = useState<Receipt[]>([]);
  const [discardedDraftId, setDiscardedDraftId] = useState<string | null>(null);
  const issuing = useIssueDrafts(addIssuedReceipt);
  const {isChecking, runIfUnissued} = useOutcomeGuard(addIssuedReceipt);
  const handleIssueError = useIssueErrorHandler();
  const issuingIds = issuing.isPending ? issuing.variables.map(({receiptId}) => receiptId) : [];
  usePreventBack(issuing.isPending);

  function addIssuedReceipt(receipt: Receipt): void {
    setIssuedReceipts(receipts => [...receipts, receipt]);
  }

  function issueDrafts(selectedDrafts: Draft[]): void {
    issuing.mutate(selectedDrafts, {onError: handleIssueError});
  }

  const issueAllButton = readyDrafts.length > 1 && (
    <Button
      label={t('newReceipt.drafts.issueAll', {draftCount: readyDrafts.length})}
      isLoading={issuing.isPending || isChecking}
      onPress={() => issueDrafts(readyDrafts)}
    />
  );
  const issuedSection = (
    <>
      <SectionHeader title={t('newReceipt.drafts.issued')} />
      {issuedReceipts.map(receipt => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
    </>
  );
  const emptyState = (
    <EmptyState
      title={t('newReceipt.drafts.emptyTitle')}
      message={t('newReceipt.drafts.emptyMessage')}
      action={{label: t('common.tabs.NewReceipt'), onPress: () => navigation.replace('NewReceipt')}}
    />
  );
  return (
    <ListScreen header={<Header title={t('newReceipt.drafts.title')} />} footer={issueAllButton}>
      {drafts.length > 0 && <ConnectBanner hasConnectionFailed={issuing.error instanceof ConnectionError} />}
      <List
        data={drafts}
        keyExtractor={({receiptId}) => receiptId}
        renderItem={({item: draft}) => (
          <DraftCard
            draft={draft}
            isIssuing={issuingIds.includes(draft.receiptId)}
            isDisabled={issuing.isPending || isChecking}
            onIssue={() => issueDrafts([draft])}
            onDiscard={() => runIfUnissued(draft, () => setDiscardedDraftId(draft.receiptId))}
          />
        )}
        ListEmptyComponent={issuedReceipts.length === 0 ? emptyState : null}
        ListFooterComponent={issuedReceipts.length === 0 ? null : issuedSection}
      />
      <DiscardDraftSheet
        draftId={discardedDraftId}
        onDiscarded={() => setDiscardedDraftId(null)}
        onClose={() => setDiscardedDraftId(null)}
      />
    </ListScreen>
  );
}
