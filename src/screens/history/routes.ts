import type {ReceiptFilter} from '../../../domain/receiptFilter';
import type {ScreenMap} from '../../navigation/types';
import FilteredHistoryScreen from './FilteredHistoryScreen';

export type HistoryRoutes = {
  FilteredHistory: {filter: ReceiptFilter};
};

export const historyScreens: ScreenMap<keyof HistoryRoutes> = {
  FilteredHistory: FilteredHistoryScreen,
};
