import {onAuthStateChanged, signInWithCustomToken, signOut} from 'firebase/auth';
import type {Unsubscribe} from '../../platform/device';
import type {FirebaseClients} from '../../platform/firebase';
import {awaitRequest} from './apiError';

export async function signInWithToken({auth}: FirebaseClients, token: string): Promise<void> {
  await awaitRequest(signInWithCustomToken(auth, token));
}

export function signOutOfFirebase({auth}: FirebaseClients): Promise<void> {
  return signOut(auth);
}

export function watchSignedInUid({auth}: FirebaseClients, onChange: (uid: string | null) => void): Unsubscribe {
  return onAuthStateChanged(auth, user => onChange(user?.uid ?? null));
}
