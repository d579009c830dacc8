import fc from 'fast-check';
import {createBackend} from '../../dev/backend';
import {addMember, addOrganization} from '../../dev/fixtures';
import {createId} from '../../src/services/createId';
import {createSyncPhone, disconnectSyncPhones} from './syncPhone';

const backend = createBackend();
const INJECTED_FAULT_PATTERN = /^The (storage is full|request was dropped|response was dropped)$/;

function selectElement(elements, selector) {
  return elements[selector % elements.length];
}

function selectOwnItem({uid, getState}, selector) {
  const ownItems = getState().pendingItems.filter(({collectorUid}) => collectorUid === uid);
  return selectElement(ownItems, selector);
}

async function addItem(sync, donor, expected) {
  const pendingItemId = createId();
  await sync.savePendingItem({pendingItemId, donorId: donor.id, amountPaise: 100, purpose: 'Vargani'});
  expected.items[pendingItemId] = {donorKey: getDonorKey(donor), amountPaise: 100};
}

// Each action updates `expected` only after the phone has reported the edit as saved.
const ACTIONS = {
  async addDonorWithItem({sync}, {hasMobile, stepIndex}, expected) {
    // Nearby steps share a number, so the two phones often add the same donor before either has pulled.
    const mobile = hasMobile ? String(9_000_000_000 + Math.floor(stepIndex / 10)) : null;
    const details = {name: `Donor ${stepIndex}`, mobile};
    const id = await sync.saveDonor(details);
    expected.donorKeys.add(getDonorKey(details));
    await addItem(sync, {...details, id}, expected);
  },
  async editDonor({sync, getState, uid, isOwner}, {selector, stepIndex}, expected) {
    // A donor with a mobile can be merged into another member's, which ends the right to edit it.
    const donors = getState().donors.filter(({mobile, createdBy}) => !mobile && (isOwner || createdBy === uid));
    const donor = selectElement(donors, selector);
    if (donor) {
      const notes = `Note ${stepIndex}`;
      await sync.saveDonor({...donor, donorId: donor.id, notes});
      expected.lastNotesByUid[donor.id] = {...expected.lastNotesByUid[donor.id], [uid]: notes};
    }
  },
  async editItem(phone, {selector, stepIndex}, expected) {
    const item = selectOwnItem(phone, selector);
    if (item) {
      const amountPaise = 1000 + stepIndex;
      await phone.sync.savePendingItem({...item, pendingItemId: item.id, amountPaise});
      expected.items[item.id].amountPaise = amountPaise;
    }
  },
  async dropItem(phone, {selector}, expected) {
    const item = selectOwnItem(phone, selector);
    if (item) {
      await phone.sync.dropPendingItem(item);
      delete expected.items[item.id];
    }
  },
  push: ({sync}) => sync.pushChanges(),
  pull: ({sync}) => sync.pullChanges(),
};

const ACTION_WEIGHTS = {addDonorWithItem: 5, editDonor: 2, editItem: 2, dropItem: 1, push: 6, pull: 1};

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.oneof(...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({arbitrary: fc.constant(name), weight}))),
  hasMobile: fc.constantFrom(true, true, false),
  shouldRestart: fc.boolean(),
  selector: fc.nat(100),
  writeFaults: fc.array(fc.constantFrom(false, false, false, false, true), {maxLength: 10}),
  callFaults: fc.array(fc.constantFrom(null, null, 'dropRequest', 'dropResponse', 'dropResponse'), {maxLength: 3}),
});

function getDonorKey({mobile, name}) {
  return mobile ?? name;
}

async function runStep(phone, step, expected) {
  Object.assign(phone.faults, {writes: [...step.writeFaults], calls: [...step.callFaults]});
  try {
    await ACTIONS[step.action](phone, step, expected);
  } catch (error) {
    expect(error.message).toMatch(INJECTED_FAULT_PATTERN);
  }
  Object.assign(phone.faults, {writes: [], calls: []});
  if (step.shouldRestart) {
    await phone.restartApp();
  }
}

async function checkSteps(steps) {
  const owner = await addOrganization(backend);
  const ownerPhone = Object.assign(await createSyncPhone(backend, owner), {isOwner: true});
  const memberPhone = await createSyncPhone(backend, await addMember(backend, owner.orgId));
  const phones = [ownerPhone, memberPhone];
  const expected = {donorKeys: new Set(), lastNotesByUid: {}, items: {}};

  for (const [stepIndex, step] of steps.entries()) {
    await runStep(phones[step.phoneIndex], {...step, stepIndex}, expected);
  }
  await ownerPhone.sync.pushChanges();
  await memberPhone.pushAndPull();
  await ownerPhone.sync.pullChanges();

  const newPhone = await createSyncPhone(backend, owner);
  await newPhone.sync.pullChanges();
  const {donors, pendingItems} = newPhone.getState();
  const storedItems = pendingItems.map(({id, donorId, amountPaise}) => [
    id,
    {donorKey: getDonorKey(newPhone.sync.findDonor(donorId)), amountPaise},
  ]);
  expect(donors.map(getDonorKey).sort()).toEqual([...expected.donorKeys].sort());
  expect(Object.fromEntries(storedItems)).toEqual(expected.items);
  for (const [donorId, notesByUid] of Object.entries(expected.lastNotesByUid)) {
    expect(Object.values(notesByUid)).toContain(newPhone.sync.findDonor(donorId).notes);
  }
  for (const phone of phones) {
    await phone.restartApp();
    expect(phone.getState()).toMatchObject({donors, pendingItems, unsentChanges: []});
  }
}

test('under restarts, dropped messages and failed writes, no saved edit is lost or doubled and both phones converge', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, {minLength: 50, maxLength: 70}), checkSteps);

  await fc.assert(property.afterEach(disconnectSyncPhones), {seed: 20_270_901, numRuns: 5, endOnFailure: true});
});
