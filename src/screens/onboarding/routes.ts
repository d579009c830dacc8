import type {ScreenMap} from '../../navigation/types';
import DeleteAccountScreen from '../settings/DeleteAccountScreen';
import CreateOrganizationScreen from './CreateOrganizationScreen';

export type OnboardingRoutes = {
  CreateOrganization: undefined;
  DeleteAccount: undefined;
};

/** These screens also work for a user who has no organization. */
export const onboardingScreens: ScreenMap<keyof OnboardingRoutes> = {
  CreateOrganization: CreateOrganizationScreen,
  DeleteAccount: DeleteAccountScreen,
};
