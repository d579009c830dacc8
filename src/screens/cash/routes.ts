import type {ScreenMap} from '../../navigation/types';
import CashInHandScreen from './CashInHandScreen';
import CollectorCashScreen from './CollectorCashScreen';
import RecordHandoverScreen from './RecordHandoverScreen';

export type CashRoutes = {
  CashInHand: undefined;
  CollectorCash: {collectorUid: string};
  RecordHandover: {collectorUid: string};
};

export const collectorCashScreens: ScreenMap<'CollectorCash'> = {CollectorCash: CollectorCashScreen};

export const ownerCashScreens: ScreenMap<'CashInHand' | 'RecordHandover'> = {
  CashInHand: CashInHandScreen,
  RecordHandover: RecordHandoverScreen,
};
