import {type EventDetails, eventSchema, type OrganizationEvent} from '../../../domain/event';
import {getDocumentPath} from '../../../domain/paths';
import type {FirebaseClients} from '../../platform/firebase';
import {updateDocument} from './documents';
import {type LiveSource, watchDocuments} from './liveSource';

/** Newest first. */
export function watchEvents(firebase: FirebaseClients, orgId: string): LiveSource<OrganizationEvent[]> {
  return watchDocuments(
    firebase,
    {orgId, collection: 'events', filters: [], orderBy: [{field: 'startedAt', direction: 'desc'}]},
    eventSchema,
  );
}

export function updateEvent(
  firebase: FirebaseClients,
  {orgId, id}: OrganizationEvent,
  details: EventDetails,
): Promise<void> {
  return updateDocument(firebase, getDocumentPath(orgId, 'events', id), details);
}
