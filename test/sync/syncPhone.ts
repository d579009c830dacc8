import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {createMemoryStorage} from '../../dev/standIns/memoryStorage';
import {ConnectionError, RejectedError} from '../../src/services/api/apiError';
import {createDonorApi} from '../../src/services/api/donors';
import {createSync} from '../../src/services/sync/createSync';

const connectedClients = [];

export async function disconnectSyncPhones() {
  await Promise.all(connectedClients.splice(0).map(disconnectClients));
}

afterEach(disconnectSyncPhones);

/**
 * The sync service without screens. It reads the emulator through the client SDK and calls `backend` in-process.
 * Each storage write consumes one element of `faults.writes` (true fails it), and each call one of `faults.calls`
 * ('dropRequest' or 'dropResponse').
 */
export async function createSyncPhone(backend, {orgId, uid}) {
  const clients = await connectAsUser(uid);
  connectedClients.push(clients);
  const memoryStorage = createMemoryStorage();
  const faults = {writes: [], calls: []};

  function injectWriteFault(write) {
    return async (...parameters) => {
      if (faults.writes.shift()) {
        throw new Error('The storage is full');
      }
      await write(...parameters);
    };
  }

  async function callFunction(name, input) {
    const fault = faults.calls.shift();
    if (fault === 'dropRequest') {
      throw new ConnectionError('The request was dropped');
    }
    const [result] = await Promise.allSettled([backend.callFunction(uid, name, input)]);
    if (fault === 'dropResponse') {
      throw new ConnectionError('The response was dropped');
    }
    if (result.status === 'rejected') {
      throw result.reason.details ? new RejectedError(result.reason.details.reason) : result.reason;
    }
    return result.value;
  }

  const storage = {
    ...memoryStorage,
    setItem: jest.fn(injectWriteFault(memoryStorage.setItem)),
    removeMany: injectWriteFault(memoryStorage.removeMany),
  };
  const phone = {
    uid,
    storage,
    faults,
    api: {...createDonorApi(clients, orgId), callFunction},
    sync: null,
    getState: () => phone.sync.store.getState(),
    getDonorNames: () => phone.getState().donors.map(({name}) => name),
    async restartApp() {
      phone.sync?.setSuspended(true);
      phone.sync = createSync(storage, phone.api, {orgId, uid, name: 'Collector'});
      await phone.sync.loadFromStorage();
    },
    async pushAndPull() {
      await phone.sync.pushChanges();
      await phone.sync.pullChanges();
    },
  };
  await phone.restartApp();
  return phone;
}
