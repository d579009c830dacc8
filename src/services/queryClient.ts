import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {CrashReporter} from '../platform/device';
import {ConnectionError, RejectedError} from './api/apiError';

const STALE_TIME_MS = 30_000;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ConnectionError || error instanceof RejectedError)) {
      crashReporter.reportError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({onError: reportUnexpectedError}),
    mutationCache: new MutationCache({onError: reportUnexpectedError}),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ConnectionError,
      },
      // A paused mutation is lost on restart, so offline it fails at once; durable writes use the outbox.
      mutations: {networkMode: 'always'},
    },
  });
}
