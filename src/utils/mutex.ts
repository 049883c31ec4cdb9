type RunExclusive = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each `task` once all earlier ones have settled. */
export function createMutex(): RunExclusive {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
