import type {CallableInput} from '../../domain/callables';
import {addReceipt, type FixtureMember} from '../fixtures';
import type {SeedBackend} from './seedBackend';
import {selectItem} from './selectItem';

// A repeated entry is selected more often.
const AMOUNTS_RUPEES = [101, 251, 251, 501, 501, 501, 501, 751, 1001, 1001, 1001, 1111, 1501, 2100, 2501, 5001];
const CHEQUE_AMOUNT_RUPEES = 5001;
const FIRST_UTR = 612_345_670_000;
const FIRST_CHEQUE_NUMBER = 204_100;

type Payment = Omit<CallableInput<'issueReceipt'>['payload'], 'receiptId' | 'donorId' | 'purpose'>;

interface ReceiptSources {
  collectors: FixtureMember[];
  donorIds: string[];
  purposes: string[];
}

/** Issues `receiptCounts[0]` receipts `firstDaysAgo` days ago, `receiptCounts[1]` on the next day, and so on. */
type IssueDailyReceipts = (firstDaysAgo: number, receiptCounts: number[]) => Promise<void>;

function buildPayment(index: number): Payment {
  const amountRupees = selectItem(AMOUNTS_RUPEES, `amount ${index}`);
  const amountPaise = amountRupees * 100;
  if (selectItem([true, true, true, false, false], `cash ${index}`)) {
    return {amountPaise, mode: 'cash'};
  }
  return amountRupees === CHEQUE_AMOUNT_RUPEES
    ? {amountPaise, mode: 'cheque', reference: String(FIRST_CHEQUE_NUMBER + index)}
    : {amountPaise, mode: 'upi', reference: String(FIRST_UTR + index), isPaymentVerified: true};
}

/** The returned function keeps its count between calls, so no UTR or cheque number repeats. */
export function createReceiptIssuer(
  backend: SeedBackend,
  {collectors, donorIds, purposes}: ReceiptSources,
): IssueDailyReceipts {
  let receiptIndex = 0;
  return async (firstDaysAgo, receiptCounts) => {
    for (const [dayIndex, receiptCount] of receiptCounts.entries()) {
      for (let indexInDay = 0; indexInDay < receiptCount; indexInDay += 1) {
        backend.setClock(firstDaysAgo - dayIndex, (indexInDay + 1) / (receiptCount + 1));
        await addReceipt(backend, selectItem(collectors, `collector ${receiptIndex}`), {
          ...buildPayment(receiptIndex),
          donorId: selectItem(donorIds, `donor ${receiptIndex}`),
          purpose: selectItem(purposes, `purpose ${receiptIndex}`),
        });
        receiptIndex += 1;
      }
    }
  };
}
