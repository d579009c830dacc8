import type {Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {reportUnexpectedError} from '../expectedError';
import type {Sync} from './createSync';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const RECHECK_INTERVAL_MS = 60_000;

interface AutoSync {
  /** Sends and downloads now, without waiting for a scheduled retry. */
  syncNow(): void;
  stopSync(): void;
}

/** Keeps `sync` current: at the start, after each edit, on reconnect, live, and with backoff after a failure. */
export function startAutoSync(
  sync: Sync,
  {connectivity, crashReporter}: Pick<PlatformServices, 'connectivity' | 'crashReporter'>,
): AutoSync {
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let stopWatching: Unsubscribe | undefined;
  let isStopped = false;

  function handleFailure(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
    if (!isStopped && retryTimeout === undefined) {
      retryTimeout = setTimeout(syncNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  // Firestore ends a listener after an error, so the retry starts new ones.
  function handleWatchFailure(error: unknown): void {
    stopWatching?.();
    stopWatching = undefined;
    handleFailure(error);
  }

  async function exchangeChanges(): Promise<void> {
    if (connectivity.isOnline()) {
      await Promise.all([sync.pushChanges(), sync.pullChanges()]);
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else {
      await sync.loadFromStorage();
    }
  }

  function syncNow(): void {
    clearTimeout(retryTimeout);
    retryTimeout = undefined;
    stopWatching ??= sync.watchServer(handleWatchFailure);
    exchangeChanges().catch(handleFailure);
  }

  const stopWatchingConnectivity = connectivity.subscribe(syncNow);
  const stopWatchingOutbox = sync.store.subscribe((state, previousState) => {
    if (state.unsentChanges !== previousState.unsentChanges && connectivity.isOnline()) {
      sync.pushChanges().catch(handleFailure);
    }
  });
  const recheckInterval = setInterval(() => {
    if (connectivity.isOnline()) {
      sync.recheckDonors().catch(handleFailure);
    }
  }, RECHECK_INTERVAL_MS);
  sync.setSuspended(false);
  syncNow();

  function stopSync(): void {
    isStopped = true;
    sync.setSuspended(true);
    clearTimeout(retryTimeout);
    clearInterval(recheckInterval);
    stopWatching?.();
    stopWatchingConnectivity();
    stopWatchingOutbox();
  }

  return {syncNow, stopSync};
}
