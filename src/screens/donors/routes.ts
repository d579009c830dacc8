import type {ScreenMap} from '../../navigation/types';
import DonorDetailScreen from './DonorDetailScreen';
import DonorFormScreen from './DonorFormScreen';
import UnsentChangesScreen from './UnsentChangesScreen';

export type DonorsRoutes = {
  DonorDetail: {donorId: string};
  /** `rejectedEntryId` names an outbox entry that fills the form and is discarded on saving. */
  DonorForm: {donorId?: string; searchText?: string; rejectedEntryId?: string} | undefined;
  UnsentChanges: undefined;
};

export const donorsScreens: ScreenMap<keyof DonorsRoutes> = {
  DonorDetail: DonorDetailScreen,
  DonorForm: DonorFormScreen,
  UnsentChanges: UnsentChangesScreen,
};
