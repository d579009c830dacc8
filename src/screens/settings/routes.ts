import type {ScreenMap} from '../../navigation/types';
import DeleteOrganizationScreen from './DeleteOrganizationScreen';
import SettingsScreen from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  DeleteOrganization: undefined;
};

export const settingsScreens: ScreenMap<keyof SettingsRoutes> = {
  Settings: SettingsScreen,
  DeleteOrganization: DeleteOrganizationScreen,
};
