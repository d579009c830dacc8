import type {Donor} from '../../domain/donor';
import {addDays, getIstDateKey} from '../../domain/istDate';
import type {Member} from '../../domain/member';
import type {PendingItem} from '../../domain/pendingItem';
import {createId} from '../../src/services/createId';
import {selectItem} from '../seed/selectItem';

const DUE_DAY_COUNTS = [1, 7, 30, 90];

export function buildPendingItem(donor: Donor, collector: Pick<Member, 'uid' | 'name'>): PendingItem {
  return {
    id: createId(),
    orgId: donor.orgId,
    donorId: donor.id,
    amountPaise: 100_000,
    purpose: 'Contribution',
    dueDate: addDays(getIstDateKey(donor.createdAt), selectItem(DUE_DAY_COUNTS, `due date ${donor.mobile}`)),
    collectorUid: collector.uid,
    collectorName: collector.name,
    status: 'open',
    receiptId: null,
    createdAt: donor.createdAt,
  };
}
