import type { HttpsCallable } from 'firebase/functions';

/** Calls a function through the streaming API, the only one in the SDK that takes a `signal`. */
export async function callWithAbortSignal(
  callable: HttpsCallable,
  input: unknown,
  signal: AbortSignal,
): Promise<unknown> {
  const { data, stream } = await callable.stream(input, { signal });

  /** After an HTTP error from outside the function, such as a 503, `data` never settles. */
  async function rejectAtEndOfResponse(): Promise<never> {
    // No function sends chunks, so the first read completes when the response does.
    await stream[Symbol.asyncIterator]().next();
    throw new Error('response ended without a result');
  }

  return Promise.race([data, rejectAtEndOfResponse()]);
}
