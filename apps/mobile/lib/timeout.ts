export class TimeoutError extends Error {}

/** Rejects with a TimeoutError unless `promise` settles within `timeoutMs`. */
export function addTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
