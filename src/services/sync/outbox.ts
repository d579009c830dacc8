import {z} from 'zod';
import {ERROR_REASONS} from '../../../domain/callables';
import type {KeyValueStorage} from '../../platform/storage';
import {createId} from '../createId';
import {listKeys, readStoredValue, writeStoredValue} from '../storage/storedValue';
import {type Change, changeSchema} from './change';

// Each entry has its own key, so the outbox has no size limit and an unreadable entry affects no other.
const KEY_PREFIX = 'outbox/';
const SEQUENCE_DIGIT_COUNT = 10;

const entrySchema = z.object({
  /** A sequence number and a random suffix. It orders the queue and is the request's `changeId`. */
  id: z.string(),
  change: changeSchema,
  /** Describes the entry when the donor cache is not available. */
  donorName: z.string(),
  queuedAt: z.number(),
  /** DONOR_MERGED keeps the address and notes of a new donor that the server resolved to an existing one. */
  rejectionReason: z.enum([...ERROR_REASONS, 'DONOR_MERGED']).nullable(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

/** An entry whose `change` is null could not be read. It stays in storage until the user discards it. */
export type UnsentChange = OutboxEntry | {id: string; change: null};

/** Every method writes to storage first, so a failed write changes nothing. Calls must not overlap. */
export interface Outbox {
  loadEntries(): Promise<void>;
  /** Oldest first. The array is replaced on every change. */
  getUnsentChanges(): UnsentChange[];
  /** The readable entries, oldest first. */
  getEntries(): OutboxEntry[];
  appendChange(change: Change, donorName: string): Promise<void>;
  setRejectionReason(entry: OutboxEntry, rejectionReason: OutboxEntry['rejectionReason']): Promise<void>;
  removeEntry(entryId: string): Promise<void>;
}

export function isReadable(entry: UnsentChange): entry is OutboxEntry {
  return entry.change !== null;
}

/** True for an entry that is not sent until the user fixes, retries or discards it. */
export function hasFailed(entry: UnsentChange): boolean {
  return !isReadable(entry) || entry.rejectionReason !== null;
}

async function readEntry(storage: KeyValueStorage, key: string): Promise<UnsentChange> {
  const entry = await readStoredValue(storage, key, entrySchema).catch(() => null);
  return entry ?? {id: key.slice(KEY_PREFIX.length), change: null};
}

/** Oldest first. */
export async function readUnsentChanges(storage: KeyValueStorage): Promise<UnsentChange[]> {
  const keys = await listKeys(storage, KEY_PREFIX);
  return Promise.all(keys.sort().map(key => readEntry(storage, key)));
}

export function createOutbox(storage: KeyValueStorage): Outbox {
  let entries: UnsentChange[] = [];
  return {
    async loadEntries() {
      entries = await readUnsentChanges(storage);
    },
    getUnsentChanges: () => entries,
    getEntries: () => entries.filter(isReadable),
    async appendChange(change, donorName) {
      const sequence = parseInt(entries.at(-1)?.id ?? '0', 10) + 1;
      const entry: OutboxEntry = {
        id: `${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}-${createId()}`,
        change: changeSchema.parse(change),
        donorName,
        queuedAt: Date.now(),
        rejectionReason: null,
      };
      await writeStoredValue(storage, KEY_PREFIX + entry.id, entry);
      entries = [...entries, entry];
    },
    async setRejectionReason(entry, rejectionReason) {
      const updatedEntry = {...entry, rejectionReason};
      await writeStoredValue(storage, KEY_PREFIX + entry.id, updatedEntry);
      entries = entries.map(other => (other.id === entry.id ? updatedEntry : other));
    },
    async removeEntry(entryId) {
      await storage.removeMany([KEY_PREFIX + entryId]);
      entries = entries.filter(({id}) => id !== entryId);
    },
  };
}
