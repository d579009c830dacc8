import {createBackend} from '../../dev/backend';
import {activatePlan, addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getOrganizationPath} from '../../domain/paths';
import {cancelReceipt, correctReceipt, setIssuedCount} from '../support/receiptFixtures';
import {readCollection, readReceipts} from '../support/recount';

const UPI_PAYMENT = {mode: 'upi', reference: '612345678901', isPaymentVerified: true};

const backend = createBackend();
let owner;

beforeEach(async () => {
  owner = await addOrganization(backend);
});

test('the first receipt is numbered prefix-1 and names its donor and collector', async () => {
  const member = await addMember(backend, owner.orgId);
  const donorId = await addDonor(backend, owner, {mobile: '9876543210'});

  expect(await addReceipt(backend, member, {donorId})).toMatchObject({
    number: 'NMM-1',
    donorName: 'Anjali Deshpande',
    donorMobile: '9876543210',
    collectorName: 'Rohan Jadhav',
    verifiedBy: null,
    status: 'issued',
    verificationToken: expect.stringMatching(/^[0-9a-f]{32}$/),
  });
});

test('a new prefix continues the sequence', async () => {
  await addReceipt(backend, owner);
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({receiptPrefix: 'GU27'});

  expect((await addReceipt(backend, owner)).number).toBe('GU27-2');
});

test('later edits of the donor and the organization leave a receipt unchanged', async () => {
  const receipt = await addReceipt(backend, owner);
  await addDonor(backend, owner, {donorId: receipt.donorId, name: 'Anjali Joshi'});
  await backend.firestore
    .doc(getOrganizationPath(owner.orgId))
    .update({name: 'Renamed Trust', receiptPrefix: 'RT', logoPath: `organizations/${owner.orgId}/media/logo-2`});

  expect(await readReceipts(backend, owner.orgId)).toMatchObject([
    {number: 'NMM-1', donorName: 'Anjali Deshpande', snapshot: {orgName: 'Navjeevan Mitra Mandal', logoPath: null}},
  ]);
});

test.each([100, 100_000_000])('a cash receipt of %d paise is accepted', async amountPaise => {
  expect((await addReceipt(backend, owner, {amountPaise})).amountPaise).toBe(amountPaise);
});

test.each([
  {amountPaise: 99},
  {amountPaise: 100_000_001},
  {amountPaise: 100.5},
  {purpose: ' '},
  {receiptId: 'a/b'},
  {mode: 'cheque'},
  {mode: 'cheque', reference: '12345'},
  {...UPI_PAYMENT, reference: '61234567890'},
])('%j is refused as invalid', async fields => {
  await expect(addReceipt(backend, owner, {donorId: 'donor', ...fields})).rejects.toMatchObject({
    details: {reason: 'INVALID_REQUEST'},
  });
});

test('a purpose that looks like a field path stays text in the summaries', async () => {
  await addReceipt(backend, owner, {purpose: '__name__.a/b`c'});

  const [summary] = await readCollection(backend, owner.orgId, 'summaries');
  expect(Object.values(summary.byPurpose)).toEqual([{name: '__name__.a/b`c', totalPaise: 50_100, receiptCount: 1}]);
});

test('a deleted donor gets no receipt', async () => {
  const donorId = await addDonor(backend, owner);
  await backend.callFunction(owner.uid, 'deleteDonor', {orgId: owner.orgId, donorId});

  await expect(addReceipt(backend, owner, {donorId})).rejects.toMatchObject({details: {reason: 'DONOR_UNAVAILABLE'}});
});

describe('UPI', () => {
  test('an unverified payment is refused', async () => {
    await expect(addReceipt(backend, owner, {mode: 'upi'})).rejects.toMatchObject({
      details: {reason: 'PAYMENT_NOT_VERIFIED'},
    });
  });

  test('a UTR that is on an issued receipt is refused with that number', async () => {
    await addReceipt(backend, owner, UPI_PAYMENT);

    await expect(addReceipt(backend, owner, UPI_PAYMENT)).rejects.toMatchObject({
      details: {reason: 'DUPLICATE_UTR', number: 'NMM-1'},
    });
  });

  test('the UTR of a cancelled receipt can be used again', async () => {
    await cancelReceipt(backend, owner, await addReceipt(backend, owner, UPI_PAYMENT));

    expect((await addReceipt(backend, owner, UPI_PAYMENT)).number).toBe('NMM-2');
  });

  test('a UTR stays a duplicate while any of its receipts is issued', async () => {
    const firstReceipt = await addReceipt(backend, owner, UPI_PAYMENT);
    await addReceipt(backend, owner, {...UPI_PAYMENT, isDuplicateUtrConfirmed: true});
    await cancelReceipt(backend, owner, firstReceipt);

    await expect(addReceipt(backend, owner, UPI_PAYMENT)).rejects.toMatchObject({details: {number: 'NMM-2'}});
  });
});

describe('free limit', () => {
  const LIMIT_ERROR = {code: 'resource-exhausted', details: {reason: 'FREE_LIMIT_REACHED'}};

  test('the 26th receipt is refused, also after a cancellation', async () => {
    await setIssuedCount(backend, owner.orgId, 24);
    await cancelReceipt(backend, owner, await addReceipt(backend, owner));

    await expect(addReceipt(backend, owner)).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('an active plan issues the 26th receipt', async () => {
    await setIssuedCount(backend, owner.orgId, 25);
    await activatePlan(backend, owner.orgId);

    expect((await addReceipt(backend, owner)).number).toBe('NMM-26');
  });

  test('an expired plan has the free limit', async () => {
    await setIssuedCount(backend, owner.orgId, 25);
    await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({plan: 'paid', planExpiresAt: new Date(1)});

    await expect(addReceipt(backend, owner)).rejects.toMatchObject(LIMIT_ERROR);
  });
});

describe('replay', () => {
  let fields;
  let receipt;

  beforeEach(async () => {
    await setIssuedCount(backend, owner.orgId, 24);
    fields = {receiptId: 'receipt', donorId: await addDonor(backend, owner), ...UPI_PAYMENT};
    receipt = await addReceipt(backend, owner, fields);
  });

  test('a retry of the last free receipt returns it and writes nothing', async () => {
    expect(await addReceipt(backend, owner, fields)).toEqual(receipt);
    expect(await readReceipts(backend, owner.orgId)).toMatchObject([{number: 'NMM-25'}]);
  });

  test('a retry after cancellation returns the cancelled receipt', async () => {
    await cancelReceipt(backend, owner, receipt);

    expect(await addReceipt(backend, owner, fields)).toMatchObject({number: 'NMM-25', status: 'cancelled'});
  });

  test('a retry with another amount is a conflict', async () => {
    await expect(addReceipt(backend, owner, {...fields, amountPaise: 60_000})).rejects.toMatchObject({
      details: {reason: 'RECEIPT_CONFLICT'},
    });
  });

  test('the same payload from another member is a conflict that reveals no value', async () => {
    const member = await addMember(backend, owner.orgId);

    const {message, details} = await addReceipt(backend, member, fields).catch(error => error);
    expect({message, details}).toEqual({
      message: 'receiptId receipt was already used by a different request',
      details: {reason: 'RECEIPT_CONFLICT'},
    });
  });
});

describe('abortReceiptAttempts', () => {
  const receiptId = 'draft';

  function abortAttempts(attemptNumber, {orgId, uid} = owner) {
    return backend.callFunction(uid, 'abortReceiptAttempts', {orgId, receiptId, attemptNumber});
  }

  test('refuses a delayed attempt and accepts the next one', async () => {
    expect(await abortAttempts(1)).toEqual({receipt: null});

    await expect(addReceipt(backend, owner, {receiptId, attemptNumber: 1})).rejects.toMatchObject({code: 'aborted'});
    expect((await addReceipt(backend, owner, {receiptId, attemptNumber: 2})).number).toBe('NMM-1');
  });

  test('refuses a delayed correction', async () => {
    const original = await addReceipt(backend, owner);
    await abortAttempts(2);

    await expect(correctReceipt(backend, owner, original, {receiptId, attemptNumber: 1})).rejects.toMatchObject({
      code: 'aborted',
    });
  });

  test('is not undone by a delayed abort of an earlier attempt', async () => {
    await abortAttempts(2);
    await abortAttempts(1);

    await expect(addReceipt(backend, owner, {receiptId, attemptNumber: 2})).rejects.toMatchObject({code: 'aborted'});
  });

  test('returns a committed receipt to its collector and to no other member', async () => {
    const [collector, otherMember] = [await addMember(backend, owner.orgId), await addMember(backend, owner.orgId)];
    await addReceipt(backend, collector, {receiptId, attemptNumber: 1});

    expect(await abortAttempts(1, collector)).toMatchObject({receipt: {number: 'NMM-1'}});
    await expect(abortAttempts(1, otherMember)).rejects.toMatchObject({details: {reason: 'PERMISSION_DENIED'}});
  });
});
