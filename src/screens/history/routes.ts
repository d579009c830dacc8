import type {ReceiptFilter} from '../../../domain/receiptFilter';
import type {ScreenMap} from '../../navigation/types';
import FilteredHistoryScreen from './FilteredHistoryScreen';
import RegisterScreen from './RegisterScreen';

export type HistoryRoutes = {
  FilteredHistory: {filter: ReceiptFilter};
  Register: {filter: ReceiptFilter};
};

export const historyScreens: ScreenMap<keyof HistoryRoutes> = {
  FilteredHistory: FilteredHistoryScreen,
  Register: RegisterScreen,
};
