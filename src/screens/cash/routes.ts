import type {ScreenMap} from '../../navigation/types';
import CashInHandScreen from './CashInHandScreen';
import CollectorCashScreen from './CollectorCashScreen';

export type CashRoutes = {
  CashInHand: undefined;
  CollectorCash: {collectorUid: string};
};

export const cashScreens: ScreenMap<keyof CashRoutes> = {
  CashInHand: CashInHandScreen,
  CollectorCash: CollectorCashScreen,
};
