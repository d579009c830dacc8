import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {DonorInput} from '../services/sync/localEdits';
import type {LocalDonor} from '../services/sync/overlay';
import {useSync, useSyncState} from './useSync';

export type {LocalDonor};

/** Sorted by name, with unsent changes applied and archived donors included. Unchanged donors keep their identity. */
export function useDonors(): LocalDonor[] {
  return useSyncState(state => state.donors);
}

/** Follows a merged id, so the result's `id` can differ from `donorId`. */
export function useDonor(donorId: string | null | undefined): LocalDonor | undefined {
  const {findDonor} = useSync();
  return useSyncState(() => (donorId ? findDonor(donorId) : undefined));
}

export function useDonorByMobile(mobile: string | null): LocalDonor | undefined {
  const {findDonorByMobile} = useSync();
  return useSyncState(() => findDonorByMobile(mobile));
}

/** Resolves to the donor's id once the change is stored on the phone. */
export function useSaveDonor(): UseMutationResult<string, Error, DonorInput> {
  return useMutation({mutationFn: useSync().saveDonor});
}

export function useDeleteDonor(): UseMutationResult<void, Error, string> {
  return useMutation({mutationFn: useSync().deleteDonor});
}
