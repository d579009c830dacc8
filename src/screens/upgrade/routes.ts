import type {ScreenMap} from '../../navigation/types';
import UpgradeScreen from './UpgradeScreen';

export type UpgradeRoutes = {
  Upgrade: undefined;
};

export const upgradeScreens: ScreenMap<keyof UpgradeRoutes> = {
  Upgrade: UpgradeScreen,
};
