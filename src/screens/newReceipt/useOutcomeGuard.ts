import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {useToast} from '../../components/ui';
import {useResolveDraftOutcome} from '../../hooks/useIssueDraft';
import type {Draft} from '../../services/drafts/draft';

interface OutcomeGuard {
  isChecking: boolean;
  /** Runs `action` only when it is known that `draft` has no receipt. */
  runIfUnissued(draft: Draft, action: () => void): void;
}

/** `onIssued` receives the receipt of a draft that turns out to be issued. */
export function useOutcomeGuard(onIssued: (receipt: Receipt) => void): OutcomeGuard {
  const {t} = useTranslation();
  const showToast = useToast();
  const resolution = useResolveDraftOutcome();

  function runIfUnissued(draft: Draft, action: () => void): void {
    resolution.mutate(draft, {
      onSuccess(receipt) {
        if (receipt) {
          showToast(t('newReceipt.drafts.alreadyIssued', {number: receipt.number}));
          onIssued(receipt);
        } else {
          action();
        }
      },
      onError: () => showToast(t('newReceipt.drafts.connectToCheck'), 'error'),
    });
  }

  return {isChecking: resolution.isPending, runIfUnissued};
}
