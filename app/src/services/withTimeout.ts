export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` after `timeoutMs`. It does not cancel the work behind `promise`. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`no result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
