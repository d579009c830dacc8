import type {Member} from './member';

/** A member changes only the donors and pending items that they created; the owner changes any. */
export function canChangeDocument({uid, role}: Pick<Member, 'uid' | 'role'>, creatorUid: string): boolean {
  return role === 'owner' || uid === creatorUid;
}
