import type {CallableInput} from '../../../domain/callables';
import {createId} from '../createId';
import type {Change} from './change';
import type {DonorLookups} from './localView';
import type {OutboxEntry} from './outbox';
import type {LocalPendingItem} from './overlay';
import type {SyncContext} from './syncContext';

interface SaveOptions {
  /** A rejected entry that this save corrects. It is discarded once the save is stored. */
  rejectedEntryId?: string;
}

/** Without `donorId`, it creates a donor. */
export type DonorInput = Omit<CallableInput<'saveDonor'>, 'orgId' | 'changeId' | 'donorId'> &
  SaveOptions & {donorId?: string};

export type PendingItemInput = Omit<CallableInput<'savePendingItem'>, 'orgId' | 'changeId'> & SaveOptions;

/** Each edit resolves once it is stored in the outbox, and rejects, changing nothing, if that write fails. */
export interface LocalEdits {
  /** Returns the donor's id. A new donor with a known mobile queues nothing and returns the existing donor's id. */
  saveDonor(input: DonorInput): Promise<string>;
  deleteDonor(donorId: string): Promise<void>;
  savePendingItem(input: PendingItemInput): Promise<void>;
  dropPendingItem(item: LocalPendingItem): Promise<void>;
  retryEntry(entry: OutboxEntry): Promise<void>;
  discardEntry(entryId: string): Promise<void>;
}

export function createLocalEdits(
  {cache, outbox, runExclusively}: SyncContext,
  {findDonor, findDonorByMobile}: DonorLookups,
): LocalEdits {
  function appendChange(change: Change, donorId: string): Promise<void> {
    return outbox.appendChange(change, findDonor(donorId)?.name ?? '');
  }

  async function discardCorrectedEntry({rejectedEntryId}: SaveOptions): Promise<void> {
    if (rejectedEntryId) {
      // The save is already stored, so it must not fail here; the entry then stays listed for the user to discard.
      await outbox.removeEntry(rejectedEntryId).catch(() => undefined);
    }
  }

  async function saveDonor(input: DonorInput): Promise<string> {
    const {name, mobile, address = null, notes = null} = input;
    const duplicate = input.donorId === undefined ? findDonorByMobile(mobile) : undefined;
    const donorId = duplicate?.id ?? cache.resolveDonorId(input.donorId ?? createId());
    if (!duplicate) {
      const archived = input.archived ?? findDonor(donorId)?.archived ?? false;
      await outbox.appendChange({type: 'saveDonor', donorId, name, mobile, address, notes, archived}, name);
    }
    await discardCorrectedEntry(input);
    return donorId;
  }

  async function savePendingItem(input: PendingItemInput): Promise<void> {
    await appendChange({...input, type: 'savePendingItem'}, input.donorId);
    await discardCorrectedEntry(input);
  }

  return {
    saveDonor: input => runExclusively(() => saveDonor(input)),
    deleteDonor: donorId => runExclusively(() => appendChange({type: 'deleteDonor', donorId}, donorId)),
    savePendingItem: input => runExclusively(() => savePendingItem(input)),
    dropPendingItem: ({id, donorId}) =>
      runExclusively(() => appendChange({type: 'dropPendingItem', pendingItemId: id}, donorId)),
    retryEntry: entry => runExclusively(() => outbox.setRejectionReason(entry, null)),
    discardEntry: entryId => runExclusively(() => outbox.removeEntry(entryId)),
  };
}
