import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
/** The shortest interval that either system accepts. They often wait longer. */
const EVERY_MINUTES = 15;

/** Call it while the bundle loads: the system may start the app for this task alone. */
export function runInBackground(work: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
