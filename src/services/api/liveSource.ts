import {doc, type DocumentSnapshot, onSnapshot, type QuerySnapshot, type SnapshotMetadata} from 'firebase/firestore';
import {z} from 'zod';
import type {Unsubscribe} from '../../platform/device';
import type {FirebaseClients} from '../../platform/firebase';
import {convertToApiError} from './apiError';
import {buildQuery, type QueryDescriptor} from './queryDescriptor';

interface Observer<Value> {
  next(value: Value): void;
  error(error: unknown): void;
  /** Called when the connection is lost after a value. `next` follows once it is restored. */
  disconnect?(): void;
}

/** A listener that has not been started. It reports only values that the server has confirmed. */
export interface LiveSource<Value> {
  /** Equal for sources that watch the same data. */
  key: string;
  schema: z.ZodType<Value>;
  subscribe(observer: Observer<Value>): Unsubscribe;
}

// Without metadata changes, the server's confirmation of a cached snapshot raises no event.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function createSnapshotObserver<Snapshot extends {metadata: SnapshotMetadata}, Value>(
  observer: Observer<Value>,
  parseSnapshot: (snapshot: Snapshot) => z.ZodSafeParseResult<Value>,
): Observer<Snapshot> {
  let hasConnected = false;
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        if (hasConnected) {
          observer.disconnect?.();
        }
        return;
      }
      hasConnected = true;
      const result = parseSnapshot(snapshot);
      if (result.success) {
        observer.next(result.data);
      } else {
        observer.error(result.error);
      }
    },
    error: error => observer.error(convertToApiError(error)),
  };
}

/** The value is null while the document does not exist. */
export function watchDocument<Value>(
  {firestore}: FirebaseClients,
  path: string,
  documentSchema: z.ZodType<Value>,
): LiveSource<Value | null> {
  const schema = documentSchema.nullable();
  return {
    key: path,
    schema,
    subscribe: observer =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, (snapshot: DocumentSnapshot) => schema.safeParse(snapshot.data() ?? null)),
      ),
  };
}

export function watchDocuments<Value>(
  {firestore}: FirebaseClients,
  descriptor: QueryDescriptor,
  documentSchema: z.ZodType<Value>,
): LiveSource<Value[]> {
  const schema = z.array(documentSchema);
  return {
    key: JSON.stringify(descriptor),
    schema,
    subscribe: observer =>
      onSnapshot(
        buildQuery(firestore, descriptor),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, (snapshot: QuerySnapshot) =>
          schema.safeParse(snapshot.docs.map(document => document.data())),
        ),
      ),
  };
}
