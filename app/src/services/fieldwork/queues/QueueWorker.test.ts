import { MINUTE_MS } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import { FakeCrashReporter } from '../../../../../dev/fakes/FakeCrashReporter';
import { FakeNetworkStatus } from '../../../../../dev/fakes/FakeNetworkStatus';
import { ApiError } from '../../api/ApiError';
import { QueueWorker } from './QueueWorker';

/** Returns a worker whose tasks all fail, and the attempts that it makes. */
function createFailingWorker(taskIds: string[], error: Error = new ApiError('unreachable')) {
  const attempts: { id: string; time: number }[] = [];
  const crashReporter = new FakeCrashReporter();
  const account = createStore(() => ({ user: null, authStatus: 'active' as const }));
  const tasks = taskIds.map((id) => ({
    id,
    async run() {
      attempts.push({ id, time: Date.now() });
      throw error;
    },
  }));
  const context = { account, crashReporter, network: new FakeNetworkStatus() };
  return { worker: new QueueWorker(context, () => tasks), attempts, crashReporter };
}

async function measureRetryDelays(randomValue: number) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const { worker, attempts } = createFailingWorker(['a']);
  await worker.drain();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  return attempts.slice(1, 9).map(({ time }, index) => (time - attempts[index].time) / 1_000);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('the retry delay doubles up to 2 minutes', async () => {
  expect(await measureRetryDelays(1)).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('jitter shortens the retry delay by up to half', async () => {
  expect(await measureRetryDelays(0)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a pass ends after three failures in a row', async () => {
  const { worker, attempts } = createFailingWorker(['a', 'b', 'c', 'd']);
  await worker.drain();
  expect(attempts.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('the next pass starts with a task that has not failed', async () => {
  const { worker, attempts } = createFailingWorker(['a', 'b', 'c', 'd']);
  await worker.drain();
  await worker.drain();
  expect(attempts[3].id).toBe('d');
});

test('a stopped worker makes no retry', async () => {
  const { worker, attempts } = createFailingWorker(['a']);
  await worker.drain();
  worker.stop();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(attempts).toHaveLength(1);
});

test('an error other than a failed request is reported', async () => {
  const error = new TypeError('unexpected');
  const { worker, crashReporter } = createFailingWorker(['a'], error);
  await worker.drain();
  expect(crashReporter.errors).toEqual([error]);
});
