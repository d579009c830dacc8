import type {ScreenMap} from '../../navigation/types';
import ReportsScreen from './ReportsScreen';

export type ReportsRoutes = {
  Reports: undefined;
};

export const reportsScreens: ScreenMap<keyof ReportsRoutes> = {
  Reports: ReportsScreen,
};
