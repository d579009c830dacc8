import {CALLABLES} from '../../domain/callables';
import {createRandomMobile} from '../../dev/fixtures';
import {startProductionEmulator} from '../support/productionEmulator';

let emulator;

function postJson(functionName, body) {
  return fetch(`${emulator.functionsUrl}/${functionName}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
}

beforeAll(async () => {
  emulator = await startProductionEmulator();
  expect(await emulator.waitForOutput('All emulators ready')).toContain('Loaded functions definitions');
});
afterAll(() => emulator.stopProcess());

test('the production entry serves every callable in Mumbai with its secrets', async () => {
  const {backends} = await (await fetch(`${emulator.url}/backends`)).json();
  const servedNames = backends[0].functionTriggers
    .filter(({secretEnvironmentVariables}) => secretEnvironmentVariables.some(({key}) => key === 'SIGNING_SECRET'))
    .map(({region, name}) => `${region}/${name}`);

  expect(servedNames).toEqual(expect.arrayContaining(Object.keys(CALLABLES).map(name => `asia-south1/${name}`)));
});

test('the production entry gives no code for a phone number alone', async () => {
  const response = await postJson('requestCode', {data: {phone: `+91${createRandomMobile()}`}});

  expect(await response.json()).toMatchObject({error: {details: {reason: 'EMAIL_REQUIRED'}}});
});

test('a missing setting fails the request and is named in the log', async () => {
  const response = await postJson('receiveAppStoreNotification', {signedPayload: 'payload'});

  expect(response.status).toBe(500);
  expect(await emulator.waitForOutput('APP_STORE_APP_ID is')).toContain('The setting APP_STORE_APP_ID is missing');
});
