import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {CallableInput} from '../../domain/callables';
import type {Member} from '../../domain/member';
import {callFunction} from '../services/api/callFunction';
import {watchMembers} from '../services/api/members';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

type Invite = Omit<CallableInput<'inviteMember'>, 'orgId'>;

/** Owner only. Includes invited and removed members. */
export function useMembersQuery(): LiveQuery<Member[]> {
  return useLiveQuery('members', watchMembers(usePlatform().firebase, useWorkspace().orgId));
}

export function useInviteMember(): UseMutationResult<{uid: string}, Error, Invite> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: invite => callFunction(firebase, 'inviteMember', {orgId, ...invite})});
}

export function useRemoveMember(uid: string, onSuccess: () => void): UseMutationResult<unknown, Error, void> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: () => callFunction(firebase, 'removeMember', {orgId, uid}), onSuccess});
}

export function useCreateSignInCode(uid: string): UseMutationResult<{code: string}, Error, void> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: () => callFunction(firebase, 'createMemberSignInCode', {orgId, uid})});
}
