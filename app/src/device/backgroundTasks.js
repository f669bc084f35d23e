import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { LOCATION_TASK } from './location';

const SYNC_TASK = 'send-and-sync';
const SYNC_EVERY_MINUTES = 15;

/** Call it at the top level: the phone may start the app for a task alone, with no screen. */
export function defineBackgroundTasks(runtime) {
  defineTask(SYNC_TASK, async () => {
    await runtime.workInBackground();
    return BackgroundTaskResult.Success;
  });

  defineTask(LOCATION_TASK, async ({ data }) => {
    const fix = data?.locations?.at(-1);
    if (!fix) return;

    const { latitude, longitude, accuracy } = fix.coords;
    await runtime.reportPosition({
      lat: latitude,
      lng: longitude,
      accuracyM: Math.max(accuracy ?? 0, 0),
      at: new Date(fix.timestamp).toISOString(),
    });
  });

  return registerTaskAsync(SYNC_TASK, { minimumInterval: SYNC_EVERY_MINUTES });
}
