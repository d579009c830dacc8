import AccessEndedScreen from '../screens/account/AccessEndedScreen';
import JoinOrganizationScreen from '../screens/account/JoinOrganizationScreen';
import {accountScreens} from '../screens/account/routes';
import {collectorCashScreens, ownerCashScreens} from '../screens/cash/routes';
import {donorImportScreens} from '../screens/donorImport/routes';
import {donorsScreens} from '../screens/donors/routes';
import {eventsScreens} from '../screens/events/routes';
import {historyScreens} from '../screens/history/routes';
import {membersScreens} from '../screens/members/routes';
import {newReceiptScreens} from '../screens/newReceipt/routes';
import {onboardingScreens} from '../screens/onboarding/routes';
import {pendingScreens} from '../screens/pending/routes';
import {donorStatementScreens, receiptScreens} from '../screens/receipt/routes';
import {receiptBookScreens} from '../screens/receiptBook/routes';
import {reportsScreens} from '../screens/reports/routes';
import {settingsScreens} from '../screens/settings/routes';
import {signInScreens} from '../screens/signIn/routes';
import {upgradeScreens} from '../screens/upgrade/routes';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import {TabNavigator} from './TabNavigator';
import type {ScreenMap, StackRoutes} from './types';

/** The screens of one session stage. The first is its initial route. */
export type StageScreens = Partial<ScreenMap<keyof StackRoutes>>;

export const SIGNED_OUT_SCREENS: StageScreens = {...signInScreens, Privacy: PrivacyScreen};
export const ONBOARDING_SCREENS: StageScreens = {...onboardingScreens, Privacy: PrivacyScreen};
export const INVITED_SCREENS: StageScreens = {JoinOrganization: JoinOrganizationScreen, ...ONBOARDING_SCREENS};
export const ACCESS_ENDED_SCREENS: StageScreens = {AccessEnded: AccessEndedScreen};

export const MEMBER_SCREENS: StageScreens = {
  Tabs: TabNavigator,
  ...INVITED_SCREENS,
  ...newReceiptScreens,
  ...receiptScreens,
  ...historyScreens,
  ...donorsScreens,
  ...pendingScreens,
  ...collectorCashScreens,
  ...settingsScreens,
  ...accountScreens,
  ...upgradeScreens,
};

export const OWNER_SCREENS: StageScreens = {
  ...MEMBER_SCREENS,
  ...receiptBookScreens,
  ...membersScreens,
  ...ownerCashScreens,
  ...eventsScreens,
  ...reportsScreens,
  ...donorImportScreens,
  ...donorStatementScreens,
};
