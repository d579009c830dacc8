import './reactNativePolyfills';
import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {watchSignedInUid} from '../../src/services/api/auth';
import {createFunctionMediaStore} from '../../src/services/api/mediaStore';
import {createFakeBilling} from '../../test/fakes/billing';
import {watchDeliveredCodes} from '../deliveredCodes';
import {createEmulatorClients, signInAsUser} from '../emulatorClients';
import {registerFonts} from './fonts';
import {showNotice} from './notice';
import {browserStandIns} from './standIns';

registerFonts();
watchDeliveredCodes(showNotice);

const firebase = createEmulatorClients(browserLocalPersistence);
const platform = {
  ...browserStandIns,
  firebase,
  mediaStore: createFunctionMediaStore(firebase),
  billing: createFakeBilling(),
};
watchSignedInUid(firebase, () => showNotice(''));

AppRegistry.registerComponent(appName, () => App);
// Unlike React Native's, react-native-web's runApplication returns the React root.
const root = AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: {platform},
}) as unknown as {unmount(): void};

window.preview = {
  platform,
  signInAsUser: uid => signInAsUser(firebase, uid),
  unmountApp: () => root.unmount(),
};
