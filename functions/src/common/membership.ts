import type {DecodedIdToken} from 'firebase-admin/auth';
import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {type Member, memberSchema} from '../../../domain/member';
import {getDocumentPath} from '../../../domain/paths';
import {getSignInTimeMs} from '../signIn/signInToken';
import {parseDocument} from './documents';
import {createCallableError} from './errors';

// Callables accept revoked ID tokens, so every handler checks the caller's member document.

export function getMemberSnapshot(firestore: Firestore, orgId: string, uid: string): Promise<DocumentSnapshot> {
  return firestore.doc(getDocumentPath(orgId, 'members', uid)).get();
}

function parseActiveMember(snapshot: DocumentSnapshot | undefined): Member {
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

/** Also refuses a collector's session from before their removal, so a lost phone stays out after they rejoin. */
export function requireActiveMember(snapshot: DocumentSnapshot | undefined, idToken: DecodedIdToken): Member {
  const member = parseActiveMember(snapshot);
  const signInTimeMs = getSignInTimeMs(idToken);
  if (member.accountKind === 'collector' && signInTimeMs < (member.removedAt ?? 0)) {
    throw createCallableError(
      'permission-denied',
      'NOT_A_MEMBER',
      `signInTimeMs must be at least removedAt ${member.removedAt}; received ${signInTimeMs}`,
    );
  }
  return member;
}

export function requireOwner(snapshot: DocumentSnapshot | undefined): Member {
  const member = parseActiveMember(snapshot);
  if (member.role !== 'owner') {
    throw createCallableError(
      'permission-denied',
      'OWNER_REQUIRED',
      `The caller's role must be owner; found ${member.role}`,
    );
  }
  return member;
}
