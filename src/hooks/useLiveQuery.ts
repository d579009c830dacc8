import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {z} from 'zod';
import type {LiveSource} from '../services/api/liveSource';
import {readCachedValue, writeStoredValue} from '../services/storage/storedValue';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

export interface LiveQuery<Value> {
  /** Undefined until a stored or a live value is available. */
  data: Value | undefined;
  /** When the server last sent `data`. */
  updatedAtMs: number | undefined;
  /** True while a connection that delivered `data` is lost, even if the phone still reports a network. */
  isDisconnected: boolean;
  error: unknown;
  refetch(): void;
}

/** Follows `source` and stores its last value under `storageKey`, so that it also shows offline. */
export function useLiveQuery<Value>(storageKey: string, source: LiveSource<Value>): LiveQuery<Value> {
  const {crashReporter} = usePlatform();
  const {storage} = useWorkspace();
  const queryClient = useQueryClient();
  const [error, setError] = useState<unknown>(null);
  const [isDisconnected, setIsDisconnected] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const key = `live/${storageKey}`;

  const {data: entry} = useQuery({
    queryKey: [key],
    queryFn: () => readCachedValue(storage, key, z.object({data: source.schema, updatedAtMs: z.number()})),
    staleTime: 'static',
    networkMode: 'always',
  });

  const subscribe = useEffectEvent(() =>
    source.subscribe({
      next(data) {
        const liveEntry = {data, updatedAtMs: Date.now()};
        // A storage read that is still running must not replace the newer value.
        void queryClient.cancelQueries({queryKey: [key]});
        queryClient.setQueryData([key], liveEntry);
        setError(null);
        setIsDisconnected(false);
        writeStoredValue(storage, key, liveEntry).catch(crashReporter.reportError);
      },
      error: setError,
      disconnect: () => setIsDisconnected(true),
    }),
  );
  useEffect(() => subscribe(), [source.key, attemptCount]);

  function refetch(): void {
    setError(null);
    setAttemptCount(count => count + 1);
  }

  return {data: entry?.data, updatedAtMs: entry?.updatedAtMs, isDisconnected, error, refetch};
}
