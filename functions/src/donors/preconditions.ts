import type {HttpsError} from 'firebase-functions/https';
import type {Member} from '../../../domain/member';
import {canChangeDocument} from '../../../domain/ownership';
import type {PendingItem} from '../../../domain/pendingItem';
import {createCallableError} from '../common/errors';

export function requireCreatorOrOwner(
  member: Member,
  creatorUid: string,
  reason: 'DONOR_NOT_OWNED' | 'PENDING_ITEM_NOT_OWNED',
): void {
  if (!canChangeDocument(member, creatorUid)) {
    throw createCallableError(
      'permission-denied',
      reason,
      `The caller must be the owner or the creator ${creatorUid}; received uid ${member.uid}`,
    );
  }
}

export function requireOpenStatus({id, status}: PendingItem): void {
  if (status !== 'open') {
    throw createCallableError(
      'failed-precondition',
      'PENDING_ITEM_NOT_EDITABLE',
      `The status of pendingItemId ${id} must be open; found ${status}`,
    );
  }
}

export function createDonorDeletedError(donorId: string): HttpsError {
  return createCallableError('not-found', 'DONOR_DELETED', `donorId ${donorId} is deleted or does not exist`);
}
