import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler, ErrorLogger } from '../services';

const TASK_NAME = 'tenki.backgroundChecks';

/** The shortest interval that Android allows. The system decides the actual run times. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system unregisters a task that starts before it is defined. */
export function defineBackgroundTask(runTask: () => Promise<void>, logError: ErrorLogger): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(`Background task failed: taskName=${TASK_NAME}`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  // Both calls do nothing when the task is already in the requested state.
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
