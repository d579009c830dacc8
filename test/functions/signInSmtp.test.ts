import {error as logError} from 'firebase-functions/logger';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {addAccount, addOrganization} from '../../dev/fixtures';
import {createSignInDependencies} from '../../functions/src/signIn/production';
import {createRandomEmail, createRandomPhone, createSignInBackend, expectRejection} from '../support/signIn';

jest.mock('firebase-functions/logger');

const backend = createSignInBackend(createSignInDependencies());
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  closeTimeout: 100,
  onAuth: ({username, password}, _session, done) =>
    password === 'p@ss' ? done(null, {user: username}) : done(new Error('Wrong password')),
  onRcptTo: ({address}, _session, done) => done(address.startsWith('unknown') ? new Error('No such user') : null),
  async onData(stream, _session, done) {
    messages.push(await simpleParser(stream));
    done();
  },
});
let serverUrl;
let messages;
let phone;
let email;

beforeAll(async () => {
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  serverUrl = `smtp://sender:p%40ss@127.0.0.1:${server.server.address().port}`;
});

afterAll(() => new Promise(resolve => server.close(resolve)));

beforeEach(() => {
  process.env.SMTP_URL = `${serverUrl}?requireTLS=false`;
  process.env.MAIL_FROM = 'Saabhar <codes@example.org>';
  messages = [];
  phone = createRandomPhone();
  email = createRandomEmail();
});

function requestCode(input) {
  return backend.callFunction(null, 'requestCode', input);
}

test('the code arrives by e-mail, signs in, and is not in the response', async () => {
  const response = await requestCode({phone, email});

  expect(response).toEqual({});
  expect(messages).toMatchObject([{to: {text: email}, from: {value: [{address: 'codes@example.org'}]}}]);
  const uid = await backend.verifyCode(phone, messages[0].text.match(/^\d{6}$/m)[0]);
  expect(await backend.readDocument(`accounts/${uid}`)).toMatchObject({phone, email});
});

test.each([
  ['en', /^Saabhar code: \d{6}$/],
  ['hi', /^साभार कोड: \d{6}$/],
  ['gu', /^સાભાર કોડ: \d{6}$/],
])("the e-mail of a new account is in the request's language %s", async (language, expected) => {
  await requestCode({phone, email, language});

  expect(messages[0].subject).toMatch(expected);
});

test("the owner's e-mail names the collector as plain text, in the organization's language", async () => {
  const {orgId, uid} = await addOrganization(backend, {language: 'mr'});
  await backend.callFunction(uid, 'inviteMember', {orgId, name: '<b>रोहन</b>', phone});

  await requestCode({phone});

  expect(messages).toMatchObject([{html: false, text: expect.stringContaining('तुमचे कार्यकर्ते <b>रोहन</b>')}]);
});

test('a new number without an e-mail is refused and gets no challenge', async () => {
  await expectRejection(requestCode({phone}), 'EMAIL_REQUIRED');

  await expectRejection(backend.verifyCode(phone, '000000'), 'CODE_EXPIRED');
});

test('an address that the server rejects is reported to the user, and logged without the address', async () => {
  await expectRejection(requestCode({phone, email: `unknown${email}`}), 'EMAIL_NOT_SENT');

  expect(logError).toHaveBeenLastCalledWith('SMTP delivery failed', {code: 'EENVELOPE', responseCode: 550});
});

test("a rejected address does not block the number's other account", async () => {
  await addAccount(backend, {phone, email: `unknown${email}`});
  await addAccount(backend, {phone, email});

  await requestCode({phone});

  expect(messages).toMatchObject([{to: {text: email}}]);
});

test('by default nothing is sent to a server without TLS', async () => {
  process.env.SMTP_URL = serverUrl;

  await expectRejection(requestCode({phone, email}), 'EMAIL_NOT_SENT');
  expect(messages).toEqual([]);
});
