import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'respruce-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Sets the function that the system runs. Call it from the entry module, before `start`. */
  define(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },

  /** Asks the system to run the task periodically. If it refuses, foreground syncs still work. */
  start: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn),
};
