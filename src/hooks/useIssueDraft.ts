import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Receipt} from '../../domain/receipt';
import {RejectedError} from '../services/api/apiError';
import type {Draft} from '../services/drafts/draft';
import {type IssueDependencies, issueDraft, resolveDraftOutcome} from '../services/drafts/issueDraft';
import {useDraftStore} from './useDrafts';
import {usePlan} from './usePlan';
import {usePlatform} from './usePlatform';
import {useRecordReceipt} from './useReceipts';
import {useSync} from './useSync';
import {useWorkspace} from './useWorkspace';

function useIssueDependencies(): IssueDependencies {
  return {
    platform: usePlatform(),
    orgId: useWorkspace().orgId,
    isLimitReached: usePlan().isLimitReached,
    draftStore: useDraftStore(),
    sendDependencies: useSync().sendDependencies,
    recordReceipt: useRecordReceipt(),
  };
}

export function useIssueDraft(): UseMutationResult<Receipt, Error, Draft> {
  const dependencies = useIssueDependencies();
  return useMutation({mutationFn: draft => issueDraft(dependencies, draft)});
}

/** Issues drafts in order. It continues past a rejected draft, and stops at a failure that would affect them all. */
export function useIssueDrafts(onIssued: (receipt: Receipt) => void): UseMutationResult<void, Error, Draft[]> {
  const dependencies = useIssueDependencies();
  return useMutation({
    async mutationFn(drafts) {
      for (const draft of drafts) {
        try {
          onIssued(await issueDraft(dependencies, draft));
        } catch (error) {
          if (!(error instanceof RejectedError) || error.reason === 'FREE_LIMIT_REACHED') {
            throw error;
          }
        }
      }
    },
  });
}

/** Resolves to the draft's receipt if it was issued after all. */
export function useResolveDraftOutcome(): UseMutationResult<Receipt | null, Error, Draft> {
  const dependencies = useIssueDependencies();
  return useMutation({mutationFn: draft => resolveDraftOutcome(dependencies, draft)});
}
