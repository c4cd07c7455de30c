import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'chairwell.backgroundFetch';
// Android's minimum. Both systems may run the task later, or not at all.
const MIN_INTERVAL_MINUTES = 15;

/** Runs `runFetch` periodically in the background. Call it at module scope, as a headless launch mounts no view. */
export function registerBackgroundFetch(runFetch) {
  defineTask(TASK_NAME, async () => {
    try {
      await runFetch();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
