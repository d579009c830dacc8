import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import type {FirebaseClients} from '../src/platform/firebase';
import {signInWithToken} from '../src/services/api/auth';
import {createFirebaseClients} from '../src/services/api/firebaseClients';
import {AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_URL, LOOPBACK_HOST, PROJECT_ID} from './emulatorSettings';

export function createEmulatorClients(persistence: Persistence, appName?: string): FirebaseClients {
  const clients = createFirebaseClients(
    {apiKey: 'emulator', projectId: PROJECT_ID, functionsUrl: FUNCTIONS_URL},
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${AUTH_PORT}`, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, FIRESTORE_PORT);
  return clients;
}

/** Skips the sign-in screens: the Auth emulator accepts unsigned JSON as a custom token. */
export function signInAsUser(clients: FirebaseClients, uid: string): Promise<void> {
  return signInWithToken(clients, JSON.stringify({uid}));
}
