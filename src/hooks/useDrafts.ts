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
