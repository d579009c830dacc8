import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Member} from '../../domain/member';
import {callFunction} from '../services/api/callFunction';
import {usePlatform} from './usePlatform';
import {useSession} from './useSession';

export function useAcceptInvite({orgId}: Member): UseMutationResult<unknown, Error, void> {
  const {firebase} = usePlatform();
  const session = useSession();
  return useMutation({
    mutationFn: () => callFunction(firebase, 'acceptInvite', {orgId}),
    onSuccess: () => session.selectOrganization(orgId),
  });
}

/** Also signs out a collector account, which can open no other organization. */
export function useDeclineInvite(
  {orgId, accountKind}: Member,
  onSuccess: () => void,
): UseMutationResult<void, Error, void> {
  const {firebase} = usePlatform();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await callFunction(firebase, 'declineInvite', {orgId});
      if (accountKind === 'collector') {
        await session.signOut();
      }
    },
    onSuccess,
  });
}
