import type {ScreenMap} from '../../navigation/types';
import DraftsScreen from './DraftsScreen';
import NewReceiptScreen from './NewReceiptScreen';

export type NewReceiptRoutes = {
  NewReceipt: {donorId?: string; pendingItemId?: string; draftId?: string} | undefined;
  Drafts: undefined;
};

export const newReceiptScreens: ScreenMap<keyof NewReceiptRoutes> = {
  NewReceipt: NewReceiptScreen,
  Drafts: DraftsScreen,
};
