import {X509Certificate} from 'node:crypto';
import {rootCertificates} from 'node:tls';
import {createBackend} from '../../dev/backend';
import {createPurchaseDependencies} from '../../functions/src/purchases/production';
import {receiveAppStoreNotification} from '../../functions/src/purchases/refunds';
import {createId} from '../../src/services/createId';
import {startAppStoreSigner} from '../fakes/appStoreSigner';
import {addBuyer} from '../support/purchases';

jest.mock('firebase-functions/logger');

const APPLICATION = {bundleId: 'com.saabhar.app', environment: 'Production'};
// Each reading advances the clock, because a refund replays the purchases in the order of their times.
let nowMs = Date.parse('2027-09-05');
const backend = createBackend({clock: {now: () => new Date(nowMs++)}, ...createPurchaseDependencies()});
let signer;
let buyer;

function buildTransaction(fields = {}) {
  const productId = 'saabhar_plan_1_year';
  return {...APPLICATION, transactionId: createId(), productId, appAccountToken: buyer.accountToken, ...fields};
}

function signTransaction(fields) {
  return signer.signPayload(buildTransaction(fields));
}

function sendNotification(notificationType, signedTransactionInfo, date = '2027-09-06') {
  const data = {...APPLICATION, appAppleId: 1234567890, signedTransactionInfo};
  return receiveAppStoreNotification(
    backend,
    signer.signPayload({notificationType, signedDate: Date.parse(date), data}),
  );
}

beforeAll(async () => {
  signer = await startAppStoreSigner();
});
afterAll(() => signer.close());
beforeEach(async () => {
  signer.isReachable = true;
  process.env.APP_STORE_APP_ID = '1234567890';
  process.env.APP_STORE_ROOT_CERTIFICATE = signer.rootCertificateBase64;
  buyer = await addBuyer(backend, 'appStore');
});

test('preparePurchase returns a UUID as the account token', () => {
  expect(buyer.accountToken).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

describe('verifyPurchase', () => {
  test.each([
    [['Production'], 'paid until 2028-09-05'],
    [['Sandbox', 'Sandbox'], 'paid until 2027-10-05'],
    [['Production', 'Sandbox'], 'paid until 2028-09-05'],
  ])('after transactions in %j the plan is %s', async (environments, expectedPlan) => {
    for (const environment of environments) {
      expect(await buyer.submitProof(signTransaction({environment}))).toBe('granted');
    }

    expect(await buyer.readPlan()).toBe(expectedPlan);
  });

  test('grants a transaction once, although each signature of it differs', async () => {
    const transactionId = createId();
    await buyer.submitProof(signTransaction({transactionId}));

    expect(await buyer.submitProof(signTransaction({transactionId}))).toBe('granted');
    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test.each([
    [{bundleId: 'com.example.other'}, 'PURCHASE_INVALID'],
    [{productId: 'another_product'}, 'PURCHASE_INVALID'],
    [{environment: 'Xcode'}, 'PURCHASE_INVALID'],
    [{revocationDate: 1_820_000_000_000}, 'PURCHASE_REFUNDED'],
  ])('refuses a transaction with %o as %s', async (fields, expectedReason) => {
    expect(await buyer.submitProof(signTransaction(fields))).toBe(expectedReason);
    expect(await buyer.readPlan()).toBe('free');
  });

  test("refuses another organization's transaction", async () => {
    const otherBuyer = await addBuyer(backend, 'appStore');

    expect(await otherBuyer.submitProof(signTransaction())).toBe('PURCHASE_FOR_OTHER_ORGANIZATION');
  });

  test('refuses a signature that belongs to other content', async () => {
    const [header, payload] = signTransaction().split('.');
    const otherSignature = signTransaction().split('.')[2];

    expect(await buyer.submitProof(`${header}.${payload}.${otherSignature}`)).toBe('PURCHASE_INVALID');
  });

  test('refuses a chain with another root', async () => {
    process.env.APP_STORE_ROOT_CERTIFICATE = new X509Certificate(rootCertificates[0]).raw.toString('base64');

    expect(await buyer.submitProof(signTransaction())).toBe('PURCHASE_INVALID');
  });

  test('refuses an unsigned transaction', async () => {
    expect(await buyer.submitProof(JSON.stringify(buildTransaction()))).toBe('PURCHASE_INVALID');
  });

  test("can be repeated after Apple's revocation server is unreachable", async () => {
    const proof = signTransaction();
    signer.isReachable = false;

    expect(await buyer.submitProof(proof)).toBe('STORE_UNAVAILABLE');
    expect(await buyer.readPlan()).toBe('free');
    signer.isReachable = true;
    expect(await buyer.submitProof(proof)).toBe('granted');
  });
});

describe('receiveAppStoreNotification', () => {
  test('takes a refunded year back', async () => {
    const proof = signTransaction();
    await buyer.submitProof(proof);

    expect(await sendNotification('REFUND', proof)).toBe(200);
    expect(await buyer.readPlan()).toBe('free');
  });

  test('leaves a sandbox purchase at 30 days when another purchase is refunded', async () => {
    const proof = signTransaction();
    await buyer.submitProof(signTransaction({environment: 'Sandbox'}));
    await buyer.submitProof(proof);

    await sendNotification('REFUND', proof);

    expect(await buyer.readPlan()).toBe('paid until 2027-10-05');
  });

  test('blocks a transaction that is refunded before it is submitted', async () => {
    const proof = signTransaction();
    await sendNotification('REFUND', proof);

    expect(await buyer.submitProof(proof)).toBe('PURCHASE_REFUNDED');
  });

  test('restores the year of a reversed refund, also if the refund is delivered again', async () => {
    const proof = signTransaction();
    await buyer.submitProof(proof);
    await sendNotification('REFUND', proof, '2027-09-06');
    await sendNotification('REFUND_REVERSED', proof, '2027-09-08');
    await sendNotification('REFUND', proof, '2027-09-06');

    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test('keeps the plan for a declined refund', async () => {
    const proof = signTransaction();
    await buyer.submitProof(proof);

    expect(await sendNotification('REFUND_DECLINED', proof)).toBe(200);
    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test('refuses an unsigned notification', async () => {
    expect(await receiveAppStoreNotification(backend, '{"notificationType": "REFUND"}')).toBe(400);
  });
});
