import type {ScreenMap} from '../../navigation/types';
import SignInScreen from './SignInScreen';

export type SignInRoutes = {
  SignIn: undefined;
};

export const signInScreens: ScreenMap<keyof SignInRoutes> = {
  SignIn: SignInScreen,
};
