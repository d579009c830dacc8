import {createBackend} from '../../dev/backend';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {getDocumentPath} from '../../domain/paths';
import {buildReport} from '../../domain/report';
import {getSummaryId} from '../../domain/summary';
import {cancelReceipt, correctReceipt} from '../support/receiptFixtures';

const backend = createBackend();
let owner;
let firstReceipt;
let summaryReference;

async function readPurposeRows() {
  return buildReport([(await summaryReference.get()).data()]).byPurpose;
}

describe('in an event with 100 purposes', () => {
  beforeEach(async () => {
    owner = await addOrganization(backend);
    firstReceipt = await addReceipt(backend, owner, {purpose: 'Flat 1', amountPaise: 100});
    const summaryId = getSummaryId({period: 'event', periodKey: firstReceipt.eventId, collectorUid: null});
    summaryReference = backend.firestore.doc(getDocumentPath(owner.orgId, 'summaries', summaryId));
    const entries = Array.from({length: 99}, (_, index) => [
      index,
      {name: `Shop ${index}`, totalPaise: 0, receiptCount: 0},
    ]);
    await summaryReference.set({byPurpose: Object.fromEntries(entries)}, {merge: true});
  });

  test('further typed purposes share one subtotal', async () => {
    await addReceipt(backend, owner, {purpose: 'Flat 2', amountPaise: 200});
    await addReceipt(backend, owner, {purpose: 'Flat 3', amountPaise: 300});

    expect(await readPurposeRows()).toMatchObject([{key: 'other', totalPaise: 500}, {name: 'Flat 1'}]);
  });

  test('an earlier typed purpose keeps its subtotal', async () => {
    await addReceipt(backend, owner, {purpose: 'Flat 1', amountPaise: 200});

    expect(await readPurposeRows()).toMatchObject([{name: 'Flat 1', totalPaise: 300}]);
  });

  test("a purpose from the owner's list gets its own subtotal", async () => {
    await addReceipt(backend, owner, {purpose: 'Contribution', amountPaise: 200});

    expect(await readPurposeRows()).toMatchObject([{name: 'Contribution', totalPaise: 200}, {name: 'Flat 1'}]);
  });

  test('cancelling subtracts from the shared subtotal', async () => {
    await cancelReceipt(backend, owner, await addReceipt(backend, owner, {purpose: 'Flat 2'}));

    expect(await readPurposeRows()).toMatchObject([{name: 'Flat 1', totalPaise: 100}]);
  });

  test('correcting to a further purpose adds to the shared subtotal', async () => {
    await correctReceipt(backend, owner, firstReceipt, {purpose: 'Flat 2'});

    expect(await readPurposeRows()).toMatchObject([{key: 'other', totalPaise: 100}]);
  });
});
