import type {ScreenMap} from '../../navigation/types';
import PendingFormScreen from './PendingFormScreen';

export type PendingRoutes = {
  /** `rejectedEntryId` names an outbox entry that fills the form and is discarded on saving. */
  PendingForm: {pendingItemId?: string; donorId?: string; rejectedEntryId?: string} | undefined;
};

export const pendingScreens: ScreenMap<keyof PendingRoutes> = {
  PendingForm: PendingFormScreen,
};
