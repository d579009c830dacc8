import {z} from 'zod';
import {timestampSchema} from './fields';
import type {DateKey} from './istDate';

export const pendingItemSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  donorId: z.string(),
  amountPaise: z.int(),
  purpose: z.string(),
  /** An IST date key. */
  dueDate: z.string().nullable(),
  /** The member who created the item and may change it. */
  collectorUid: z.string(),
  collectorName: z.string(),
  status: z.enum(['open', 'collected', 'dropped']),
  receiptId: z.string().nullable(),
  /** The item that holds what the receipt left unpaid. */
  remainderItemId: z.string().nullish(),
  createdAt: timestampSchema,
});
export type PendingItem = z.infer<typeof pendingItemSchema>;

export function isOverdue({dueDate}: Pick<PendingItem, 'dueDate'>, todayKey: DateKey): boolean {
  return dueDate !== null && dueDate < todayKey;
}

export function summarizePendingItems(items: readonly PendingItem[]): {totalPaise: number; donorCount: number} {
  return {
    totalPaise: items.reduce((sum, {amountPaise}) => sum + amountPaise, 0),
    donorCount: new Set(items.map(({donorId}) => donorId)).size,
  };
}
