import type {Receipt} from '../../../domain/receipt';
import type {PlatformServices} from '../../platform/services';
import {ConnectionError, RejectedError} from '../api/apiError';
import {callFunction} from '../api/callFunction';
import type {Sync} from '../sync/createSync';
import {type Draft, receiptFormSchema} from './draft';
import type {DraftStore} from './draftStore';

export interface IssueDependencies extends Pick<Sync, 'sendDependencies'> {
  platform: Pick<PlatformServices, 'firebase' | 'connectivity' | 'crashReporter'>;
  orgId: string;
  isLimitReached: boolean;
  draftStore: DraftStore;
  recordReceipt(receipt: Receipt): Promise<void>;
}

function requireConnection({connectivity}: IssueDependencies['platform']): void {
  if (!connectivity.isOnline()) {
    throw new ConnectionError('The request was not sent because the phone is offline');
  }
}

/** Sends the queued changes that `draft` depends on, and returns it with the id that its donor has on the server. */
async function prepareDraft({isLimitReached, sendDependencies}: IssueDependencies, draft: Draft): Promise<Draft> {
  if (isLimitReached) {
    throw new RejectedError('FREE_LIMIT_REACHED');
  }
  const {donorId} = await sendDependencies(receiptFormSchema.parse(draft.values));
  return {...draft, values: {...draft.values, donorId}};
}

async function sendDraft({platform, orgId}: IssueDependencies, draft: Draft): Promise<Receipt> {
  const {receiptId, attemptNumber, isDuplicateUtrConfirmed, correction} = draft;
  const request = {
    orgId,
    payload: {...receiptFormSchema.parse(draft.values), receiptId, attemptNumber, isDuplicateUtrConfirmed},
  };
  const {receipt} = await (correction
    ? callFunction(platform.firebase, 'correctReceipt', {
        ...request,
        receiptId: correction.original.id,
        reason: correction.reason,
      })
    : callFunction(platform.firebase, 'issueReceipt', request));
  return receipt;
}

async function completeDraft(
  {platform, draftStore, recordReceipt}: IssueDependencies,
  receipt: Receipt,
): Promise<Receipt> {
  await recordReceipt(receipt);
  // The receipt exists either way, and issuing a leftover draft only replays it.
  await draftStore.removeDraft(receipt.id).catch(platform.crashReporter.reportError);
  return receipt;
}

/** Issues a stored draft whose values are valid. On failure the draft stays stored, with what is known of the outcome. */
export async function issueDraft(dependencies: IssueDependencies, draft: Draft): Promise<Receipt> {
  const {platform, draftStore} = dependencies;
  requireConnection(platform);
  const isRetry = draft.status === 'sent';
  let attemptedDraft = draft;
  try {
    // A retry skips the free limit, because its own first attempt may have used the last free receipt.
    const preparedDraft = isRetry ? draft : await prepareDraft(dependencies, draft);
    attemptedDraft = {...preparedDraft, status: 'sent', attemptNumber: draft.attemptNumber + 1, rejection: null};
    await draftStore.saveDraft(attemptedDraft);
    return await completeDraft(dependencies, await sendDraft(dependencies, attemptedDraft));
  } catch (error) {
    if (error instanceof RejectedError) {
      const {reason, values} = error;
      await draftStore.saveDraft({
        ...attemptedDraft,
        // The refusal of a retry does not stop an earlier attempt that is still in transit.
        status: isRetry || reason === 'RECEIPT_CONFLICT' ? 'sent' : 'confirmed',
        // The limit is a state of the organization: an upgrade ends it without a change to the draft.
        rejection: reason === 'FREE_LIMIT_REACHED' ? null : {reason, values},
      });
    }
    throw error;
  }
}

/**
 * Resolves an unknown outcome, which must precede editing or discarding `draft`.
 * Returns its receipt and removes the draft if it was issued, and returns null once no sent request can issue it.
 */
export async function resolveDraftOutcome(dependencies: IssueDependencies, draft: Draft): Promise<Receipt | null> {
  const {platform, orgId, draftStore} = dependencies;
  if (draft.status !== 'sent') {
    return null;
  }
  requireConnection(platform);
  const {receiptId, attemptNumber} = draft;
  const {receipt} = await callFunction(platform.firebase, 'abortReceiptAttempts', {orgId, receiptId, attemptNumber});
  if (receipt) {
    return completeDraft(dependencies, receipt);
  }
  await draftStore.saveDraft({...draft, status: 'confirmed'});
  return null;
}
