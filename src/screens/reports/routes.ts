import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import type {ScreenMap} from '../../navigation/types';
import ReportsScreen from './ReportsScreen';

export type ReportsRoutes = {
  Reports: {period: ReceiptPeriod} | undefined;
};

export const reportsScreens: ScreenMap<keyof ReportsRoutes> = {
  Reports: ReportsScreen,
};
