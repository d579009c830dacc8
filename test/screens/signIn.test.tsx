import {act, screen, waitFor} from '@testing-library/react-native';
import {addAccount, addOrganization, createRandomMobile} from '../../dev/fixtures';
import {enterText, pressControl} from '../support/interactions';
import {createRandomEmail, createSignInBackend, createWrongCode} from '../support/signIn';
import {pressAndReadCode, requestSignInCode} from '../support/signInScreens';
import {createTestPhone} from '../support/testPhone';

const backend = createSignInBackend();
const {readDocument} = backend;
let phone;

beforeEach(() => {
  phone = createTestPhone();
});

async function launchAsOwner() {
  const owner = await addOrganization(backend);
  await phone.launchAsUser(owner.uid);
  await screen.findByText('No receipts yet');
  return owner;
}

describe('sign-in', () => {
  beforeEach(() => phone.launchApp());
  afterEach(() => jest.useRealTimers());

  test('a wrong code shows an error and the resend countdown, and the correct one then signs in', async () => {
    const code = await requestSignInCode(phone, (await addAccount(backend)).phone);

    await enterText('6-digit code', createWrongCode(code));

    expect(await screen.findByText('That code is wrong. Check it and try again.')).toBeOnTheScreen();
    expect(screen.getByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
    await enterText('6-digit code', code);
    expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
  });

  test('a code that is entered after a wrong one replaces it, and the wrong one cannot be sent again', async () => {
    const code = await requestSignInCode(phone, createRandomMobile());
    const wrongCode = createWrongCode(code);
    await enterText('6-digit code', wrongCode);
    await screen.findByText('That code is wrong. Check it and try again.');
    expect(screen.getByLabelText('Sign in')).toBeDisabled();

    await enterText('6-digit code', wrongCode + code);

    expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
  });

  test('an expired code shows an error, and a resent one signs in', async () => {
    await enterText('Mobile number', createRandomMobile());
    await pressControl('I already have a code');

    await enterText('6-digit code', '123456');

    expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
    const code = await pressAndReadCode(phone, 'Send a new code');
    await screen.findByText('A new code is on its way');
    await enterText('6-digit code', code);
    expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
  });

  test('EMAIL_REQUIRED reveals the e-mail field', async () => {
    const email = createRandomEmail();
    const error = {status: 'FAILED_PRECONDITION', details: {reason: 'EMAIL_REQUIRED'}};
    phone.interceptNextCall('requestCode', () => new Response(JSON.stringify({error}), {status: 400}));
    await enterText('Mobile number', createRandomMobile());

    await pressControl('Continue');
    await enterText('E-mail', email);
    await pressControl('Continue');

    expect(await screen.findByText(`We sent a code to ${email}. Look in Spam too.`)).toBeOnTheScreen();
  });

  test('without a connection it says so, and a retry succeeds', async () => {
    await phone.setOnline(false);
    await enterText('Mobile number', createRandomMobile());

    await pressControl('Continue');

    expect(await screen.findByText('Check connection and try again.')).toBeOnTheScreen();
    await phone.setOnline(true);
    await pressControl('Try again');
    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('a request that has no response after 15 seconds offers a retry', async () => {
    phone.interceptNextCall('requestCode', () => new Promise(() => {}));
    await enterText('Mobile number', createRandomMobile());
    jest.useFakeTimers();
    await pressControl('Continue');

    await act(() => jest.advanceTimersByTimeAsync(14_000));
    expect(screen.getByLabelText('Continue')).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1500));
    jest.useRealTimers();
    await pressControl('Try again');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('a connection lost after the code was accepted needs no new code', async () => {
    const code = await requestSignInCode(phone, createRandomMobile());
    phone.interceptNextCall('verifyCode', sendRequest =>
      sendRequest().finally(() => phone.connectivity.setOnline(false)),
    );
    await enterText('6-digit code', code);
    await screen.findByText('Check connection and try again.');

    await phone.setOnline(true);
    await pressControl('Try again');

    expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('the tokens are in secure storage and not in plain storage', async () => {
    await launchAsOwner();

    const [{stsTokenManager}] = [...phone.secureStorage.values.values()].map(json => JSON.parse(json));
    const plainText = [...phone.storage.values.values()].join();

    expect(stsTokenManager.refreshToken).toEqual(expect.any(String));
    expect(plainText).not.toContain(stsTokenManager.refreshToken);
    expect(plainText).not.toContain(stsTokenManager.accessToken);
  });

  test('a reinstall starts signed out although the keychain kept the session', async () => {
    await launchAsOwner();
    phone.storage.values.clear();

    await phone.launchApp();

    await waitFor(() => expect(phone.secureStorage.values.size).toBe(0));
    expect(screen.getByText('Your receipt book,')).toBeOnTheScreen();
  });

  test("a new phone takes the account's language", async () => {
    await phone.launchAsUser((await addOrganization(backend, {language: 'gu'})).uid);

    expect(await screen.findByText('ઇતિહાસ')).toBeOnTheScreen();
  });

  test("an owner's offline language change survives a restart and reaches the account and organization", async () => {
    const {uid, orgId} = await launchAsOwner();
    await phone.setOnline(false);
    await pressControl('Settings');
    await pressControl('Language');
    await pressControl('मराठी');

    await phone.launchApp();
    await screen.findByText('देणगीदार');
    await phone.setOnline(true);

    await waitFor(async () => {
      expect((await readDocument(`accounts/${uid}`)).language).toBe('mr');
      expect((await readDocument(`organizations/${orgId}`)).language).toBe('mr');
    });
    expect(screen.getByText('देणगीदार')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  beforeEach(async () => {
    await launchAsOwner();
    await pressControl('Settings');
    await pressControl('Profile');
  });

  test('a new name shows in Settings', async () => {
    await enterText('Your name', 'सुनील काळे');
    await pressControl('Save');

    expect(await screen.findByText('सुनील काळे · Owner')).toBeOnTheScreen();
  });

  test('the e-mail changes with the code sent to the new address', async () => {
    const email = createRandomEmail();
    await pressControl('Change e-mail');
    await enterText('New e-mail', email);

    await enterText('6-digit code', await pressAndReadCode(phone, 'Send code', 'requestEmailChangeCode'));

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });
});
