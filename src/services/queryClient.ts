import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {CrashReporter} from '../platform/device';
import {ConnectionError} from './api/apiError';
import {reportUnexpectedError} from './expectedError';

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 10_000;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: unknown): void => reportUnexpectedError(crashReporter, error);

  return new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A weak signal recovers without a connectivity event, so a failed first load tries again by itself.
        refetchInterval: ({state}) =>
          state.data === undefined && state.error instanceof ConnectionError && RECOVERY_INTERVAL_MS,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ConnectionError,
      },
      // A paused mutation is lost on restart, so offline it fails at once; durable writes use the outbox.
      mutations: {networkMode: 'always'},
    },
  });
}
