import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {type DateKey, getIstDateKey, MINUTE_MS} from '../../domain/istDate';
import type {Unsubscribe} from '../platform/device';

function subscribeToClock(onChange: () => void): Unsubscribe {
  const interval = setInterval(onChange, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Returns the current IST day, and renders again after IST midnight. */
export function useTodayKey(): DateKey {
  return useSyncExternalStore(subscribeToClock, () => getIstDateKey(Date.now()));
}

/** Returns the current time, rounded down to the minute. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
