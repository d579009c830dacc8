import type {ScreenMap} from '../../navigation/types';
import ImportDonorsScreen from './ImportDonorsScreen';

export type DonorImportRoutes = {
  ImportDonors: undefined;
};

export const donorImportScreens: ScreenMap<keyof DonorImportRoutes> = {
  ImportDonors: ImportDonorsScreen,
};
