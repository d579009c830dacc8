import type {z} from 'zod';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';

/**
 * Follows a document that may not exist yet; the value is null until it does. Unlike a query, a document listener
 * records the absence as a deletion, and the SDK can then discard the document's creation as outdated.
 */
export function watchFirstDocument<Value>(
  firebase: FirebaseClients,
  descriptor: QueryDescriptor,
  documentSchema: z.ZodType<Value>,
): LiveSource<Value | null> {
  const {key, subscribe} = watchDocuments(firebase, descriptor, documentSchema);
  return {
    key,
    schema: documentSchema.nullable(),
    subscribe: observer => subscribe({...observer, next: values => observer.next(values[0] ?? null)}),
  };
}
