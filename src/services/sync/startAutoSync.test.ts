import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {createFakeConnectivity} from '../../../test/fakes/connectivity';
import {ConnectionError} from '../api/apiError';
import {createSync} from './createSync';
import {startAutoSync} from './startAutoSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts the sync against a server that has no documents and answers no call. */
async function startWithFailingCalls() {
  const api = {
    callFunction: jest.fn().mockRejectedValue(new ConnectionError('The request was dropped')),
    fetchDonorPage: async () => [],
    fetchOpenItems: async () => [],
    latestDonorSource: {subscribe: () => () => {}},
    openItemsSource: {subscribe: jest.fn(() => () => {})},
  };
  const connectivity = createFakeConnectivity();
  const sync = createSync(createMemoryStorage(), api, {orgId: 'org', uid: 'rohan', name: 'Rohan'});
  const {stopSync} = startAutoSync(sync, {connectivity, crashReporter: {reportError: jest.fn()}});
  await jest.advanceTimersByTimeAsync(0);
  return {api, connectivity, stopSync, queueDonor: () => sync.saveDonor({name: 'Anjali', mobile: null})};
}

test('a failed send is retried after 1, 2 and 4 seconds', async () => {
  const {api, queueDonor} = await startWithFailingCalls();
  await queueDonor();

  await jest.advanceTimersByTimeAsync(7000);

  expect(api.callFunction).toHaveBeenCalledTimes(4);
});

test('an edit made offline is first sent on reconnect', async () => {
  const {api, connectivity, queueDonor} = await startWithFailingCalls();
  connectivity.setOnline(false);
  await queueDonor();
  await jest.advanceTimersByTimeAsync(60_000);

  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.callFunction).toHaveBeenCalledTimes(1);
});

test('a listener that failed is started again', async () => {
  const {api} = await startWithFailingCalls();
  const [observer] = api.openItemsSource.subscribe.mock.calls[0];

  observer.error(new ConnectionError('The stream was closed'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.openItemsSource.subscribe).toHaveBeenCalledTimes(2);
});

test('stopSync cancels the scheduled retry', async () => {
  const {api, stopSync, queueDonor} = await startWithFailingCalls();
  await queueDonor();
  await jest.advanceTimersByTimeAsync(0);

  stopSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.callFunction).toHaveBeenCalledTimes(1);
});
