import {getDocumentPath, type OrganizationCollection} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addDonor, addOrganization} from '../../fixtures';
import {delayRequests} from '../delayRequests';
import type {Driver} from '../driver';

/** Captures the error, offline and loading states of the open list, whose `collection` holds an invalid document. */
async function captureList(
  {t, page, pressControl, captureScreen, waitForText, setOnline}: Driver,
  collection: OrganizationCollection,
): Promise<void> {
  await waitForText(t('common.errorTitle'));
  await captureScreen(`${collection}-error`);
  // Settings also listens to the members, so their retry is answered at once.
  if (collection !== 'members') {
    const resumeRequests = await delayRequests(page, collection);
    await pressControl(t('common.retry'));
    await captureScreen(`${collection}-loading`);
    resumeRequests();
  }
  await setOnline(false);
  await captureScreen(`${collection}-offline`);
  await setOnline(true);
  await pressControl(t('common.back'));
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, signIn, pressControl, captureScreen, waitForText} = driver;
  const {orgId, uid} = await addOrganization(backend);
  const donorId = await addDonor(backend, {orgId, uid});
  const lists = [
    ['members', t('settings.members')],
    ['events', t('events.title')],
    ['cashBalances', t('cash.title')],
  ] as const;
  for (const [collection] of lists) {
    await backend.firestore.doc(getDocumentPath(orgId, collection, 'invalid')).set({addedAt: '', startedAt: ''});
  }
  await driver.ignoreCrashReports();
  await signIn(uid);

  await pressControl(t('common.tabs.Donors'));
  await pressControl(/^Anjali Deshpande/);
  await backend.callFunction(uid, 'deleteDonor', {orgId, donorId});
  await waitForText(t('reasons.DONOR_DELETED'));
  await captureScreen('donor-deleted');
  await pressControl(t('common.back'));

  await pressControl(t('common.tabs.Home'));
  await pressControl(t('home.settings'));
  for (const [collection, label] of lists) {
    await pressControl(label);
    await captureList(driver, collection);
  }
}
