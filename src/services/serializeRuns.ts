/**
 * Returns a function that runs `task` one call at a time. Calls made during a run share the next
 * run, so each caller gets the result of a run that started after its call.
 */
export function serializeRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunWaiting = false;

  const startRun = (): Promise<void> => {
    isRunWaiting = false;
    return task();
  };

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
