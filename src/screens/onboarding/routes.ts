import type {ScreenMap} from '../../navigation/types';
import CreateOrganizationScreen from './CreateOrganizationScreen';

export type OnboardingRoutes = {
  CreateOrganization: undefined;
};

export const onboardingScreens: ScreenMap<keyof OnboardingRoutes> = {
  CreateOrganization: CreateOrganizationScreen,
};
