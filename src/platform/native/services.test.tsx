import * as fileLibrary from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import {pick} from '@react-native-documents/picker';
import * as Sentry from '@sentry/react-native';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Pdf from 'react-native-pdf';
import {nativeBilling} from './billing';
import {createNativeConnectivity} from './connectivity';
import {createSentryReporter} from './crashReporter';
import {nativeDevice} from './device';
import {nativeFiles} from './files';
import {NativePdfViewer} from './PdfViewer';
import {nativeSecureStorage} from './secureStorage';
import NativeBilling from './specs/NativeBilling';

// Each mock fails where its library's native code fails.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const entries = new Map();
  const readEntry = async path => entries.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`));
  const writeFile = async (path, content) => {
    await readEntry(path.slice(0, path.lastIndexOf('/')));
    entries.set(path, content);
  };
  const unlink = path => readEntry(path).then(() => entries.delete(path));
  return {
    entries,
    MainBundlePath: '/Saabhar.app',
    exists: async path => entries.has(path),
    mkdir: async path => entries.set(path, 'directory'),
    readFile: readEntry,
    readFileAssets: path => readEntry(`assets/${path}`),
    writeFile,
    unlink,
    async moveFile(sourcePath, destinationPath) {
      if (entries.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      await writeFile(destinationPath, await readEntry(sourcePath));
      await unlink(sourcePath);
    },
  };
});
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) => entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));
jest.mock('react-native-localize', () => ({getLocales: () => [{languageCode: 'mr'}, {languageCode: 'en'}]}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('./specs/NativeBilling', () => ({getPrice: jest.fn(), purchase: jest.fn(), finishPurchase: jest.fn()}));

describe('nativeFiles', () => {
  beforeEach(() => fileLibrary.entries.clear());

  test('moveFile replaces an existing file', async () => {
    await nativeFiles.writeFile('/cache/receipts/NMM-1.pdf', 'old', 'utf8');
    await nativeFiles.writeFile('/tmp/printed.pdf', 'new', 'utf8');
    await nativeFiles.moveFile('/tmp/printed.pdf', '/cache/receipts/NMM-1.pdf');

    expect(await nativeFiles.readFile('/cache/receipts/NMM-1.pdf', 'utf8')).toBe('new');
  });

  test('removePath accepts a missing path', async () => {
    await expect(nativeFiles.removePath('/cache/missing')).resolves.toBeUndefined();
  });

  test('readFontBase64 reads the font directory of the native project', async () => {
    fileLibrary.entries.set('assets/fonts/Mukta-Bold.ttf', 'android').set('/Saabhar.app/fonts/Mukta-Bold.ttf', 'ios');

    expect(await nativeFiles.readFontBase64('Mukta-Bold')).toBe(Platform.OS);
  });

  test.each([
    ['content://downloads/document/msf%3A42', 'content://downloads/document/msf%3A42'],
    ['file:///tmp/Inbox/%E0%A4%A6%E0%A4%BE%E0%A4%A8%202027.csv', '/tmp/Inbox/दान 2027.csv'],
  ])('pickFile returns a readable path and the size for %s', async (uri, expectedPath) => {
    pick.mockResolvedValue([{uri, size: 2048}]);

    expect(await nativeFiles.pickFile()).toEqual({path: expectedPath, sizeBytes: 2048});
  });

  test('pickFile returns null only for a cancellation', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'}).mockRejectedValueOnce({code: 'NULL_PRESENTER'});

    expect(await nativeFiles.pickFile()).toBeNull();
    await expect(nativeFiles.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

test("nativeSecureStorage keeps the session through Firebase Auth's availability probe", async () => {
  await nativeSecureStorage.setItem('firebase:authUser', 'session');
  await nativeSecureStorage.setItem('__sak', '1');
  await nativeSecureStorage.removeItem('__sak');

  expect(await nativeSecureStorage.getItem('firebase:authUser')).toBe('session');
  expect(await nativeSecureStorage.getItem('__sak')).toBeNull();
});

test.each([
  [{isConnected: false}, false],
  [{isConnected: null}, true],
  [{isConnected: true, isInternetReachable: false}, true],
])('isOnline for the network state %o is %s', (state, expected) => {
  const connectivity = createNativeConnectivity();
  const [onStateChange] = NetInfo.addEventListener.mock.lastCall;
  onStateChange(state);

  expect(connectivity.isOnline()).toBe(expected);
});

test('nativeDevice lists the language codes in order of preference', () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(['mr', 'en']);
});

test('NativePdfViewer passes an encoded file URL and disables trustAllCerts', () => {
  const onError = jest.fn();

  render(<NativePdfViewer filePath="/cache/NMM-1 Meera.pdf" onError={onError} />);

  expect(Pdf.mock.calls[0][0]).toStrictEqual({
    source: {uri: 'file:///cache/NMM-1%20Meera.pdf'},
    fitPolicy: 0,
    trustAllCerts: false,
    onError,
    style: {flex: 1, backgroundColor: '#F3F4F6'},
  });
});

test("a crash report holds no breadcrumb and no document's name", () => {
  createSentryReporter(undefined);
  const [{maxBreadcrumbs, beforeSend}] = Sentry.init.mock.lastCall;
  const event = {exception: {values: [{value: "ENOENT: open '/cache/NMM-1 Anjali Deshpande.pdf'"}]}};

  expect(maxBreadcrumbs).toBe(0);
  expect(beforeSend(event).exception.values).toEqual([{value: "ENOENT: open '/cache/[redacted].pdf'"}]);
});

describe('nativeBilling', () => {
  const purchase = {id: '2000000123', proof: 'signed-transaction'};

  test("names the platform's store", () => {
    expect(nativeBilling.store).toBe({android: 'googlePlay', ios: 'appStore'}[Platform.OS]);
  });

  test("getPlans returns the store's price", async () => {
    NativeBilling.getPrice.mockResolvedValue('₹999.00');

    expect(await nativeBilling.getPlans()).toEqual([{id: 'saabhar_plan_1_year', price: '₹999.00'}]);
  });

  test.each([
    [{purchase}, {status: 'purchased', purchase}],
    [{isPending: true}, {status: 'pending'}],
    [{}, {status: 'cancelled'}],
  ])('purchase converts the native result %j', async (nativeResult, expected) => {
    NativeBilling.purchase.mockResolvedValue(nativeResult);

    expect(await nativeBilling.purchase('saabhar_plan_1_year', 'token')).toEqual(expected);
  });

  test("finishPurchase passes the purchase's id", async () => {
    await nativeBilling.finishPurchase(purchase);

    expect(NativeBilling.finishPurchase).toHaveBeenCalledWith('2000000123');
  });
});
