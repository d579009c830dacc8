import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {buildHomeFigures, getRecentRange, type HomeFigures} from '../../domain/homeFigures';
import type {ReceiptPeriod} from '../../domain/receiptFilter';
import {applyCurrentNames, buildReport, type Report} from '../../domain/report';
import type {Summary} from '../../domain/summary';
import {fetchPeriodSummaries, type SummaryScope, watchDaySummaries, watchEventSummary} from '../services/api/summaries';
import {useTodayKey} from './useClock';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useMembersByUid} from './useMembersByUid';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';

/** An owner reads the organization's summaries, and a member their own. */
function useSummaryScope(): SummaryScope {
  const {member, isOwner} = useOrganization();
  return {orgId: member.orgId, collectorUid: isOwner ? null : member.uid};
}

export function useEventSummaryQuery(eventId: string): LiveQuery<Summary | null> {
  return useLiveQuery(`summaries/${eventId}`, watchEventSummary(usePlatform().firebase, useSummaryScope(), eventId));
}

export function useHomeFiguresQuery(): LiveQuery<HomeFigures> {
  const todayKey = useTodayKey();
  const eventQuery = useEventSummaryQuery(useOrganization().organization.currentEventId);
  const daysSource = watchDaySummaries(usePlatform().firebase, useSummaryScope(), getRecentRange(todayKey));
  const daysQuery = useLiveQuery('summaries/recentDays', daysSource);
  const data = useMemo(
    () =>
      eventQuery.data === undefined || daysQuery.data === undefined
        ? undefined
        : buildHomeFigures(eventQuery.data, daysQuery.data, todayKey),
    [eventQuery.data, daysQuery.data, todayKey],
  );

  function refetch(): void {
    eventQuery.refetch();
    daysQuery.refetch();
  }

  return {...daysQuery, data, error: eventQuery.error ?? daysQuery.error, refetch};
}

/** Owner only. It refetches when its screen regains focus, because a receipt can be cancelled from a later screen. */
export function useReportQuery(period: ReceiptPeriod): UseQueryResult<Report> {
  const {firebase} = usePlatform();
  const scope = useSummaryScope();
  const todayKey = useTodayKey();
  const membersByUid = useMembersByUid();
  return useQuery({
    queryKey: ['report', period, todayKey],
    queryFn: async () => buildReport(await fetchPeriodSummaries(firebase, scope, period, todayKey)),
    select: report => ({...report, byCollector: applyCurrentNames(report.byCollector, membersByUid)}),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
