import {Linking} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {Device} from '../device';

export const nativeDevice: Device = {
  getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
