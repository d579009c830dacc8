import type {ScreenMap} from '../../navigation/types';
import JoinOrganizationScreen from './JoinOrganizationScreen';
import ProfileScreen from './ProfileScreen';

export type AccountRoutes = {
  Profile: undefined;
  Invite: {orgId: string};
};

export const accountScreens: ScreenMap<keyof AccountRoutes> = {
  Profile: ProfileScreen,
  Invite: JoinOrganizationScreen,
};
