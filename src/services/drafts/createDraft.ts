import {formatAmountInput} from '../../../domain/money';
import type {PendingItem} from '../../../domain/pendingItem';
import {createId} from '../createId';
import {type Correction, type Draft, type DraftValues, EMPTY_DONOR_ENTRY} from './draft';

export function createDraft(values: Partial<DraftValues>): Draft {
  return {
    receiptId: createId(),
    createdAt: Date.now(),
    status: 'editing',
    attemptNumber: 0,
    values: {
      donorId: null,
      donorEntry: EMPTY_DONOR_ENTRY,
      amount: '',
      purpose: '',
      mode: 'cash',
      reference: '',
      isPaymentVerified: false,
      pendingItemId: null,
      shouldKeepRemainder: true,
      ...values,
    },
    correction: null,
    isDuplicateUtrConfirmed: false,
    rejection: null,
  };
}

export function createCollectionDraft({
  id,
  donorId,
  amountPaise,
  purpose,
}: Pick<PendingItem, 'id' | 'donorId' | 'amountPaise' | 'purpose'>): Draft {
  return createDraft({donorId, amount: formatAmountInput(amountPaise), purpose, pendingItemId: id});
}

export function createCorrectionDraft(correction: Correction): Draft {
  const {donorId, amountPaise, purpose, mode, reference} = correction.original;
  const values = {donorId, amount: formatAmountInput(amountPaise), purpose, mode, reference: reference ?? ''};
  return {...createDraft(values), correction};
}
