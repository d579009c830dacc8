import {z} from 'zod';
import {CALLABLES} from '../../../domain/callables';

const {saveDonor, deleteDonor, savePendingItem, dropPendingItem} = CALLABLES;

/** A callable's name with its request. `orgId` and `changeId` are added when it is sent. */
export const changeSchema = z.discriminatedUnion('type', [
  saveDonor.request.omit({orgId: true, changeId: true}).extend({type: z.literal('saveDonor'), archived: z.boolean()}),
  deleteDonor.request.omit({orgId: true}).extend({type: z.literal('deleteDonor')}),
  savePendingItem.request.omit({orgId: true, changeId: true}).extend({type: z.literal('savePendingItem')}),
  dropPendingItem.request.omit({orgId: true}).extend({type: z.literal('dropPendingItem')}),
]);
export type Change = z.infer<typeof changeSchema>;
export type DonorChange = Extract<Change, {type: 'saveDonor' | 'deleteDonor'}>;

export function isDonorChange(change: Change): change is DonorChange {
  return change.type === 'saveDonor' || change.type === 'deleteDonor';
}

/** Returns the id of the donor or pending item that `change` writes. */
export function getDocumentId(change: Change): string {
  return isDonorChange(change) ? change.donorId : change.pendingItemId;
}
