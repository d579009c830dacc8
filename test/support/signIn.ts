import {createBackend} from '../../dev/backend';
import {createRandomMobile} from '../../dev/fixtures';

export function createRandomPhone() {
  return `+91${createRandomMobile()}`;
}

export function createRandomEmail() {
  return `user${createRandomMobile()}@example.com`;
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function expectRejection(promise, reason) {
  return expect(promise).rejects.toMatchObject({details: {reason}});
}

/** A backend with a stopped clock, whose code requests respond with their deliveries. */
export function createSignInBackend(overrides = {}) {
  let nowMs = Date.now();
  const backend = createBackend({
    clock: {now: () => new Date(nowMs)},
    deliverCode: async deliveries => ({deliveries}),
    ...overrides,
  });

  async function requestCode(phone, email?) {
    return (await backend.callFunction(null, 'requestCode', {phone, email})).deliveries;
  }

  /** Returns the uid that the custom token signs in. */
  async function verifyCode(phone, code) {
    const {token} = await backend.callFunction(null, 'verifyCode', {phone, code});
    return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
  }

  return {
    ...backend,
    requestCode,
    verifyCode,
    signIn: async (phone, email?) => verifyCode(phone, (await requestCode(phone, email))[0].code),
    advanceClock: durationMs => (nowMs += durationMs),
    readDocument: async path => (await backend.firestore.doc(path).get()).data(),
  };
}
