import {MAX_ITEMIZED_PURPOSE_COUNT} from '../../../domain/summary';
import type {Backend} from '../../backend';
import {activatePlan, addDonor, addOrganization, addReceipt, type FixtureMember} from '../../fixtures';
import {startFunctions} from '../../startFunctions';
import {delayRequests} from '../delayRequests';
import type {Driver} from '../driver';

/** The last purpose is past MAX_ITEMIZED_PURPOSE_COUNT, and has the largest amount so that Reports lists it first. */
async function addTypedPurposes(backend: Backend, owner: FixtureMember): Promise<void> {
  const donorId = await addDonor(backend, owner);
  for (let stallNumber = 1; stallNumber <= MAX_ITEMIZED_PURPOSE_COUNT + 1; stallNumber += 1) {
    await addReceipt(backend, owner, {donorId, purpose: `Stall ${stallNumber}`, amountPaise: stallNumber * 10_000});
  }
}

async function captureMembers(
  {t, page, signIn, pressControl, captureScreen, waitForText}: Driver,
  ownerUid: string,
): Promise<void> {
  // Sign-in's query for the account's memberships also has `allDescendants`, so it does not match.
  const resumeRequests = await delayRequests(page, encodeURIComponent('{"collectionId":"members"}'));
  await signIn(ownerUid);
  await pressControl(t('home.settings'));
  await pressControl(t('settings.members'));
  await captureScreen('members-loading');
  resumeRequests();
  await waitForText(t('members.emptyTitle'));
  await pressControl(t('common.back'));
}

async function captureOtherPurposes({t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('reports.title'));
  await pressControl(t('reports.groupings.purpose'));
  await waitForText(t('reports.otherPurposes'));
  await captureScreen('reports-other-purposes');
  await pressControl(t('common.back'));
}

async function captureEditEvent({t, page, pressControl, enterText, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('events.title'));
  await pressControl(t('events.edit'));
  await enterText(t('events.name'), 'Ganeshotsav');
  const resumeRequests = await delayRequests(page, 'Ganeshotsav');
  await pressControl(t('common.save'));
  await captureScreen('events-edit-saving');
  resumeRequests();
  await waitForText(t('common.saved'));
  await captureScreen('events-edit-saved');
}

async function captureStartEvent({
  t,
  page,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  abortNextRequest,
}: Driver): Promise<void> {
  await pressControl(t('events.startNext'));
  await enterText(t('events.name'), 'Navratri');
  await pressControl(t('common.continue'));
  await abortNextRequest('startEvent');
  await pressControl(t('events.start'));
  await waitForText(t('common.connectionError'));
  await captureScreen('events-start-failed');
  const resumeRequests = await delayRequests(page, 'Navratri');
  await pressControl(t('events.start'));
  await captureScreen('events-start-saving');
  resumeRequests();
  await waitForText(t('events.started', {name: 'Navratri'}));
  await captureScreen('events-started');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const owner = await addOrganization(backend);
  await activatePlan(backend, owner.orgId);
  await addTypedPurposes(backend, owner);
  await startFunctions(['startEvent']);
  await captureMembers(driver, owner.uid);
  await captureOtherPurposes(driver);
  await captureEditEvent(driver);
  await captureStartEvent(driver);
}
