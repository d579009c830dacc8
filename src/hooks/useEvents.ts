import type {OrganizationEvent} from '../../domain/event';
import {watchEvents} from '../services/api/events';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

/** Newest first. */
export function useEventsQuery(): LiveQuery<OrganizationEvent[]> {
  return useLiveQuery('events', watchEvents(usePlatform().firebase, useWorkspace().orgId));
}

export function useCurrentEvent(): OrganizationEvent | undefined {
  const {currentEventId} = useOrganization().organization;
  return useEventsQuery().data?.find(({id}) => id === currentEventId);
}
