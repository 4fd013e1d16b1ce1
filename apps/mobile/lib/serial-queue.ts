type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, so that none overwrites another's read-modify-write. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
