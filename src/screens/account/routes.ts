import type {ScreenMap} from '../../navigation/types';
import ProfileScreen from './ProfileScreen';

export type AccountRoutes = {
  Profile: undefined;
};

export const accountScreens: ScreenMap<keyof AccountRoutes> = {
  Profile: ProfileScreen,
};
