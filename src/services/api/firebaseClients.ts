import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache} from 'firebase/firestore';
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
    // The default cache keeps each document that was read, so an export would hold every receipt in memory.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
    }),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
