import type {Member} from '../../domain/member';
import {watchMembers} from '../services/api/members';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

/** Owner only. Includes invited and removed members. */
export function useMembersQuery(): LiveQuery<Member[]> {
  return useLiveQuery('members', watchMembers(usePlatform().firebase, useWorkspace().orgId));
}
