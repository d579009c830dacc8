import type {Receipt} from '../../../domain/receipt';
import {matchesCriteria, type ReceiptCriteria} from '../../../domain/receiptFilter';
import {sumSubtotals} from '../../../domain/report';
import type {Subtotal} from '../../../domain/summary';

/** Adds the receipts that match `criteria` to `initialSubtotal`. */
export function sumReceipts(receipts: Receipt[], criteria: ReceiptCriteria, initialSubtotal?: Subtotal): Subtotal {
  const subtotals = receipts
    .filter(receipt => matchesCriteria(receipt, criteria))
    .map(({amountPaise}) => ({totalPaise: amountPaise, receiptCount: 1}));
  return sumSubtotals([initialSubtotal, ...subtotals]);
}
