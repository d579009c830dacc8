import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Draft} from '../services/drafts/draft';
import type {DraftStore} from '../services/drafts/draftStore';
import {createRequiredContext} from './createRequiredContext';

export const [DraftStoreContext, useDraftStore] = createRequiredContext<DraftStore>('DraftStoreContext');

/** Oldest first. */
export function useDrafts(): Draft[] {
  return useStore(useDraftStore().state, state => state.drafts);
}

export function useDraft(receiptId: string | undefined): Draft | undefined {
  return useStore(useDraftStore().state, state => state.drafts.find(draft => draft.receiptId === receiptId));
}

export function useLastPurpose(): string | null {
  return useStore(useDraftStore().state, state => state.lastPurpose);
}

export function useSaveDraft(): UseMutationResult<void, Error, Draft> {
  return useMutation({mutationFn: useDraftStore().saveDraft, gcTime: 0});
}

/** Stores `draft` as confirmed, remembers a purpose that was not prefilled, and resolves to the stored draft. */
export function useConfirmDraft(): UseMutationResult<Draft, Error, Draft> {
  const {saveDraft, saveLastPurpose} = useDraftStore();
  return useMutation({
    async mutationFn(draft) {
      const confirmedDraft: Draft = {...draft, status: 'confirmed', rejection: null};
      if (draft.correction === null && draft.values.pendingItemId === null) {
        await saveLastPurpose(draft.values.purpose);
      }
      await saveDraft(confirmedDraft);
      return confirmedDraft;
    },
  });
}

export function useRemoveDraft(): UseMutationResult<void, Error, string> {
  return useMutation({mutationFn: useDraftStore().removeDraft});
}
