let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after every earlier one. Requests that change the document stores go through this queue, so that an
 * older answer is never applied after a newer one.
 */
export function runInSyncQueue<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = Promise.allSettled([result]);
  return result;
}
