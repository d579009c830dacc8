import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {FUNCTIONS_REGION} from './domain/region';
import {nativeBilling} from './src/platform/native/billing';
import {createSentryReporter} from './src/platform/native/crashReporter';
import {nativeSecureStorage} from './src/platform/native/secureStorage';
import {createNativeServices} from './src/platform/native/services';
import {createFirebaseClients} from './src/services/api/firebaseClients';
import {createFunctionMediaStore} from './src/services/api/mediaStore';
import {createSecurePersistence} from './src/services/api/securePersistence';

function requireSetting(name, value) {
  if (!value) {
    throw new Error(`The environment variable ${name} was not set for this build; see docs/deployment.md`);
  }
  return value;
}

// Babel replaces each process.env expression with its value at build time.
const crashReporter = createSentryReporter(process.env.SAABHAR_SENTRY_DSN);
const apiKey = requireSetting('SAABHAR_FIREBASE_API_KEY', process.env.SAABHAR_FIREBASE_API_KEY);
const projectId = requireSetting('SAABHAR_FIREBASE_PROJECT_ID', process.env.SAABHAR_FIREBASE_PROJECT_ID);

const firebase = createFirebaseClients(
  {apiKey, projectId, functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`},
  createSecurePersistence(nativeSecureStorage),
);
const platform = {
  ...createNativeServices(),
  firebase,
  mediaStore: createFunctionMediaStore(firebase),
  billing: nativeBilling,
  crashReporter,
};

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
