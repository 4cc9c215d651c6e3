import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { expect, test, vi } from 'vitest';

import { backgroundScheduler, defineBackgroundTask } from './backgroundTask';

const definedTasks = vi.hoisted(() => new Map<string, () => Promise<string>>());

vi.mock('expo-task-manager', () => ({ defineTask: definedTasks.set.bind(definedTasks) }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: vi.fn(),
  unregisterTaskAsync: vi.fn(),
}));

const TASK_NAME = 'tenki.backgroundChecks';

test('the task reports success only after the checks have finished', async () => {
  const runChecks = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve)));
  defineBackgroundTask(runChecks, vi.fn());

  const result = await definedTasks.get(TASK_NAME)?.();

  expect(result).toBe('success');
  expect(runChecks).toHaveResolved();
});

test('the task logs a rejection and reports failure', async () => {
  const error = new Error('Simulated failure');
  const logError = vi.fn();
  defineBackgroundTask(() => Promise.reject(error), logError);

  const result = await definedTasks.get(TASK_NAME)?.();

  expect(result).toBe('failed');
  expect(logError).toHaveBeenCalledWith(`Background task failed: taskName=${TASK_NAME}`, error);
});

test('enabling registers the task with an interval of 15 minutes', async () => {
  await backgroundScheduler.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(TASK_NAME, { minimumInterval: 15 });
});

test('disabling unregisters the task', async () => {
  await backgroundScheduler.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(TASK_NAME);
});
