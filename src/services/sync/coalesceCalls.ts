import pLimit from 'p-limit';

/** Returns a function that runs `task`. All calls made during a run share the one run that follows it. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const limitRuns = pLimit(1);
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= limitRuns(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
