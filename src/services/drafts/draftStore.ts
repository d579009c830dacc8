import pLimit from 'p-limit';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../platform/storage';
import {listKeys, readCachedValue, readStoredValue, writeStoredValue} from '../storage/storedValue';
import {type Draft, draftSchema} from './draft';

// One key for each draft: no value approaches the size limit, and an unreadable draft is never overwritten.
const DRAFT_KEY_PREFIX = 'drafts/';
const LAST_PURPOSE_KEY = 'lastPurpose';

interface DraftState {
  /** Oldest first. */
  drafts: Draft[];
  lastPurpose: string | null;
}

/** Operations run in call order, and `state` changes only after storage has. */
export interface DraftStore {
  state: StoreApi<DraftState>;
  loadDrafts(onUnreadableDraft: (error: unknown) => void): Promise<void>;
  saveDraft(draft: Draft): Promise<void>;
  removeDraft(receiptId: string): Promise<void>;
  saveLastPurpose(purpose: string): Promise<void>;
}

function sortDrafts(drafts: Draft[]): Draft[] {
  return drafts.sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the readable drafts, oldest first. An unreadable one stays in `storage`. */
export async function readDrafts(
  storage: KeyValueStorage,
  onUnreadableDraft?: (error: unknown) => void,
): Promise<Draft[]> {
  const keys = await listKeys(storage, DRAFT_KEY_PREFIX);
  const drafts = await Promise.all(
    keys.map(key => readStoredValue(storage, key, draftSchema).catch(error => onUnreadableDraft?.(error))),
  );
  return sortDrafts(drafts.flatMap(draft => draft ?? []));
}

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const state = createStore<DraftState>(() => ({drafts: [], lastPurpose: null}));
  const enqueueOperation = pLimit(1);

  function getOtherDrafts(receiptId: string): Draft[] {
    return state.getState().drafts.filter(draft => draft.receiptId !== receiptId);
  }

  return {
    state,
    loadDrafts: onUnreadableDraft =>
      enqueueOperation(async () => {
        const drafts = await readDrafts(storage, onUnreadableDraft);
        state.setState({drafts, lastPurpose: await readCachedValue(storage, LAST_PURPOSE_KEY, z.string())});
      }),
    saveDraft: draft =>
      enqueueOperation(async () => {
        await writeStoredValue(storage, DRAFT_KEY_PREFIX + draft.receiptId, draft);
        state.setState({drafts: sortDrafts([...getOtherDrafts(draft.receiptId), draft])});
      }),
    removeDraft: receiptId =>
      enqueueOperation(async () => {
        await storage.removeMany([DRAFT_KEY_PREFIX + receiptId]);
        state.setState({drafts: getOtherDrafts(receiptId)});
      }),
    saveLastPurpose: lastPurpose =>
      enqueueOperation(async () => {
        await writeStoredValue(storage, LAST_PURPOSE_KEY, lastPurpose);
        state.setState({lastPurpose});
      }),
  };
}
