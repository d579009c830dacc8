import type {ScreenMap} from '../../navigation/types';
import OrganizationDetailsScreen from './OrganizationDetailsScreen';
import PurposesScreen from './PurposesScreen';
import ReceiptDesignScreen from './ReceiptDesignScreen';
import UpiSettingsScreen from './UpiSettingsScreen';

export type ReceiptBookRoutes = {
  OrganizationDetails: undefined;
  ReceiptDesign: undefined;
  UpiSettings: undefined;
  Purposes: undefined;
};

export const receiptBookScreens: ScreenMap<keyof ReceiptBookRoutes> = {
  OrganizationDetails: OrganizationDetailsScreen,
  ReceiptDesign: ReceiptDesignScreen,
  UpiSettings: UpiSettingsScreen,
  Purposes: PurposesScreen,
};
