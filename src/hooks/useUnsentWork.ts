import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {formatIstDate, getDayStartMs} from '../../domain/istDate';
import {formatMobileNumber} from '../../domain/mobileNumber';
import {formatRupees, parseAmountPaise} from '../../domain/money';
import type {Draft} from '../services/drafts/draft';
import {readUnsentWork, type UnsentItem} from '../services/session/unsentWork';
import type {UnsentChange} from '../services/sync/outbox';
import {useSession} from './useSession';
import {useDescribeUnsentChange} from './useSync';

/** Holds enough for the owner to enter the item again. */
export interface UnsentItemText {
  title: string;
  details: string;
}

type Detail = string | false | null | undefined;

function buildItemText(title: string, details: Detail[]): UnsentItemText {
  return {title, details: details.filter(Boolean).join(' · ')};
}

function getDraftTitle(t: TFunction, {values}: Draft, donorName: string | undefined): string {
  const {name, searchText} = values.donorEntry;
  return t('members.unsent.draft', {
    name: donorName ?? (`${name} ${searchText}`.trim() || t('members.unsent.noDonor')),
  });
}

function getDraftDetails(t: TFunction, {values, status, createdAt}: Draft): Detail[] {
  const amountPaise = parseAmountPaise(values.amount);
  return [
    amountPaise === null ? values.amount : formatRupees(amountPaise),
    values.purpose,
    t(`common.modes.${values.mode}`),
    values.reference,
    formatIstDate(createdAt),
    status === 'sent' && t('members.unsent.mayBeIssued'),
  ];
}

function getChangeDetails({change}: UnsentChange): Detail[] {
  switch (change?.type) {
    case 'saveDonor':
      return [change.address, change.notes];
    case 'savePendingItem':
      return [change.purpose, change.dueDate && formatIstDate(getDayStartMs(change.dueDate))];
    default:
      return [];
  }
}

/** Describes the drafts and unsent changes that purging the workspaces of `orgIds` would erase. */
export function useUnsentWorkQuery(uid: string, orgIds: string[]): UseQueryResult<UnsentItemText[]> {
  const {t} = useTranslation();
  const {getWorkspace} = useSession();
  const describeUnsentChange = useDescribeUnsentChange();

  function describeItem(item: UnsentItem): UnsentItemText {
    const mobile = item.donor?.mobile && formatMobileNumber(item.donor.mobile);
    if ('unsentChange' in item) {
      return buildItemText(describeUnsentChange(item.unsentChange), [mobile, ...getChangeDetails(item.unsentChange)]);
    }
    return item.draft
      ? buildItemText(getDraftTitle(t, item.draft, item.donor?.name), [mobile, ...getDraftDetails(t, item.draft)])
      : buildItemText(t('members.unsent.unreadableDraft'), []);
  }

  return useQuery({
    queryKey: ['unsentWork', uid, orgIds],
    queryFn: () => Promise.all(orgIds.map(orgId => readUnsentWork(getWorkspace(uid, orgId).storage))),
    select: items => items.flat().map(describeItem),
    networkMode: 'always',
    // A cached empty result would allow a purge of work that was added since.
    gcTime: 0,
  });
}
