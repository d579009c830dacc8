import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../platform/device';

function subscribeToSeconds(onChange: () => void): Unsubscribe {
  const interval = setInterval(onChange, 1000);
  return () => clearInterval(interval);
}

/** Returns the time until `endMs` as `m:ss`, or null once it has passed. */
export function useCountdown(endMs: number): string | null {
  const seconds = useSyncExternalStore(subscribeToSeconds, () => Math.max(0, Math.ceil((endMs - Date.now()) / 1000)));
  return seconds === 0 ? null : `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
