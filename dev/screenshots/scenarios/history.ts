import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addBulkOrganization} from '../../bulk/addBulkOrganization';
import type {Driver} from '../driver';

async function captureScrolling({page, t, press, capture}: Driver): Promise<void> {
  await page.getByLabel(/^NMM-1099,/).hover();
  await page.mouse.wheel(0, 1500);
  // Which rows are mounted depends on the font scale.
  const rowLabel = String(
    await page
      .getByLabel(/^NMM-108[0-5],/)
      .first()
      .getAttribute('aria-label'),
  );
  await page.getByLabel(rowLabel).hover();
  await capture('scrolled');
  await press(rowLabel);
  await press(t('common.back'));
  await capture('scrolled-after-receipt');
}

async function captureFilters({t, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('history.periods.thisEvent'));
  await capture('period-sheet');
  await press(t('history.periods.custom'));
  await press(t('history.calendar.previousMonth'));
  await capture('calendar');
  await press(/^9 /);
  await press(/^23 /);
  await capture('calendar-range');
  await press(/9 .* – 23 /);
  await press(t('history.filters.collector'));
  await capture('collector-sheet');
  await press('Imran Shaikh');
  await press(t('history.filters.mode'));
  await press(t('common.modes.upi'));
  await waitForText(/^NMM-/);
  await capture('filtered');
  await press(/9 .* – 23 /);
  await press(t('history.periods.yesterday'));
  await press(t('history.filters.status'));
  await press(t('common.statuses.cancelled'));
  await waitForText(t('history.noMatchTitle'));
  await capture('no-match');
  await press(t('history.clearFilters'));
}

async function captureSearch({t, press, fill, capture, waitForText}: Driver): Promise<void> {
  const label = t('history.searchPlaceholder');
  await fill(label, '910');
  await waitForText(/^NMM-910/);
  await capture('search-number');
  await fill(label, 'patil');
  await capture('search-donors');
  await press('सुरेश पाटील');
  await waitForText(t('common.receiptCount', {count: 6}));
  await waitForText(/^NMM-802/);
  await capture('search-donor');
  await fill(label, 'NMM-9999');
  await waitForText(t('history.noMatchTitle'));
  await capture('search-no-match');
  await press(t('history.search.clear'));
}

async function captureExports({page, t, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('history.export.title'));
  await capture('export');
  await page.evaluate(() => {
    let pageCount = 0;
    window.preview.platform.files.appendFile = () => (++pageCount < 3 ? Promise.resolve() : new Promise(() => {}));
  });
  await press(t('history.export.csv'));
  await waitForText(t('history.export.progress', {exportedCount: 500, totalCount: 1100}));
  await capture('export-progress');
  await press(t('common.cancel'));
  await page.evaluate(() => {
    window.preview.platform.files.appendFile = () => Promise.reject(new Error('The disk is full'));
  });
  await press(t('history.export.csv'));
  await waitForText(t('common.unexpectedError'));
  await capture('export-failed');

  await page.route('**/print-pdf', route => route.abort(), {times: 1});
  await press(t('history.register.title'));
  await waitForText(t('common.errorTitle'));
  await capture('register-failed');
  await press(t('common.retry'));
  await capture('register-progress');
  await waitForText(t('history.register.volume', {number: 2}));
  await capture('register-volumes');
  await press(t('common.back'));
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, signIn, press, capture, waitForText, setOnline} = driver;
  const {owner, collectors} = await addBulkOrganization(backend, {receiptCount: 1100, donorCount: 200, dayCount: 250});
  await backend.firestore
    .doc(getDocumentPath(owner.orgId, 'members', String(collectors.at(-1)?.uid)))
    .update({status: 'removed'});
  await signIn(owner.uid);
  await press(t('common.tabs.History'));
  await waitForText(t('history.cancelledCount', {cancelledCount: 22}));
  await waitForText(/^NMM-1100/);
  await capture('list');
  await captureScrolling(driver);
  await captureFilters(driver);
  await captureSearch(driver);
  await driver.ignoreCrashReports();
  await captureExports(driver);
  await setOnline(false);
  await waitForText(t('history.offlinePartial'));
  await capture('offline');
  await press(t('history.export.title'));
  await capture('export-offline');
}
