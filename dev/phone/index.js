import {Alert, AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {nativeSecureStorage} from '../../src/platform/native/secureStorage';
import {createNativeServices} from '../../src/platform/native/services';
import {createFunctionMediaStore} from '../../src/services/api/mediaStore';
import {createSecurePersistence} from '../../src/services/api/securePersistence';
import {createFakeBilling} from '../../test/fakes/billing';
import {watchDeliveredCodes} from '../deliveredCodes';
import {createEmulatorClients} from '../emulatorClients';

watchDeliveredCodes(message => Alert.alert(message));

const firebase = createEmulatorClients(createSecurePersistence(nativeSecureStorage));
const platform = {
  ...createNativeServices(),
  firebase,
  mediaStore: createFunctionMediaStore(firebase),
  billing: createFakeBilling(),
  crashReporter: {reportError: error => console.error(error)},
};

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
