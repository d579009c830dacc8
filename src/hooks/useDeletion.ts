import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../services/api/callFunction';
import {usePlatform} from './usePlatform';
import {useSession} from './useSession';
import {useWorkspace} from './useWorkspace';

// Success unmounts the calling component, after which only the hook's own `onSuccess` runs, not that of `mutate`.

interface OrganizationDeletion {
  orgName: string;
  shouldDeleteAccount: boolean;
}

/** Erases the account on the server, and then everything that it keeps on this phone. */
export function useDeleteAccount(onSuccess: () => void): UseMutationResult<void, Error, void> {
  const {firebase} = usePlatform();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await callFunction(firebase, 'requestDeletion', {scope: 'account'});
      await session.signOut();
    },
    onSuccess,
  });
}

export function useDeleteOrganization(): UseMutationResult<unknown, Error, OrganizationDeletion> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({
    mutationFn: fields => callFunction(firebase, 'requestDeletion', {scope: 'organization', orgId, ...fields}),
  });
}

export function useWithdrawDeletion(onSuccess: () => void): UseMutationResult<unknown, Error, void> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: () => callFunction(firebase, 'withdrawDeletion', {orgId}), onSuccess});
}
