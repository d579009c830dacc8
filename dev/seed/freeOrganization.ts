import {addEmail, joinOrganization, signUpOwner} from './accounts';
import {createReceiptIssuer} from './dailyReceipts';
import {importSampleDonors} from './donors';
import type {SeedBackend} from './seedBackend';
import type {TestLogins} from './testLogins';

const DONOR_COUNT = 20;

/** Builds a housing society with 24 receipts, so that its next receipt is the last free one. */
export async function seedFreeOrganization(backend: SeedBackend, logins: TestLogins): Promise<void> {
  backend.setClock(6);
  const owner = await signUpOwner(backend, logins.freeOwner, {
    name: 'Shanti Kunj Housing Society',
    type: 'housingSociety',
    addressLines: ['Kothrud', 'Pune 411038'],
  });
  const collectors = [owner, await joinOrganization(backend, owner, addEmail(logins.sharedMember))];
  const issueDailyReceipts = createReceiptIssuer(backend, {
    collectors,
    donorIds: await importSampleDonors(backend, owner, DONOR_COUNT),
    purposes: ['Maintenance', 'Repair fund', 'Festival fund'],
  });
  await issueDailyReceipts(5, [3, 6, 4, 5, 4, 2]);
}
