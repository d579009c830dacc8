import fc from 'fast-check';
import {createBackend} from '../../dev/backend';
import {activatePlan, addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {createId} from '../../src/services/createId';
import {cancelReceipt, correctReceipt, listSequence} from '../support/receiptFixtures';
import {readReceipts, readStoredTotals, recountTotals} from '../support/recount';

const HOUR_MS = 3_600_000;
const EXPECTED_REASONS = [
  'PAYMENT_NOT_VERIFIED',
  'DUPLICATE_UTR',
  'RECEIPT_ALREADY_CANCELLED',
  'HANDOVER_EXCEEDS_BALANCE',
];

let nowMs = Date.parse('2027-03-30T12:00:00Z');
const backend = createBackend({clock: {now: () => new Date(nowMs)}});

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'issue',
    'issue',
    'issue',
    'retry',
    'cancel',
    'correct',
    'handOver',
    'voidHandover',
    'startEvent',
  ),
  elapsedHours: fc.nat(9),
  collectorIndex: fc.nat(2),
  donorIndex: fc.nat(2),
  targetIndex: fc.nat(99),
  amountPaise: fc.integer({min: 100, max: 100_000_000}),
  purpose: fc.constantFrom('Donation', 'वर्गणी', 'a.b/c'),
  payment: fc.constantFrom(
    {mode: 'cash'},
    {mode: 'cash'},
    {mode: 'cheque', reference: '000123'},
    {mode: 'upi', reference: '612345678901', isPaymentVerified: true},
    {mode: 'upi', reference: null, isPaymentVerified: false},
  ),
});

async function createState() {
  const owner = await addOrganization(backend);
  await activatePlan(backend, owner.orgId);
  const members = await Promise.all([addMember(backend, owner.orgId), addMember(backend, owner.orgId)]);
  const donorIds = await Promise.all(listSequence(3).map(() => addDonor(backend, owner)));
  return {owner, collectors: [owner, ...members], donorIds, receiptsById: new Map(), handoverIds: [], requests: []};
}

/** Returns a function that sends the same request on every call, or undefined if the step has no target yet. */
function createRequest({owner, collectors, donorIds, receiptsById, handoverIds, requests}, step) {
  const {orgId, uid} = owner;
  const id = createId();
  const selectTarget = items => items[step.targetIndex % items.length];
  const recordReceipt = receipt => receiptsById.set(receipt.id, receipt);
  const receipt = selectTarget([...receiptsById.values()]);
  const handoverId = selectTarget(handoverIds);
  const {amountPaise, purpose} = step;
  const fields = {receiptId: id, donorId: donorIds[step.donorIndex], amountPaise, purpose, ...step.payment};

  async function recordHandover() {
    const {collectorUid} = receipt;
    await backend.callFunction(uid, 'recordHandover', {
      orgId,
      handoverId: id,
      collectorUid,
      amountPaise: receipt.amountPaise,
    });
    handoverIds.push(id);
  }

  return {
    issue: () => addReceipt(backend, collectors[step.collectorIndex], fields).then(recordReceipt),
    retry: selectTarget(requests),
    cancel: receipt && (() => cancelReceipt(backend, owner, receipt)),
    correct: receipt && (() => correctReceipt(backend, owner, receipt, fields).then(recordReceipt)),
    handOver: receipt && recordHandover,
    voidHandover: handoverId && (() => backend.callFunction(uid, 'voidHandover', {orgId, handoverId})),
    startEvent: () => backend.callFunction(uid, 'startEvent', {orgId, eventId: id, name: 'Festival'}),
  }[step.type];
}

async function runStep(state, step) {
  nowMs += step.elapsedHours * HOUR_MS;
  const sendRequest = createRequest(state, step);
  if (sendRequest) {
    state.requests.push(sendRequest);
    await sendRequest().catch(error => expect(EXPECTED_REASONS).toContain(error.details?.reason));
  }
}

test('any sequence of issues, retries, cancellations, corrections and handovers keeps numbers and totals exact', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 30, maxLength: 40}), async steps => {
      const state = await createState();
      const {orgId} = state.owner;
      for (const step of steps) {
        await runStep(state, step);
      }

      expect((await readReceipts(backend, orgId)).map(({seq}) => seq)).toEqual(listSequence(state.receiptsById.size));
      expect(await readStoredTotals(backend, orgId)).toEqual(await recountTotals(backend, orgId));
    }),
    {seed: 20_270_401, numRuns: 6, endOnFailure: true},
  );
}, 180_000);
