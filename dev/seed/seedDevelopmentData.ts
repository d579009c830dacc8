import type {Firestore} from 'firebase-admin/firestore';
import {convertToE164} from '../../domain/mobileNumber';
import {seedFreeOrganization} from './freeOrganization';
import {seedPaidOrganization} from './paidOrganization';
import {createSeedBackend} from './seedBackend';
import {TEST_LOGINS, type TestLogins} from './testLogins';

/** Deletes the accounts of `logins` and the organizations that they own, which an interrupted run leaves. */
async function deletePartialSeed(firestore: Firestore, logins: TestLogins): Promise<void> {
  const phones = Object.values(logins).map(({mobile}) => convertToE164(mobile));
  const accounts = await firestore.collection('accounts').where('phone', 'in', phones).get();
  for (const account of accounts.docs) {
    const organizations = await firestore.collection('organizations').where('ownerUid', '==', account.id).get();
    for (const document of [...organizations.docs, account]) {
      await firestore.recursiveDelete(document.ref);
    }
  }
}

/** Does nothing if an earlier run completed. */
export async function seedDevelopmentData(logins = TEST_LOGINS): Promise<void> {
  const backend = createSeedBackend();
  const completionMarker = backend.firestore.collection('completedSeeds').doc(logins.owner.mobile);
  if ((await completionMarker.get()).exists) {
    return;
  }
  await deletePartialSeed(backend.firestore, logins);
  await seedPaidOrganization(backend, logins);
  await seedFreeOrganization(backend, logins);
  await completionMarker.create({completedAt: new Date()});
}
