import {addAccount, addMember, addOrganization} from '../../dev/fixtures';
import {computeKeyedHash} from '../../functions/src/signIn/keyedHash';
import {
  createRandomEmail,
  createRandomPhone,
  createSignInBackend,
  createWrongCode,
  expectRejection,
} from '../support/signIn';

const backend = createSignInBackend();
const {requestCode, verifyCode, signIn, advanceClock, readDocument} = backend;
let phone;
let email;

beforeEach(() => {
  phone = createRandomPhone();
  email = createRandomEmail();
});

async function submitWrongCodes(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expectRejection(verifyCode(phone, createWrongCode(code)), 'CODE_INCORRECT');
  }
}

describe('accounts', () => {
  test('the first correct code creates a personal account', async () => {
    const uid = await signIn(phone, email);

    expect(await readDocument(`accounts/${uid}`)).toMatchObject({kind: 'personal', phone, email, orgId: null});
  });

  test('a request alone creates no account', async () => {
    await requestCode(phone, email);

    expect(await requestCode(phone)).toMatchObject([{email: null}]);
  });

  test('an e-mail in another case opens the same account', async () => {
    const uid = await signIn(phone, email);

    expect(await signIn(phone, ` ${email.toUpperCase()} `)).toBe(uid);
  });

  test('the same number with another e-mail opens another account', async () => {
    const uid = await signIn(phone, email);

    expect(await signIn(phone, createRandomEmail())).not.toBe(uid);
  });

  test('two first codes verified in parallel create one account', async () => {
    const deliveries = [...(await requestCode(phone, email)), ...(await requestCode(phone, email))];

    const uids = await Promise.all(deliveries.map(({code}) => verifyCode(phone, code)));

    expect(new Set(uids).size).toBe(1);
  });

  test('a number alone sends a separate code for each of its three oldest accounts', async () => {
    const accounts = [];
    for (let index = 0; index < 4; index++) {
      advanceClock(1);
      accounts.push(await addAccount(backend, {phone}));
    }

    const deliveries = await requestCode(phone);

    expect(deliveries.map(delivery => delivery.email)).toEqual(accounts.slice(0, 3).map(account => account.email));
    expect(await verifyCode(phone, deliveries[1].code)).toBe(accounts[1].uid);
  });

  test("a collector account's code goes to the owner, and its time is recorded", async () => {
    const owner = await addOrganization(backend);
    const {uid} = await addMember(backend, owner.orgId);

    const deliveries = await requestCode((await readDocument(`accounts/${uid}`)).phone);

    expect(deliveries).toMatchObject([{email: (await readDocument(`accounts/${owner.uid}`)).email}]);
    expect((await readDocument(`accounts/${uid}`)).signInCodeTimes).toHaveLength(1);
  });

  test('the code of a deleted account is refused', async () => {
    const {uid} = await addAccount(backend, {phone});
    const [{code}] = await requestCode(phone);
    await backend.firestore.doc(`accounts/${uid}`).delete();

    await expectRejection(verifyCode(phone, code), 'CODE_EXPIRED');
  });
});

describe('challenges', () => {
  let code;

  beforeEach(async () => {
    [{code}] = await requestCode(phone, email);
  });

  test('a challenge stores neither the code nor the number', async () => {
    const {challenges} = await readDocument(`signInChallenges/${computeKeyedHash(backend, 'subject', phone)}`);

    expect(Object.values(challenges[0])).not.toContain(code);
    expect(JSON.stringify(challenges)).not.toContain(phone);
  });

  test('a code works until 5 minutes have passed', async () => {
    advanceClock(299_999);

    await expect(verifyCode(phone, code)).resolves.toEqual(expect.any(String));
  });

  test('a code expires after 5 minutes', async () => {
    advanceClock(300_000);

    await expectRejection(verifyCode(phone, code), 'CODE_EXPIRED');
  });

  test('the fifth attempt can succeed', async () => {
    await submitWrongCodes(code, 4);

    await expect(verifyCode(phone, code)).resolves.toEqual(expect.any(String));
  });

  test('the sixth attempt is refused even with the correct code', async () => {
    await submitWrongCodes(code, 5);

    await expectRejection(verifyCode(phone, code), 'CODE_EXPIRED');
  });

  test('a code cannot be reused', async () => {
    await verifyCode(phone, code);

    await expectRejection(verifyCode(phone, code), 'CODE_EXPIRED');
  });

  test('a code does not work for another number', async () => {
    await expectRejection(verifyCode(createRandomPhone(), code), 'CODE_EXPIRED');
  });

  test('a code submitted twice in parallel signs in once', async () => {
    const results = await Promise.allSettled([verifyCode(phone, code), verifyCode(phone, code)]);

    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('parallel guesses get only the attempts that remain', async () => {
    await submitWrongCodes(code, 3);

    const reasons = await Promise.all(
      [1, 2, 3, 4].map(() => verifyCode(phone, createWrongCode(code)).catch(error => error.details.reason)),
    );

    expect(reasons.sort()).toEqual(['CODE_EXPIRED', 'CODE_EXPIRED', 'CODE_INCORRECT', 'CODE_INCORRECT']);
  });

  test('a new challenge does not replace a live one', async () => {
    await requestCode(phone, email);

    await expect(verifyCode(phone, code)).resolves.toEqual(expect.any(String));
  });

  test('a wrong code counts against every live challenge of the number', async () => {
    const [secondDelivery] = await requestCode(phone, createRandomEmail());
    await submitWrongCodes(code, 5);

    await expectRejection(verifyCode(phone, secondDelivery.code), 'CODE_EXPIRED');
  });
});
