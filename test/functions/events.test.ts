import {createBackend} from '../../dev/backend';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {addEvent} from '../../dev/ownerFixtures';
import {readCollection} from '../support/recount';

const backend = createBackend();
let owner;

beforeEach(async () => {
  owner = await addOrganization(backend);
});

async function readOpenEventNames() {
  const events = await readCollection(backend, owner.orgId, 'events');
  return events.filter(({endedAt}) => endedAt === null).map(({name}) => name);
}

test('starting an event ends the current one', async () => {
  await addEvent(backend, owner, {name: 'Navratri'});

  expect(await readOpenEventNames()).toEqual(['Navratri']);
});

test('the next receipt belongs to the new event and continues the numbers', async () => {
  await addReceipt(backend, owner);
  const eventId = await addEvent(backend, owner, {name: 'Navratri'});

  expect(await addReceipt(backend, owner)).toMatchObject({eventId, number: 'NMM-2', snapshot: {eventName: 'Navratri'}});
});

test('a late replay does not reopen its event', async () => {
  const eventId = await addEvent(backend, owner, {name: 'Navratri'});
  await addEvent(backend, owner, {name: 'Diwali'});

  await addEvent(backend, owner, {eventId, name: 'Navratri'});

  expect(await readOpenEventNames()).toEqual(['Diwali']);
});

test.each([{name: ' '}, {targetPaise: 99}, {targetPaise: 100_000_000_001}])(
  'an event with %j is refused',
  async fields => {
    await expect(addEvent(backend, owner, fields)).rejects.toMatchObject({details: {reason: 'INVALID_REQUEST'}});
  },
);
