import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatRupees} from '../../domain/money';
import type {Sync} from '../services/sync/createSync';
import {isReadable, type OutboxEntry, type UnsentChange} from '../services/sync/outbox';
import type {SyncState} from '../services/sync/syncStore';
import {createRequiredContext} from './createRequiredContext';

interface DownloadState {
  isComplete: boolean;
  error: unknown;
  retry(): void;
}

export const [SyncContext, useSync] = createRequiredContext<Sync>('SyncContext');

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useSync().store, selectValue);
}

/** Oldest first. Includes rejected and unreadable changes. */
export function useUnsentChanges(): UnsentChange[] {
  return useSyncState(state => state.unsentChanges);
}

export function useOutboxEntry(entryId: string | undefined): OutboxEntry | undefined {
  return useSyncState(state => state.unsentChanges.filter(isReadable).find(({id}) => id === entryId));
}

/** Returns a function that describes a change in one line. It needs no SyncProvider. */
export function useDescribeUnsentChange(): (unsentChange: UnsentChange) => string {
  const {t} = useTranslation();
  return unsentChange => {
    if (!isReadable(unsentChange)) {
      return t('sync.changes.unreadable');
    }
    const {change, donorName: name} = unsentChange;
    return change.type === 'savePendingItem'
      ? t('sync.changes.savePendingItem', {name, amount: formatRupees(change.amountPaise)})
      : t(`sync.changes.${change.type}`, {name});
  };
}

/** Sends the outbox and downloads changes. */
export function useSyncNow(): UseMutationResult<unknown, Error, void> {
  const {pushChanges, pullChanges} = useSync();
  return useMutation({mutationFn: () => Promise.all([pushChanges(), pullChanges()])});
}

/** Tells a list that is empty from one whose first download has not finished. */
export function useDownloadState(flag: 'hasDownloadedDonors' | 'hasDownloadedPendingItems'): DownloadState {
  const syncNow = useSyncNow();
  const isComplete = useSyncState(state => state[flag]);
  const error = useSyncState(state => state.pullError);
  return {isComplete, error, retry: () => syncNow.mutate()};
}

export function useRetryEntry(): UseMutationResult<void, Error, OutboxEntry> {
  return useMutation({mutationFn: useSync().retryEntry});
}

export function useDiscardEntry(): UseMutationResult<void, Error, string> {
  return useMutation({mutationFn: useSync().discardEntry});
}
