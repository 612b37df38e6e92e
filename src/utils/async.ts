const FIRST_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

function sleep(milliseconds: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}

/** Doubles with each failure. The jitter keeps phones from retrying simultaneously. */
export function getBackoffMs(
  failureCount: number,
  maxMs = MAX_BACKOFF_MS,
): number {
  const delay = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), maxMs);
  return delay * (0.75 + Math.random() / 4);
}

export async function retryUntilSuccess<Result>(
  action: () => Promise<Result>,
): Promise<Result> {
  for (let failureCount = 1; ; failureCount += 1) {
    try {
      return await action();
    } catch {
      await sleep(getBackoffMs(failureCount));
    }
  }
}

/** Returns a function that runs the tasks given to it one after another. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** For background work that the next trigger repeats anyway. */
export function ignoreFailure() {}
