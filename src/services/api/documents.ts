import {doc, getDocFromServer, getDocsFromServer, runTransaction} from 'firebase/firestore';
import type {z} from 'zod';
import type {FirebaseClients} from '../../platform/firebase';
import {awaitRequest} from './apiError';
import {buildQuery, type QueryDescriptor} from './queryDescriptor';

// Reads name the server as their source: offline, the default source succeeds with no documents.

/** Returns null if the document does not exist. */
export async function fetchDocument<Value>(
  {firestore}: FirebaseClients,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const snapshot = await awaitRequest(getDocFromServer(doc(firestore, path)));
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

export async function fetchDocuments<Value>(
  {firestore}: FirebaseClients,
  descriptor: QueryDescriptor,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const snapshot = await awaitRequest(getDocsFromServer(buildQuery(firestore, descriptor)));
  return snapshot.docs.map(document => schema.parse(document.data()));
}

/** Uses a transaction because it fails offline, whereas `updateDoc` never settles and is lost on restart. */
export async function updateDocument({firestore}: FirebaseClients, path: string, fields: object): Promise<void> {
  await awaitRequest(
    runTransaction(firestore, async transaction => transaction.update(doc(firestore, path), {...fields}), {
      maxAttempts: 2,
    }),
  );
}
