import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {EventDetails, OrganizationEvent} from '../../domain/event';
import {callFunction} from '../services/api/callFunction';
import {updateEvent, watchEvents} from '../services/api/events';
import {createId} from '../services/createId';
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

export function useUpdateEvent(event: OrganizationEvent): UseMutationResult<void, Error, EventDetails> {
  const {firebase} = usePlatform();
  return useMutation({mutationFn: details => updateEvent(firebase, event, details)});
}

/** Every attempt of one mounted component sends the same id, so that a retry starts no second event. */
export function useStartEvent(): UseMutationResult<unknown, Error, EventDetails & {name: string}> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const [eventId] = useState(() => createId());
  return useMutation({mutationFn: details => callFunction(firebase, 'startEvent', {orgId, eventId, ...details})});
}
