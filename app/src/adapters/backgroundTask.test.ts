import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

function executeTask() {
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({ data: {}, error: null, executionInfo: { eventId: '1', taskName } });
}

it('registers the defined task with the shortest interval', () => {
  registerBackgroundTask(jest.fn(), new FakeCrashReporter());

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('succeeds when the work does', async () => {
  const runWork = jest.fn();
  registerBackgroundTask(runWork, new FakeCrashReporter());

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(runWork).toHaveBeenCalledTimes(1);
});

it('fails with a crash report when the work rejects', async () => {
  const error = new Error('storage is unreadable');
  const crashReporter = new FakeCrashReporter();
  registerBackgroundTask(() => Promise.reject(error), crashReporter);

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
  expect(crashReporter.errors).toEqual([error]);
});
