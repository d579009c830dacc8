import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {nativeSharing} from './sharing';

jest.mock('react-native-share', () => jest.requireActual('../../../test/fakes/reactNativeShare'));
jest.mock('react-native-blob-util', () => ({MediaCollection: {copyToMediaStore: jest.fn()}}));

const FILE = {path: '/cache/NMM-1 जय.pdf', mime: 'application/pdf'};
const FILE_OPTIONS = {url: 'file:///cache/NMM-1%20%E0%A4%9C%E0%A4%AF.pdf', type: 'application/pdf'};

beforeEach(() => {
  jest.clearAllMocks();
  Share.installedPackages = ['com.whatsapp', 'com.whatsapp.w4b'];
});

test('shareFile opens the share sheet with the file', async () => {
  expect(await nativeSharing.shareFile(FILE)).toBeUndefined();
  expect(Share.open.mock.calls).toStrictEqual([[{...FILE_OPTIONS, failOnCancel: false}]]);
});

test('shareFile reports a dismissed share sheet only on iOS', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});

  expect(await nativeSharing.shareFile(FILE)).toBe({android: undefined, ios: 'dismissed'}[Platform.OS]);
});

test('shareText opens the share sheet with the text', async () => {
  await nativeSharing.shareText('Summary');

  expect(Share.open.mock.calls).toStrictEqual([[{message: 'Summary', failOnCancel: false}]]);
});

if (Platform.OS === 'android') {
  test.each([
    ['whatsapp', ['com.whatsapp', 'com.whatsapp.w4b']],
    ['whatsappbusiness', ['com.whatsapp.w4b']],
  ])("shareToWhatsApp opens the donor's chat in %s when %j is installed", async (social, installedPackages) => {
    Share.installedPackages = installedPackages;

    await nativeSharing.shareToWhatsApp(FILE, 'Summary', '9876543210');

    expect(Share.shareSingle.mock.calls).toStrictEqual([
      [{...FILE_OPTIONS, social, message: 'Summary', whatsAppNumber: '919876543210'}],
    ]);
    expect(Share.open).not.toHaveBeenCalled();
  });

  test.each([
    ['without WhatsApp', [], '9876543210'],
    ['for a donor without a mobile number', ['com.whatsapp'], null],
  ])('shareToWhatsApp opens the share sheet %s', async (_description, installedPackages, mobile) => {
    Share.installedPackages = installedPackages;

    await nativeSharing.shareToWhatsApp(FILE, 'Summary', mobile);

    expect(Share.open.mock.calls).toStrictEqual([[{...FILE_OPTIONS, message: 'Summary', failOnCancel: false}]]);
    expect(Share.shareSingle).not.toHaveBeenCalled();
  });

  test('saveFile copies the file to Downloads on Android 10', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);

    expect(await nativeSharing.saveFile(FILE)).toBe('downloads');
    expect(ReactNativeBlobUtil.MediaCollection.copyToMediaStore.mock.calls).toStrictEqual([
      [{name: 'NMM-1 जय.pdf', parentFolder: '', mimeType: 'application/pdf'}, 'Download', '/cache/NMM-1 जय.pdf'],
    ]);
  });

  test('saveFile opens the share sheet on Android 9', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

    await nativeSharing.saveFile(FILE);

    expect(Share.open.mock.calls).toStrictEqual([[{...FILE_OPTIONS, failOnCancel: false}]]);
  });
} else {
  test('shareToWhatsApp gives the share sheet the file alone', async () => {
    await nativeSharing.shareToWhatsApp(FILE, 'Summary', '9876543210');

    expect(Share.open.mock.calls).toStrictEqual([[{...FILE_OPTIONS, failOnCancel: false}]]);
    expect(Share.isPackageInstalled).not.toHaveBeenCalled();
  });

  test('saveFile opens the share sheet, which offers Save to Files', async () => {
    await nativeSharing.saveFile(FILE);

    expect(Share.open.mock.calls).toStrictEqual([[{...FILE_OPTIONS, failOnCancel: false}]]);
  });
}
