import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AccountRoutes} from '../screens/account/routes';
import type {CashRoutes} from '../screens/cash/routes';
import type {DonorImportRoutes} from '../screens/donorImport/routes';
import type {DonorsRoutes} from '../screens/donors/routes';
import type {EventsRoutes} from '../screens/events/routes';
import type {HistoryRoutes} from '../screens/history/routes';
import type {MembersRoutes} from '../screens/members/routes';
import type {NewReceiptRoutes} from '../screens/newReceipt/routes';
import type {OnboardingRoutes} from '../screens/onboarding/routes';
import type {PendingRoutes} from '../screens/pending/routes';
import type {ReceiptRoutes} from '../screens/receipt/routes';
import type {ReceiptBookRoutes} from '../screens/receiptBook/routes';
import type {ReportsRoutes} from '../screens/reports/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {SignInRoutes} from '../screens/signIn/routes';
import type {UpgradeRoutes} from '../screens/upgrade/routes';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Donors: undefined;
  Pending: {scope: 'all' | 'mine' | 'overdue'} | undefined;
};

export type StackRoutes = AccountRoutes &
  CashRoutes &
  DonorImportRoutes &
  DonorsRoutes &
  EventsRoutes &
  HistoryRoutes &
  MembersRoutes &
  NewReceiptRoutes &
  OnboardingRoutes &
  PendingRoutes &
  ReceiptRoutes &
  ReceiptBookRoutes &
  ReportsRoutes &
  SettingsRoutes &
  SignInRoutes &
  UpgradeRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    AccessEnded: undefined;
    JoinOrganization: {orgId: string} | undefined;
    Privacy: undefined;
  };

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type ScreenMap<Names extends keyof StackRoutes> = {[Name in Names]: ComponentType<StackScreenProps<Name>>};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from it.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
