import type {Backend} from '../../backend';
import {addOrganization, createRandomMobile} from '../../fixtures';
import type {Driver} from '../driver';

const GIVEN_NAMES = 'Anjali Bhavna Deepak Farhan Geeta Hitesh Imran Lata Meera Nitin Omkar Priya Suresh'.split(' ');
const SURNAME_BATCHES = [
  'Apte Bhatt Desai Gupta Iyer Joshi Kale Mehta Naik Oak',
  'Patel Patil Pawar Rane Sathe Shah Shaikh Thakur Verma Yadav',
];

/** The states of the first download, forced by stalling the phone's storage. */
export async function captureScreens(
  {page, t, signIn, pressControl, captureScreen, waitForText, setOnline, ignoreCrashReports}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId, uid} = await addOrganization(backend);
  for (const surnames of SURNAME_BATCHES) {
    const names = surnames.split(' ').flatMap(surname => GIVEN_NAMES.map(givenName => `${givenName} ${surname}`));
    await backend.callFunction(uid, 'importDonors', {
      orgId,
      donors: names.map(name => ({name, mobile: createRandomMobile()})),
    });
  }
  await ignoreCrashReports();
  const controls = await page.evaluateHandle(() => {
    const {storage} = window.preview.platform;
    const getAllKeys = storage.getAllKeys.bind(storage);
    const setItem = storage.setItem.bind(storage);
    let failReads = (): void => undefined;
    const stalledRead = new Promise<string[]>((_resolve, reject) => {
      failReads = () => reject(new Error('The storage is unreadable'));
    });
    storage.getAllKeys = () => stalledRead;
    storage.setItem = (key, value) => (key.endsWith('sync/donors/1') ? new Promise(() => {}) : setItem(key, value));
    return {failReads, restoreReads: () => void (storage.getAllKeys = getAllKeys)};
  });

  await signIn(uid);
  await pressControl(t('common.tabs.Pending'));
  await captureScreen('pending-loading');
  await pressControl(t('common.tabs.Donors'));
  await captureScreen('loading');
  await controls.evaluate(({failReads}) => failReads());
  await waitForText(t('common.errorTitle'));
  await captureScreen('error');
  await setOnline(false);
  await waitForText(t('common.offlineTitle'));
  await captureScreen('offline');
  await controls.evaluate(({restoreReads}) => restoreReads());
  await setOnline(true);
  await waitForText(t('donors.downloading', {downloadedCount: 250}));
  await captureScreen('progress');
  await setOnline(false);
  await waitForText(t('donors.downloadIncomplete'));
  await captureScreen('interrupted');
}
