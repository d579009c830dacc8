import {eventSchema, type OrganizationEvent} from '../../../domain/event';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocuments} from './liveSource';

/** Newest first. */
export function watchEvents(firebase: FirebaseClients, orgId: string): LiveSource<OrganizationEvent[]> {
  return watchDocuments(
    firebase,
    {orgId, collection: 'events', filters: [], orderBy: [{field: 'startedAt', direction: 'desc'}]},
    eventSchema,
  );
}
