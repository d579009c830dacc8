import {useMemo} from 'react';
import {buildHomeFigures, getRecentRange, type HomeFigures} from '../../domain/homeFigures';
import {watchDaySummaries, watchEventSummary} from '../services/api/summaries';
import {useTodayKey} from './useClock';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';

/** Follows the organization's figures for its owner, and a member's own figures for that member. */
export function useHomeFiguresQuery(): LiveQuery<HomeFigures> {
  const {firebase} = usePlatform();
  const {organization, member, isOwner} = useOrganization();
  const todayKey = useTodayKey();
  const eventId = organization.currentEventId;
  const scope = {orgId: organization.id, collectorUid: isOwner ? null : member.uid};

  const eventQuery = useLiveQuery(`summaries/${eventId}`, watchEventSummary(firebase, scope, eventId));
  const daysQuery = useLiveQuery('summaries/recent', watchDaySummaries(firebase, scope, getRecentRange(todayKey)));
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

  return {data, updatedAtMs: daysQuery.updatedAtMs, error: eventQuery.error ?? daysQuery.error, refetch};
}
