import type {ScreenMap} from '../../navigation/types';
import type {Correction} from '../../services/drafts/draft';
import DraftScreen from './DraftScreen';
import DraftsScreen from './DraftsScreen';
import NewReceiptScreen from './NewReceiptScreen';

export type NewReceiptRoutes = {
  NewReceipt: {donorId?: string; pendingItemId?: string; draftId?: string; correction?: Correction} | undefined;
  Draft: {draftId: string; hasConnectionFailed?: boolean};
  Drafts: undefined;
};

export const newReceiptScreens: ScreenMap<keyof NewReceiptRoutes> = {
  NewReceipt: NewReceiptScreen,
  Draft: DraftScreen,
  Drafts: DraftsScreen,
};
