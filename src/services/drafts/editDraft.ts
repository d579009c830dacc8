import {parseAmountPaise} from '../../../domain/money';
import type {Draft, DraftValues} from './draft';

/** Applies `changes` and clears the values that held only for the previous donor, amount or mode. */
export function applyValueChanges(values: DraftValues, changes: Partial<DraftValues>): DraftValues {
  const changed = {...values, ...changes};
  const isSameDonor = changed.donorId === values.donorId;
  const isSameAmount = parseAmountPaise(changed.amount) === parseAmountPaise(values.amount);
  const isSameMode = changed.mode === values.mode;
  return {
    ...changed,
    isPaymentVerified: changed.isPaymentVerified && isSameDonor && isSameAmount && isSameMode,
    pendingItemId: isSameDonor ? changed.pendingItemId : null,
    reference: isSameMode ? changed.reference : '',
  };
}

/** An edited draft must be confirmed again. */
export function editDraft(draft: Draft, values: DraftValues): Draft {
  return {...draft, values, status: 'editing', isDuplicateUtrConfirmed: false, rejection: null};
}

/** False for a form in which a donor was only looked up, which is not worth a draft. */
export function hasTypedValues({amount, donorEntry, reference}: DraftValues): boolean {
  return amount !== '' || donorEntry.name !== '' || reference !== '';
}
