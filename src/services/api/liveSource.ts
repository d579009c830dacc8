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

type ParseResult<Value> = {success: true; data: Value} | {success: false; error: unknown};

// Without metadata changes, the server's confirmation of a cached snapshot raises no event.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function createSnapshotObserver<Snapshot extends {metadata: SnapshotMetadata}, Value>(
  observer: Observer<Value>,
  parseSnapshot: (snapshot: Snapshot) => ParseResult<Value>,
): Observer<Snapshot> {
  let hasConnected = false;
  return {
    next(snapshot) {
      // A cached snapshot is parsed too, because the next snapshot lists only its changes since this one.
      const result = parseSnapshot(snapshot);
      if (snapshot.metadata.fromCache) {
        if (hasConnected) {
          observer.disconnect?.();
        }
        return;
      }
      hasConnected = true;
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

/** Returns a parser of one listener's successive snapshots. An unchanged document is not parsed again. */
function createQueryParser<Value>(documentSchema: z.ZodType<Value>): (snapshot: QuerySnapshot) => ParseResult<Value[]> {
  const results: z.ZodSafeParseResult<Value>[] = [];
  return snapshot => {
    for (const change of snapshot.docChanges()) {
      if (change.type !== 'added') {
        results.splice(change.oldIndex, 1);
      }
      if (change.type !== 'removed') {
        results.splice(change.newIndex, 0, documentSchema.safeParse(change.doc.data()));
      }
    }
    return results.find(result => !result.success) ?? {success: true, data: results.map(({data}) => data as Value)};
  };
}

export function watchDocuments<Value>(
  {firestore}: FirebaseClients,
  descriptor: QueryDescriptor,
  documentSchema: z.ZodType<Value>,
): LiveSource<Value[]> {
  return {
    key: JSON.stringify(descriptor),
    schema: z.array(documentSchema),
    subscribe: observer =>
      onSnapshot(
        buildQuery(firestore, descriptor),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, createQueryParser(documentSchema)),
      ),
  };
}
