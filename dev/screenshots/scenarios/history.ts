import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addBulkOrganization} from '../../bulk/addBulkOrganization';
import type {Driver} from '../driver';

async function captureScrolling({page, t, pressControl, captureScreen}: Driver): Promise<void> {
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
  await captureScreen('scrolled');
  await pressControl(rowLabel);
  await pressControl(t('common.back'));
  await captureScreen('scrolled-after-receipt');
}

async function captureFilters({t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('history.periods.thisEvent'));
  await captureScreen('period-sheet');
  await pressControl(t('history.periods.custom'));
  await pressControl(t('history.calendar.previousMonth'));
  await captureScreen('calendar');
  await pressControl(/^9 /);
  await pressControl(/^23 /);
  await captureScreen('calendar-range');
  await pressControl(/9 .* – 23 /);
  await pressControl(t('history.filters.collector'));
  await captureScreen('collector-sheet');
  await pressControl('Imran Shaikh');
  await pressControl(t('history.filters.mode'));
  await pressControl(t('common.modes.upi'));
  await waitForText(/^NMM-/);
  await captureScreen('filtered');
  await pressControl(/9 .* – 23 /);
  await pressControl(t('history.periods.yesterday'));
  await pressControl(t('history.filters.status'));
  await pressControl(t('common.statuses.cancelled'));
  await waitForText(t('history.noMatchTitle'));
  await captureScreen('no-match');
  await pressControl(t('history.clearFilters'));
}

async function captureSearch({t, pressControl, enterText, captureScreen, waitForText}: Driver): Promise<void> {
  const label = t('history.searchPlaceholder');
  await enterText(label, '910');
  await waitForText(/^NMM-910/);
  await captureScreen('search-number');
  await enterText(label, 'patil');
  await captureScreen('search-donors');
  await pressControl('सुरेश पाटील');
  await waitForText(t('common.receiptCount', {count: 6}));
  await waitForText(/^NMM-802/);
  await captureScreen('search-donor');
  await enterText(label, 'NMM-9999');
  await waitForText(t('history.noMatchTitle'));
  await captureScreen('search-no-match');
  await pressControl(t('history.search.clear'));
}

async function captureExports({
  page,
  t,
  pressControl,
  captureScreen,
  waitForText,
  abortNextRequest,
}: Driver): Promise<void> {
  await pressControl(t('history.export.title'));
  await captureScreen('export');
  await page.evaluate(() => {
    let pageCount = 0;
    window.preview.platform.files.appendFile = () => (++pageCount < 3 ? Promise.resolve() : new Promise(() => {}));
  });
  await pressControl(t('history.export.csv'));
  await waitForText(t('history.export.progress', {exportedCount: 500, totalCount: 1100}));
  await captureScreen('export-progress');
  await pressControl(t('common.cancel'));
  await page.evaluate(() => {
    window.preview.platform.files.appendFile = () => Promise.reject(new Error('The disk is full'));
  });
  await pressControl(t('history.export.csv'));
  await waitForText(t('common.unexpectedError'));
  await captureScreen('export-failed');

  await abortNextRequest('print-pdf');
  await pressControl(t('history.register.title'));
  await waitForText(t('common.errorTitle'));
  await captureScreen('register-failed');
  await pressControl(t('common.retry'));
  await captureScreen('register-progress');
  await waitForText(t('history.register.volume', {number: 1}));
  await waitForText(t('history.register.volume', {number: 2}));
  await captureScreen('register-volumes');
  await pressControl(t('common.back'));
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, signIn, pressControl, captureScreen, waitForText, setOnline} = driver;
  const {owner, collectors} = await addBulkOrganization(backend, {receiptCount: 1100, donorCount: 200, dayCount: 250});
  await backend.firestore
    .doc(getDocumentPath(owner.orgId, 'members', String(collectors.at(-1)?.uid)))
    .update({status: 'removed'});
  await signIn(owner.uid);
  await pressControl(t('common.tabs.History'));
  await waitForText(t('history.cancelledCount', {cancelledCount: 22}));
  await waitForText(/^NMM-1100/);
  await captureScreen('list');
  await captureScrolling(driver);
  await captureFilters(driver);
  await captureSearch(driver);
  await driver.ignoreCrashReports();
  await captureExports(driver);
  await setOnline(false);
  await waitForText(t('history.offlinePartial'));
  await captureScreen('offline');
  await pressControl(t('history.export.title'));
  await captureScreen('export-offline');
}
