import type {ScreenMap} from '../../navigation/types';
import DonorDetailScreen from './DonorDetailScreen';
import DonorFormScreen from './DonorFormScreen';
import UnsentChangesScreen from './UnsentChangesScreen';

export type DonorsRoutes = {
  DonorDetail: {donorId: string};
  DonorForm: {donorId?: string; searchText?: string} | undefined;
  UnsentChanges: undefined;
};

export const donorsScreens: ScreenMap<keyof DonorsRoutes> = {
  DonorDetail: DonorDetailScreen,
  DonorForm: DonorFormScreen,
  UnsentChanges: UnsentChangesScreen,
};
