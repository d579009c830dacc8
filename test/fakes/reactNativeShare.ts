// Replaces react-native-share in jest.mock.

export const Social = {Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness'};

const Share = {
  installedPackages: [],
  open: jest.fn(async () => ({success: true, message: 'OK'})),
  shareSingle: jest.fn(async () => ({success: true, message: 'OK'})),
  isPackageInstalled: jest.fn(async packageName => ({isInstalled: Share.installedPackages.includes(packageName)})),
};

export default Share;
