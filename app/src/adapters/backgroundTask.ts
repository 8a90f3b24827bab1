import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../types/adapters';

const TASK_NAME = 'background-work';
/** The shortest interval that the systems allow. The default is 12 h on iOS, 24 h on Android. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: the system starts the task without mounting the app. */
export function registerBackgroundTask(
  runWork: () => Promise<void>,
  crashReporter: CrashReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runWork();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch((error: unknown) =>
    crashReporter.reportError(error),
  );
}
