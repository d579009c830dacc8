import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {type Member, memberSchema} from '../../../domain/member';
import {getDocumentPath} from '../../../domain/paths';
import {parseDocument} from './documents';
import {createCallableError} from './errors';

// Callables accept revoked ID tokens, so every handler checks the caller's member document.

export function getMemberSnapshot(firestore: Firestore, orgId: string, uid: string): Promise<DocumentSnapshot> {
  return firestore.doc(getDocumentPath(orgId, 'members', uid)).get();
}

export function requireActiveMember(snapshot: DocumentSnapshot | undefined): Member {
  const member = parseDocument(memberSchema, snapshot);
  if (member?.status !== 'active') {
    throw createCallableError(
      'permission-denied',
      'NOT_A_MEMBER',
      `The caller's member status must be active; found ${member?.status ?? 'no member'}`,
    );
  }
  return member;
}

export function requireOwner(snapshot: DocumentSnapshot | undefined): Member {
  const member = requireActiveMember(snapshot);
  if (member.role !== 'owner') {
    throw createCallableError(
      'permission-denied',
      'OWNER_REQUIRED',
      `The caller's role must be owner; found ${member.role}`,
    );
  }
  return member;
}
