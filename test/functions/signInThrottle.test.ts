import {addAccount, addOrganization} from '../../dev/fixtures';
import {requestCode as handleRequestCode} from '../../functions/src/signIn/requestCode';
import {countRequest} from '../../functions/src/signIn/throttle';
import {verifyCode as handleVerifyCode} from '../../functions/src/signIn/verifyCode';
import {createId} from '../../src/services/createId';
import {createRandomEmail, createRandomPhone, createSignInBackend, expectRejection} from '../support/signIn';

const backend = createSignInBackend();
const {requestCode, signIn, advanceClock} = backend;
let phone;
let email;

beforeEach(() => {
  phone = createRandomPhone();
  email = createRandomEmail();
});

async function repeatAction(repeatCount, runAction) {
  for (let index = 0; index < repeatCount; index++) {
    await runAction();
  }
}

test("an account's ninth request waits 5 seconds and its tenth 10", async () => {
  await repeatAction(8, () => requestCode(phone, email));

  for (const delayMs of [5_000, 10_000]) {
    advanceClock(delayMs - 1);
    await expectRejection(requestCode(phone, email), 'TOO_MANY_REQUESTS');
    advanceClock(1);
    await requestCode(phone, email);
  }
});

test('the delay grows to 15 minutes and no further', async () => {
  let longestDelayMinutes = 0;

  await repeatAction(36, () =>
    countRequest(backend, {account: phone}).catch(({details: {minuteCount}}) => {
      longestDelayMinutes = Math.max(longestDelayMinutes, minuteCount);
      advanceClock(minuteCount * 60_000);
    }),
  );

  expect(longestDelayMinutes).toBe(15);
});

test('successful sign-ins cause no backoff', async () => {
  await repeatAction(9, () => signIn(phone, email));

  expect(await requestCode(phone, email)).toHaveLength(1);
});

test("a throttled account does not block the number's other account", async () => {
  await addAccount(backend, {phone, email});
  const otherAccount = await addAccount(backend, {phone});
  await repeatAction(8, () => requestCode(phone, email));

  expect(await requestCode(phone)).toMatchObject([{email: otherAccount.email}]);
});

test('an address is throttled across numbers, except for the account that has proved it', async () => {
  await signIn(phone, email);
  await repeatAction(15, () => requestCode(createRandomPhone(), email));

  await expectRejection(requestCode(createRandomPhone(), email), 'TOO_MANY_REQUESTS');
  expect(await requestCode(phone, email)).toHaveLength(1);
});

test('an IP address is throttled across accounts, and another is not', async () => {
  const ipAddress = createId();
  await repeatAction(60, () => countRequest(backend, {ipAddress}));

  await expectRejection(handleRequestCode(backend, ipAddress, {phone, email}), 'TOO_MANY_REQUESTS');
  expect((await handleRequestCode(backend, createId(), {phone, email})).deliveries).toHaveLength(1);
});

test("one client's repeated guesses are throttled without blocking another client", async () => {
  const ipAddress = createId();
  const submitGuess = () => handleVerifyCode(backend, ipAddress, {phone, code: '000000'});
  await repeatAction(15, () => expectRejection(submitGuess(), 'CODE_EXPIRED'));
  const [{code}] = await requestCode(phone, email);

  await repeatAction(5, () => expectRejection(submitGuess(), 'TOO_MANY_REQUESTS'));

  expect(await handleVerifyCode(backend, createId(), {phone, code})).toEqual({token: expect.any(String)});
});

test("an owner's codes are counted apart from requests for the collector's number", async () => {
  const {orgId, uid: ownerUid} = await addOrganization(backend);
  const {uid} = await backend.callFunction(ownerUid, 'inviteMember', {orgId, name: 'Rohan Jadhav', phone});
  await repeatAction(8, () => requestCode(phone));
  await expectRejection(requestCode(phone), 'TOO_MANY_REQUESTS');

  const {code} = await backend.callFunction(ownerUid, 'createMemberSignInCode', {orgId, uid});

  expect(await backend.verifyCode(phone, code)).toBe(uid);
});
