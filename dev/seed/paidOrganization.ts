import type {EventDetails} from '../../domain/event';
import {getIstDateParts} from '../../domain/istDate';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import type {Backend} from '../backend';
import {activatePlan, type FixtureMember} from '../fixtures';
import {addEvent, addHandover} from '../ownerFixtures';
import {addEmail, inviteMember, joinOrganization, signUpOwner} from './accounts';
import {createReceiptIssuer} from './dailyReceipts';
import {importSampleDonors} from './donors';
import {
  addCancellationExamples,
  addDonorExamples,
  addPendingExamples,
  addVoidedHandover,
  handOverAllCash,
} from './featureExamples';
import {configureReceiptBook} from './receiptBook';
import type {SeedBackend} from './seedBackend';
import type {TestLogins} from './testLogins';

const DONOR_COUNT = 200;

/** An owner's phone writes these fields directly. */
async function updateCurrentEvent({firestore}: Backend, orgId: string, details: EventDetails): Promise<void> {
  const organization = await firestore.doc(getOrganizationPath(orgId)).get();
  await firestore.doc(getDocumentPath(orgId, 'events', organization.get('currentEventId'))).update(details);
}

/** Builds a festival group that uses every feature, with last year's event and 30 days of the current one. */
export async function seedPaidOrganization(
  backend: SeedBackend,
  logins: TestLogins,
): Promise<Record<'owner' | 'collector', FixtureMember>> {
  const {year} = getIstDateParts(Date.now());

  backend.setClock(370);
  const owner = await signUpOwner(backend, logins.owner, {
    name: 'Navjeevan Mitra Mandal',
    type: 'festival',
    addressLines: ['1204 Sadashiv Peth', 'Pune 411030'],
    regNo: 'MH/1234/1987',
  });
  const {orgId} = owner;
  await configureReceiptBook(backend, owner);
  await updateCurrentEvent(backend, orgId, {name: `Ganeshotsav ${year - 1}`, targetPaise: null});
  const collector = await joinOrganization(backend, owner, logins.collector);
  const sharedMember = await joinOrganization(backend, owner, addEmail(logins.sharedMember));
  const settledCollector = await joinOrganization(backend, owner, logins.settledCollector);
  const removedMember = await joinOrganization(backend, owner, logins.removedMember);
  const collectors = [
    collector,
    collector,
    collector,
    sharedMember,
    sharedMember,
    settledCollector,
    settledCollector,
    owner,
    removedMember,
  ];
  const issueDailyReceipts = createReceiptIssuer(backend, {
    collectors,
    donorIds: await importSampleDonors(backend, owner, DONOR_COUNT),
    purposes: ['Vargani', 'Vargani', 'Vargani', 'Vargani', 'Donation', 'Mahaprasad', 'Decoration'],
  });

  // The plan lasts a year from the clock's time.
  backend.setClock(30);
  await activatePlan(backend, orgId);
  await issueDailyReceipts(369, [7, 10, 13]);

  backend.setClock(29);
  await addEvent(backend, owner, {name: `Ganeshotsav ${year}`, targetPaise: 30_000_000});
  await issueDailyReceipts(29, [2, 3, 2, 3, 4, 3, 2, 3, 4, 4, 6, 7, 6, 4, 5, 6, 5, 8, 10, 9]);
  await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise: 1_000_000, note: 'First three weeks'});
  await addHandover(backend, owner, {collectorUid: sharedMember.uid, amountPaise: 800_000});
  await issueDailyReceipts(9, [7, 8, 9, 10, 11, 15, 13, 10, 12]);
  await addVoidedHandover(backend, owner, collector);
  await addDonorExamples(backend, collector);
  await addPendingExamples(backend, collector, sharedMember);
  await issueDailyReceipts(0, [10]);
  await addCancellationExamples(backend, owner, collector);
  await handOverAllCash(backend, owner, settledCollector);

  await backend.callFunction(owner.uid, 'removeMember', {orgId, uid: removedMember.uid});
  await inviteMember(backend, owner, logins.invitedMember);
  return {owner, collector};
}
