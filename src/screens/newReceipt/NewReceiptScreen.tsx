import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useConfirmDraft} from '../../hooks/useDrafts';
import {useIssueDraft} from '../../hooks/useIssueDraft';
import {useIsOnline} from '../../hooks/usePlatform';
import type {StackScreenProps} from '../../navigation/types';
import {ConnectionError} from '../../services/api/apiError';
import type {Draft} from '../../services/drafts/draft';
import {ConfirmReceiptSheet} from './ConfirmReceiptSheet';
import {KeepDraftSheet} from './KeepDraftSheet';
import {QrPanel} from './QrPanel';
import {ReceiptForm} from './ReceiptForm';
import {useDraftForm} from './useDraftForm';
import {useInitialDraft} from './useInitialDraft';
import {useIssueErrorHandler} from './useIssueErrorHandler';
import {usePreventBack} from './usePreventBack';

export default function NewReceiptScreen({navigation, route}: StackScreenProps<'NewReceipt'>): React.JSX.Element {
  const draftForm = useDraftForm(useInitialDraft(route.params));
  const {draft} = draftForm;
  const [step, setStep] = useState<'form' | 'qrPanel' | 'preview'>('form');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmation = useConfirmDraft();
  const issuing = useIssueDraft();
  const handleIssueError = useIssueErrorHandler();
  const isOnline = useIsOnline();
  const hasInput = draftForm.isEdited || route.params?.correction !== undefined;

  usePreventBack(hasInput || step !== 'form', action => {
    if (step === 'qrPanel') {
      setStep('form');
    } else if (step === 'form') {
      setBlockedAction(action);
    }
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function issueConfirmedDraft(confirmedDraft: Draft): void {
    issuing.mutate(confirmedDraft, {
      onSuccess: ({id}) => navigation.replace('Receipt', {receiptId: id, isNew: true}),
      onError(error) {
        const hasConnectionFailed = isOnline && error instanceof ConnectionError;
        navigation.replace('Draft', {draftId: draft.receiptId, hasConnectionFailed});
        handleIssueError(error);
      },
    });
  }

  return (
    <>
      {step === 'qrPanel' ? (
        <QrPanel draftForm={draftForm} onVerified={() => setStep('preview')} onClose={() => setStep('form')} />
      ) : (
        <ReceiptForm draftForm={draftForm} onShowQr={() => setStep('qrPanel')} onConfirm={() => setStep('preview')} />
      )}
      <ConfirmReceiptSheet
        draft={draft}
        isOpen={step === 'preview'}
        isIssuing={confirmation.isPending || confirmation.isSuccess}
        saveError={confirmation.error}
        onShowQr={() => setStep('qrPanel')}
        onIssue={() => confirmation.mutate(draft, {onSuccess: issueConfirmedDraft})}
        onClose={() => setStep('form')}
      />
      <KeepDraftSheet
        draft={draft}
        isOpen={blockedAction !== null}
        onDone={leaveScreen}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
