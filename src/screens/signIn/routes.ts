import type {CodeRequest} from '../../hooks/useSignIn';
import type {ScreenMap} from '../../navigation/types';
import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';

export type SignInRoutes = {
  SignIn: {hasEmailField: boolean} | undefined;
  SignInCode: {request: CodeRequest; sentAtMs: number | null};
};

export const signInScreens: ScreenMap<keyof SignInRoutes> = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};
