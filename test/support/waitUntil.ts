import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Polls `isDone`, for tests that render no screen. */
export async function waitUntil(isDone) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`isDone must return true within ${TIMEOUT_MS} ms: ${isDone}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
