import {FUNCTIONS_REGION} from '../domain/region';
import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-saabhar';
export const LOOPBACK_HOST = '127.0.0.1';
export const AUTH_PORT = firebaseConfig.emulators.auth.port;
export const FIRESTORE_PORT = firebaseConfig.emulators.firestore.port;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${firebaseConfig.emulators.functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** Points the Admin SDK at the emulators and stops it from probing for a metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${AUTH_PORT}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${FIRESTORE_PORT}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
