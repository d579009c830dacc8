import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import type {FirebaseClients} from '../src/platform/firebase';
import {createId} from '../src/services/createId';
import {createEmulatorClients, signInAsUser} from './emulatorClients';

/** Returns the client SDK signed in as `uid`, for tests and benchmarks that render no screen. */
export async function connectAsUser(uid: string): Promise<FirebaseClients> {
  const clients = createEmulatorClients(inMemoryPersistence, createId());
  await signInAsUser(clients, uid);
  return clients;
}

export function disconnectClients(clients: FirebaseClients): Promise<void> {
  return deleteApp(clients.auth.app);
}
