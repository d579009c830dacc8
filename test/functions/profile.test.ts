import {addAccount, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {createRandomEmail, createSignInBackend, createWrongCode, expectRejection} from '../support/signIn';

const backend = createSignInBackend();
const {callFunction, readDocument} = backend;
let orgId;

beforeAll(async () => {
  ({orgId} = await addOrganization(backend));
});

async function requestEmailChange(uid, email = createRandomEmail()) {
  return (await callFunction(uid, 'requestEmailChangeCode', {email})).deliveries[0];
}

test('a new name is printed on later receipts and not on earlier ones', async () => {
  const member = await addMember(backend, orgId);
  const {id} = await addReceipt(backend, member);

  await callFunction(member.uid, 'changeName', {name: 'रोहन जाधव'});

  expect((await addReceipt(backend, member)).collectorName).toBe('रोहन जाधव');
  expect((await readDocument(`organizations/${member.orgId}/receipts/${id}`)).collectorName).toBe('Rohan Jadhav');
});

test('a removed member cannot change their name in the organization', async () => {
  const {uid} = await addMember(backend, orgId, {status: 'removed'});

  await callFunction(uid, 'changeName', {name: 'Someone Else'});

  expect((await readDocument(`organizations/${orgId}/members/${uid}`)).name).toBe('Rohan Jadhav');
});

test('after the code sent to a new address is entered, sign-in codes go only there', async () => {
  const {uid, phone} = await addAccount(backend);
  const email = createRandomEmail();
  const delivery = await requestEmailChange(uid, email);

  await callFunction(uid, 'changeEmail', {code: delivery.code});

  expect(delivery.email).toBe(email);
  expect(await backend.requestCode(phone)).toMatchObject([{email}]);
});

test('a wrong code leaves the e-mail unchanged', async () => {
  const {uid, email} = await addAccount(backend);
  const {code} = await requestEmailChange(uid);

  await expectRejection(callFunction(uid, 'changeEmail', {code: createWrongCode(code)}), 'CODE_INCORRECT');
  expect((await readDocument(`accounts/${uid}`)).email).toBe(email);
});

test('an e-mail change code does not sign in', async () => {
  const {uid, phone} = await addAccount(backend);
  const {code} = await requestEmailChange(uid);

  await expectRejection(backend.verifyCode(phone, code), 'CODE_EXPIRED');
});

test("the e-mail of the number's other account is refused", async () => {
  const {uid, phone} = await addAccount(backend);
  const {code} = await requestEmailChange(uid, (await addAccount(backend, {phone})).email);

  await expectRejection(callFunction(uid, 'changeEmail', {code}), 'EMAIL_IN_USE');
});

test('a collector account cannot add an e-mail', async () => {
  const {uid} = await addMember(backend, orgId);

  await expectRejection(requestEmailChange(uid), 'PERSONAL_ACCOUNT_REQUIRED');
});

test.each([
  ['changeName', {name: 'Someone Else'}],
  ['requestDeletion', {scope: 'account'}],
])('%s refuses a session from before the removal of a collector who has rejoined', async (name, input) => {
  const {uid} = await addMember(backend, orgId);
  await backend.firestore.doc(`organizations/${orgId}/members/${uid}`).update({removedAt: new Date('2100-01-01')});

  await expectRejection(callFunction(uid, name, input), 'NOT_A_MEMBER');
});
