import type {ScreenMap} from '../../navigation/types';
import SettingsScreen from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenMap<keyof SettingsRoutes> = {
  Settings: SettingsScreen,
};
