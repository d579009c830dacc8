import type {DocumentReference} from 'firebase-admin/firestore';
import {getIstDateKey} from '../../../domain/istDate';
import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt, type FixtureMember} from '../../fixtures';
import {addHandover} from '../../ownerFixtures';
import {startFunctions} from '../../startFunctions';
import {delayRequests} from '../delayRequests';
import type {Driver} from '../driver';

const HANDOVER_COUNT = 31;

/** One collector holds cash. The other has more than a page of handovers and a negative balance. */
async function addCashBalances(backend: Backend, owner: FixtureMember): Promise<void> {
  await addReceipt(backend, await addMember(backend, owner.orgId), {amountPaise: 12_500_050});
  const collector = await addMember(backend, owner.orgId, {name: 'Imran Shaikh'});
  const {id: receiptId} = await addReceipt(backend, collector, {amountPaise: HANDOVER_COUNT * 10_000});
  for (let index = 0; index < HANDOVER_COUNT; index += 1) {
    await addHandover(backend, owner, {collectorUid: collector.uid, amountPaise: 10_000});
  }
  await backend.callFunction(owner.uid, 'cancelReceipt', {orgId: owner.orgId, receiptId, reason: 'Entered twice'});
}

/** Makes today's figures fail to load until the returned document is deleted. */
async function addInvalidSummary({firestore}: Backend, orgId: string): Promise<DocumentReference> {
  const reference = firestore.doc(getDocumentPath(orgId, 'summaries', 'invalid'));
  await reference.set({period: 'day', periodKey: getIstDateKey(Date.now()), collectorUid: null, totalPaise: ''});
  return reference;
}

async function captureHome(
  {t, page, signIn, captureScreen, waitForText}: Driver,
  backend: Backend,
  owner: FixtureMember,
): Promise<void> {
  const invalidSummary = await addInvalidSummary(backend, owner.orgId);
  const resumeRequests = await delayRequests(page, 'summaries');
  await signIn(owner.uid);
  await waitForText(t('common.tabs.History'));
  await captureScreen('home-loading');
  resumeRequests();
  await waitForText(t('common.errorTitle'));
  await captureScreen('home-error');
  await invalidSummary.delete();
}

async function captureReports(
  {t, page, pressControl, captureScreen, waitForText, abortNextRequest}: Driver,
  backend: Backend,
  owner: FixtureMember,
): Promise<void> {
  await pressControl(t('reports.title'));
  await abortNextRequest('print-pdf');
  await pressControl(t('reports.summary.open'));
  await waitForText(t('common.unexpectedError'));
  await captureScreen('reports-pdf-failed');
  const invalidSummary = await addInvalidSummary(backend, owner.orgId);
  const resumeRequests = await delayRequests(page, 'summaries');
  await pressControl(t('history.periods.thisEvent'));
  await pressControl(t('history.periods.today'));
  await captureScreen('reports-loading');
  resumeRequests();
  await waitForText(t('common.errorTitle'));
  await captureScreen('reports-error');
  await invalidSummary.delete();
  await pressControl(t('common.back'));
}

async function captureNegativeBalance({
  t,
  page,
  pressControl,
  captureScreen,
  waitForText,
  setOnline,
}: Driver): Promise<void> {
  await waitForText('Imran Shaikh');
  await captureScreen('cash-negative');
  await pressControl(/^Imran Shaikh,/);
  await waitForText(t('cash.showOlder'));
  await captureScreen('cash-collector-negative');
  await page.getByLabel(t('cash.showOlder')).scrollIntoViewIfNeeded();
  await captureScreen('cash-older');
  await setOnline(false);
  await pressControl(t('cash.showOlder'));
  await page.getByText(t('common.offlineMessage')).scrollIntoViewIfNeeded();
  await captureScreen('cash-older-offline');
}

async function captureHandover({
  t,
  page,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  abortNextRequest,
}: Driver): Promise<void> {
  await pressControl(t('cash.title'));
  await pressControl(/^Rohan Jadhav,/);
  await pressControl(t('cash.record'));
  await enterText(t('cash.amount'), '5000');
  await abortNextRequest('recordHandover');
  await pressControl(t('common.save'));
  await waitForText(t('common.connectionError'));
  await captureScreen('cash-record-failed');
  const resumeRequests = await delayRequests(page, 'handoverId');
  await pressControl(t('common.save'));
  await captureScreen('cash-record-saving');
  resumeRequests();
  await waitForText(t('cash.recorded', {amount: '₹5,000'}));
  await captureScreen('cash-recorded');
  await pressControl(t('common.back'));
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const owner = await addOrganization(backend);
  await addCashBalances(backend, owner);
  await captureHome(driver, backend, owner);
  await driver.ignoreCrashReports();
  await captureReports(driver, backend, owner);
  await startFunctions(['recordHandover']);
  await captureHandover(driver);
  await captureNegativeBalance(driver);
}
