import type {ScreenMap} from '../../navigation/types';
import EventsScreen from './EventsScreen';

export type EventsRoutes = {
  Events: undefined;
};

export const eventsScreens: ScreenMap<keyof EventsRoutes> = {
  Events: EventsScreen,
};
