import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {PendingItemInput} from '../services/sync/localEdits';
import type {LocalPendingItem} from '../services/sync/overlay';
import {useSync, useSyncState} from './useSync';

export type {LocalPendingItem};

/** The organization's open items with unsent changes applied, earliest due date first. */
export function usePendingItems(): LocalPendingItem[] {
  return useSyncState(state => state.pendingItems);
}

/** Resolves once the change is stored on the phone. */
export function useSavePendingItem(): UseMutationResult<void, Error, PendingItemInput> {
  return useMutation({mutationFn: useSync().savePendingItem});
}

export function useDropPendingItem(): UseMutationResult<void, Error, LocalPendingItem> {
  return useMutation({mutationFn: useSync().dropPendingItem});
}
