import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, t, signIn, pressControl, captureScreen, waitForText, ignoreCrashReports}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId, uid} = await addOrganization(backend);
  await signIn(uid);
  await pressControl(t('common.tabs.History'));
  await waitForText(t('history.emptyMessage'));
  await captureScreen('list');

  await ignoreCrashReports();
  // A document that is not a receipt makes the page fail.
  await backend.firestore.doc(getDocumentPath(orgId, 'receipts', 'invalid')).set({seq: 1, issuedAt: new Date()});
  await pressControl(t('history.periods.thisEvent'));
  await pressControl(t('history.periods.today'));
  await waitForText(t('common.errorTitle'));
  await captureScreen('error');

  await page.route(/firestore|runAggregationQuery/, () => {});
  await pressControl(t('history.periods.today'));
  await pressControl(t('history.periods.thisMonth'));
  await captureScreen('loading');
}
