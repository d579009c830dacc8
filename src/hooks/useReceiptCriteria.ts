import {replaceEqualDeep} from '@tanstack/react-query';
import {useState} from 'react';
import {type ReceiptCriteria, type ReceiptFilter, resolveFilter} from '../../domain/receiptFilter';
import {useTodayKey} from './useClock';
import {useOrganization} from './useOrganization';

/** Resolves `filter` and limits a member to their own receipts. Equal filters return the same object. */
export function useReceiptCriteria(filter: ReceiptFilter = {}): ReceiptCriteria {
  const {member, isOwner} = useOrganization();
  const todayKey = useTodayKey();
  const resolvedCriteria = resolveFilter(isOwner ? filter : {...filter, collectorUid: member.uid}, todayKey);
  const [previousCriteria, setPreviousCriteria] = useState(resolvedCriteria);
  const criteria = replaceEqualDeep(previousCriteria, resolvedCriteria);
  if (criteria !== previousCriteria) {
    setPreviousCriteria(criteria);
  }
  return criteria;
}
