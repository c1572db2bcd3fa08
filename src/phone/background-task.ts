import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'upkeep';
const MINUTES_BETWEEN_RUNS = 6 * 60;

/** iOS chooses the moments, mostly at night. Call it as the bundle loads, since no screen mounts then. */
export function repeatInBackground(work: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS });
}
