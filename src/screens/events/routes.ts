import type {OrganizationEvent} from '../../../domain/event';
import type {ScreenMap} from '../../navigation/types';
import EditEventScreen from './EditEventScreen';
import EventsScreen from './EventsScreen';
import StartEventScreen from './StartEventScreen';

export type EventsRoutes = {
  Events: undefined;
  EditEvent: {event: OrganizationEvent};
  StartEvent: undefined;
};

export const eventsScreens: ScreenMap<keyof EventsRoutes> = {
  Events: EventsScreen,
  EditEvent: EditEventScreen,
  StartEvent: StartEventScreen,
};
