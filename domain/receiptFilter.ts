import type {DateRange} from './istDate';
import type {PaymentMode, ReceiptStatus} from './receipt';

export type ReceiptPeriod =
  | {type: 'today' | 'yesterday' | 'thisMonth' | 'thisFinancialYear' | 'lastFinancialYear'}
  | {type: 'event'; eventId: string}
  | ({type: 'custom'} & DateRange);

/** A receipt matches if it satisfies every field that is set. */
export interface ReceiptFilter {
  period?: ReceiptPeriod;
  collectorUid?: string;
  donorId?: string;
  mode?: PaymentMode;
  purpose?: string;
  status?: ReceiptStatus;
}
