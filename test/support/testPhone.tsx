import {act, cleanup, render, screen} from '@testing-library/react-native';
import {onLog} from 'firebase/app';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import App from '../../App';
import {createEmulatorClients, signInAsUser} from '../../dev/emulatorClients';
import {disconnectClients} from '../../dev/nodeClients';
import {createMemoryStorage} from '../../dev/standIns/memoryStorage';
import {createNodeFileSystem} from '../../dev/standIns/nodeFileSystem';
import {createFunctionMediaStore} from '../../src/services/api/mediaStore';
import {createSecurePersistence} from '../../src/services/api/securePersistence';
import {createId} from '../../src/services/createId';
import {createFakeBilling} from '../fakes/billing';
import {createFakeConnectivity} from '../fakes/connectivity';

const realFetch = global.fetch;
let runningClients = null;

// The emulator occasionally corrupts a gRPC frame, after which the SDK would back off for a minute.
onLog(({message}) => {
  if (message.includes('larger than max') && runningClients) {
    disableNetwork(runningClients.firestore);
    enableNetwork(runningClients.firestore);
  }
});

async function stopApp() {
  if (runningClients) {
    cleanup();
    await disconnectClients(runningClients);
    runningClients = null;
  }
}

afterEach(async () => {
  global.fetch = realFetch;
  await stopApp();
});

function createFakeAdapters() {
  const files = createNodeFileSystem();
  return {
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    device: {
      getLanguageCodes: () => ['en'],
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    files,
    imagePicker: {pickImage: jest.fn(async () => ({status: 'cancelled'}))},
    pdfGenerator: {
      // The file holds the HTML, so that a test can read what would be printed.
      generatePdf: jest.fn(async ({html}) => {
        const path = `${files.cacheDirectory}/${createId()}.pdf`;
        await files.writeFile(path, `%PDF-${html}`, 'utf8');
        return path;
      }),
    },
    PdfViewer: () => null,
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      shareToWhatsApp: jest.fn(async () => {}),
      saveFile: jest.fn(async () => 'downloads'),
    },
    billing: createFakeBilling(),
    crashReporter: {reportError: jest.fn()},
  };
}

/** A phone with a fresh install, connected to the emulators. `overrides` replaces any of its PlatformServices. */
export function createTestPhone(overrides = {}) {
  const adapters = {...createFakeAdapters(), ...overrides};
  const secureStorage = createMemoryStorage();
  const interceptors = new Map();

  global.fetch = async (url, options) => {
    if (!adapters.connectivity.isOnline()) {
      throw new TypeError('Network request failed');
    }
    const sendRequest = () => realFetch(url, options);
    const functionName = String(url).split('/').at(-1);
    const interceptor = interceptors.get(functionName) ?? sendRequest;
    interceptors.delete(functionName);
    return interceptor(sendRequest);
  };

  /** Starts the app. A running app is killed first; its storage, keychain and files remain. */
  async function launchApp() {
    await stopApp();
    const firebase = createEmulatorClients(createSecurePersistence(secureStorage));
    runningClients = firebase;
    if (!adapters.connectivity.isOnline()) {
      await disableNetwork(firebase.firestore);
    }
    render(<App platform={{firebase, mediaStore: createFunctionMediaStore(firebase), ...adapters}} />);
    await screen.findAllByRole('button');
  }

  return {
    ...adapters,
    secureStorage,
    launchApp,

    /** Starts the app and signs in without the sign-in screens. */
    async launchAsUser(uid) {
      await launchApp();
      await act(() => signInAsUser(runningClients, uid));
    },

    async setOnline(isOnline) {
      await act(async () => {
        await (isOnline ? enableNetwork : disableNetwork)(runningClients.firestore);
        adapters.connectivity.setOnline(isOnline);
      });
    },

    /** Replaces the next call of a function. `interceptor` receives a function that sends the real request. */
    interceptNextCall(functionName, interceptor) {
      interceptors.set(functionName, interceptor);
    },
  };
}
