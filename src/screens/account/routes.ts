import type {ScreenMap} from '../../navigation/types';
import ChangeEmailCodeScreen from './ChangeEmailCodeScreen';
import ChangeEmailScreen from './ChangeEmailScreen';
import ProfileScreen from './ProfileScreen';

export type AccountRoutes = {
  Profile: undefined;
  ChangeEmail: undefined;
  ChangeEmailCode: {email: string; sentAtMs: number};
};

export const accountScreens: ScreenMap<keyof AccountRoutes> = {
  Profile: ProfileScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangeEmailCode: ChangeEmailCodeScreen,
};
