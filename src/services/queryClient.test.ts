import {environmentManager, QueryObserver} from '@tanstack/react-query';
import {ConnectionError, RejectedError} from './api/apiError';
import {createQueryClient} from './queryClient';

const CONNECTION_ERROR = new ConnectionError('The request was dropped');

// Without a window, react-query assumes a server and starts no interval.
environmentManager.setIsServer(() => false);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn) {
  const observer = new QueryObserver(createQueryClient({reportError: jest.fn()}), {queryKey: ['totals'], queryFn});
  observer.subscribe(() => {});
  return observer;
}

test('a first load that fails on its retry too is repeated 10 seconds later', async () => {
  const queryFn = jest.fn().mockRejectedValue(CONNECTION_ERROR);
  const observer = observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(2000);
  expect(observer.getCurrentResult().status).toBe('error');
  queryFn.mockResolvedValue(501);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(observer.getCurrentResult().data).toBe(501);
});

test('a first load that the server rejected is not repeated', async () => {
  const queryFn = jest.fn().mockRejectedValue(new RejectedError('PERMISSION_DENIED'));
  observeQuery(queryFn);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a failed refresh of loaded data is retried once and not repeated', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce(501).mockRejectedValue(CONNECTION_ERROR);
  const observer = observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(0);

  observer.refetch();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(3);
});
