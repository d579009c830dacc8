import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import type {FirebaseClients, FirebaseSettings} from '../../platform/firebase';

/** The stored session is keyed by `appName`, so it must be the same at every launch. */
export function createFirebaseClients(
  {apiKey, projectId, functionsUrl}: FirebaseSettings,
  persistence: Persistence,
  appName = 'saabhar',
): FirebaseClients {
  const app = initializeApp({apiKey, projectId}, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
