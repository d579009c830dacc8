import {addDays, getDayStartMs, getIstDateKey} from '../../domain/istDate';
import {type Backend, createBackend} from '../backend';

const HOUR_MS = 3_600_000;
const COLLECTION_END_HOUR = 21;
const COLLECTION_HOUR_COUNT = 12;

export interface SeedBackend extends Backend {
  /** Moves the clock to `dayFraction` (0 to 1) of a day's collection hours. Today's hours end at the real time. */
  setClock(daysAgo: number, dayFraction?: number): void;
}

export function createSeedBackend(): SeedBackend {
  const realNowMs = Date.now();
  let nowMs = realNowMs;
  return {
    // Each reading advances the clock, so that consecutive writes keep their order.
    ...createBackend({clock: {now: () => new Date((nowMs += 1))}}),
    setClock(daysAgo, dayFraction = 0) {
      const dayStartMs = getDayStartMs(addDays(getIstDateKey(realNowMs), -daysAgo));
      const endMs = Math.min(dayStartMs + COLLECTION_END_HOUR * HOUR_MS, realNowMs);
      const startMs = Math.max(endMs - COLLECTION_HOUR_COUNT * HOUR_MS, dayStartMs);
      nowMs = startMs + (endMs - startMs) * dayFraction;
    },
  };
}
