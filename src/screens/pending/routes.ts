import type {ScreenMap} from '../../navigation/types';
import PendingFormScreen from './PendingFormScreen';

export type PendingRoutes = {
  PendingForm: {pendingItemId?: string; donorId?: string} | undefined;
};

export const pendingScreens: ScreenMap<keyof PendingRoutes> = {
  PendingForm: PendingFormScreen,
};
