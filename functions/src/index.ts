import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineSecret} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {createPurchaseDependencies} from './purchases/production';
import {createSignInDependencies} from './signIn/production';

const signingSecret = defineSecret('SIGNING_SECRET');
const app = initializeApp();

// The Firebase CLI reads the function names from the keys of the CommonJS exports.
module.exports = createFunctions(
  {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: {now: () => new Date()},
    getSigningSecret: () => signingSecret.value(),
    ...createSignInDependencies(),
    ...createPurchaseDependencies(),
  },
  {secrets: [signingSecret]},
);
