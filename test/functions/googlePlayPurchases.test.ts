import {createBackend} from '../../dev/backend';
import {createGooglePlayVerifier} from '../../functions/src/purchases/googlePlayVerifier';
import {syncGooglePlayRefunds} from '../../functions/src/purchases/refunds';
import {startGooglePlayApi} from '../fakes/googlePlayApi';
import {addBuyer} from '../support/purchases';

jest.mock('firebase-functions/logger');

let api;
let now;
let buyer;
const backend = createBackend({
  clock: {now: () => now},
  verifierFactories: {googlePlay: () => createGooglePlayVerifier('com.saabhar.app', {rootUrl: api.url})},
});

function addPurchase(fields = {}) {
  return api.addPurchase({accountToken: buyer.accountToken, ...fields});
}

async function buyYear(date) {
  now = new Date(date);
  const token = addPurchase();
  await buyer.submitProof(token);
  return token;
}

beforeAll(async () => {
  api = await startGooglePlayApi();
});
afterAll(() => api.close());
beforeEach(async () => {
  now = new Date('2027-09-05');
  buyer = await addBuyer(backend, 'googlePlay');
});

describe('verifyPurchase', () => {
  test('grants a year and consumes the purchase', async () => {
    const token = addPurchase();

    expect(await buyer.submitProof(token)).toBe('granted');
    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
    expect(api.getConsumptionState(token)).toBe('CONSUMPTION_STATE_CONSUMED');
  });

  test("grants 30 days for a licence tester's purchase", async () => {
    await buyer.submitProof(addPurchase({testPurchaseContext: {fopType: 'TEST'}}));

    expect(await buyer.readPlan()).toBe('paid until 2027-10-05');
  });

  test('grants a replayed purchase once, also for simultaneous requests', async () => {
    const token = addPurchase();

    expect(await Promise.all([buyer.submitProof(token), buyer.submitProof(token)])).toEqual(['granted', 'granted']);
    expect(await buyer.submitProof(token)).toBe('granted');
    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test.each([
    ['an active plan from its expiry', '2028-08-25', 'paid until 2029-09-05'],
    ['an expired plan from now', '2028-12-01', 'paid until 2029-12-01'],
  ])('extends %s', async (_description, renewalDate, expectedPlan) => {
    await buyYear('2027-09-05');
    await buyYear(renewalDate);

    expect(await buyer.readPlan()).toBe(expectedPlan);
  });

  test.each([
    [{productId: 'another_product'}, 'PURCHASE_INVALID'],
    [{accountToken: undefined}, 'PURCHASE_FOR_OTHER_ORGANIZATION'],
    [{purchaseState: 'PENDING'}, 'PURCHASE_PENDING'],
    [{purchaseState: 'CANCELLED'}, 'PURCHASE_REFUNDED'],
    [{refundableQuantity: 0}, 'PURCHASE_REFUNDED'],
    [{purchaseState: 'PURCHASE_STATE_UNSPECIFIED'}, 'STORE_UNAVAILABLE'],
  ])('refuses a purchase with %o as %s and does not consume it', async (fields, expectedReason) => {
    const token = addPurchase(fields);

    expect(await buyer.submitProof(token)).toBe(expectedReason);
    expect(await buyer.readPlan()).toBe('free');
    expect(api.getConsumptionState(token)).toBe('CONSUMPTION_STATE_YET_TO_BE_CONSUMED');
  });

  test('refuses a token that Google Play did not issue for this application', async () => {
    expect(await buyer.submitProof('unknown-token')).toBe('PURCHASE_INVALID');
  });

  test("refuses another organization's purchase and leaves it to that organization", async () => {
    const token = addPurchase();
    const otherBuyer = await addBuyer(backend, 'googlePlay');

    expect(await otherBuyer.submitProof(token)).toBe('PURCHASE_FOR_OTHER_ORGANIZATION');
    expect(await otherBuyer.readPlan()).toBe('free');
    expect(await buyer.submitProof(token)).toBe('granted');
  });

  test('grants a pending purchase once it is paid', async () => {
    const token = addPurchase({purchaseState: 'PENDING'});
    await buyer.submitProof(token);
    api.completePayment(token);
    await buyer.submitProof(token);

    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test.each([
    ['is unreachable', null],
    ['is overloaded', 503],
    ['refuses the credentials', 401],
  ])('can be repeated after Google Play %s', async (_description, status) => {
    const token = addPurchase();
    api.failNextRequest('productsv2', status);

    expect(await buyer.submitProof(token)).toBe('STORE_UNAVAILABLE');
    expect(await buyer.readPlan()).toBe('free');
    expect(await buyer.submitProof(token)).toBe('granted');
  });

  test('keeps the plan when consuming fails, and consumes on the replay', async () => {
    const token = addPurchase();
    api.failNextRequest('products', 503);

    expect(await buyer.submitProof(token)).toBe('granted');
    expect(api.getConsumptionState(token)).toBe('CONSUMPTION_STATE_YET_TO_BE_CONSUMED');
    await buyer.submitProof(token);
    expect(api.getConsumptionState(token)).toBe('CONSUMPTION_STATE_CONSUMED');
    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });
});

describe('syncGooglePlayRefunds', () => {
  test('returns to the free plan when every purchase, across pages, is refunded', async () => {
    api.refundPurchase(await buyYear('2027-09-05'));
    api.refundPurchase(await buyYear('2027-09-06'));
    await syncGooglePlayRefunds(backend);

    expect(await buyer.readPlan()).toBe('free');
  });

  test('takes a refunded year back once, however often it runs', async () => {
    await buyYear('2027-09-05');
    api.refundPurchase(await buyYear('2028-08-25'));
    await syncGooglePlayRefunds(backend);
    await syncGooglePlayRefunds(backend);

    expect(await buyer.readPlan()).toBe('paid until 2028-09-05');
  });

  test('does not shorten a year that was bought after the refunded one ended', async () => {
    const firstToken = await buyYear('2027-09-05');
    await buyYear('2028-12-01');
    api.refundPurchase(firstToken);
    await syncGooglePlayRefunds(backend);

    expect(await buyer.readPlan()).toBe('paid until 2029-12-01');
  });

  test('records the refund of an erased organization', async () => {
    api.refundPurchase(await buyYear('2027-09-05'));
    const [{ref}] = (await backend.firestore.collection('purchases').where('orgId', '==', buyer.orgId).get()).docs;
    await ref.update({orgId: null});
    await backend.firestore.doc(`organizations/${buyer.orgId}`).delete();
    await syncGooglePlayRefunds(backend);

    expect((await ref.get()).get('isRefunded')).toBe(true);
  });
});
