import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {FUNCTIONS_REGION} from '../../domain/region';
import {createFunctions} from './createFunctions';
import {createProductionDependencies} from './production';
import {SECRETS} from './settings';

// maxInstances bounds the cost of each function that sets no lower limit of its own.
setGlobalOptions({region: FUNCTIONS_REGION, secrets: SECRETS, maxInstances: 10});
const app = initializeApp();

// The Firebase CLI reads the function names from the keys of the CommonJS exports.
module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: {now: () => new Date()},
  ...createProductionDependencies(),
});
