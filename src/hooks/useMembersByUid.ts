import {useMemo} from 'react';
import type {Member} from '../../domain/member';
import {useMembersQuery} from './useMembers';

/** Owner only. The map is empty until the members have loaded. */
export function useMembersByUid(): Map<string, Member> {
  const members = useMembersQuery().data;
  return useMemo(() => new Map(members?.map(member => [member.uid, member])), [members]);
}
