import {declaredParams} from 'firebase-functions/params';
import {createBackend} from '../../dev/backend';
import {addOrganization} from '../../dev/fixtures';
import {createProductionDependencies} from '../../functions/src/production';

jest.mock('firebase-functions/logger');

const backend = createBackend(createProductionDependencies());
// The other settings stay empty, so no test can reach a mail server or a store.
const SETTINGS = {SIGNING_SECRET: 'secret', MAIL_FROM: 'codes@example.org', APP_STORE_APP_ID: '1234567890'};
let owner;

function requestCode() {
  return backend.callFunction(null, 'requestCode', {phone: '+919876543210', email: 'owner@example.org'});
}

function callStoreFunction(store, name = 'preparePurchase') {
  return backend.callFunction(owner.uid, name, {orgId: owner.orgId, store, proof: 'proof'});
}

const REQUESTS_BY_SETTING = {
  APP_STORE_APP_ID: () => callStoreFunction('appStore'),
  APP_STORE_ROOT_CERTIFICATE: () => callStoreFunction('appStore'),
  GOOGLE_PLAY_SERVICE_ACCOUNT_KEY: () => callStoreFunction('googlePlay'),
  MAIL_FROM: requestCode,
  SIGNING_SECRET: requestCode,
  SMTP_URL: requestCode,
  SUPPORT_EMAIL: async () => backend.getSupportEmail(),
};

beforeAll(async () => {
  owner = await addOrganization(backend);
});

beforeEach(() => {
  for (const {name} of declaredParams) {
    process.env[name] = SETTINGS[name] ?? '';
  }
});

test('every declared setting is tested', () => {
  expect(declaredParams.map(({name}) => name).sort()).toEqual(Object.keys(REQUESTS_BY_SETTING));
});

test.each(Object.entries(REQUESTS_BY_SETTING))('a missing %s fails with its name', async (name, sendRequest) => {
  process.env[name] = '';

  await expect(sendRequest()).rejects.toThrow(`The setting ${name} is missing`);
});

test.each([
  ['APP_STORE_APP_ID', 'com.saabhar.app'],
  ['APP_STORE_ROOT_CERTIFICATE', 'AppleRootCA-G3.cer'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_KEY', '{}'],
  ['SMTP_URL', 'not a URL'],
])('a malformed %s fails with its name', async (name, value) => {
  process.env[name] = value;

  await expect(REQUESTS_BY_SETTING[name]()).rejects.toThrow(`The setting ${name} is malformed`);
});

test.each([
  ['preparePurchase', 'googlePlay'],
  ['verifyPurchase', 'googlePlay'],
  ['verifyPurchase', 'appStore'],
])('%s refuses %s without its settings', async (name, store) => {
  await expect(callStoreFunction(store, name)).rejects.toMatchObject({details: {reason: 'STORE_NOT_CONFIGURED'}});
});
