export function createFakeBackgroundTask(deviceState) {
  let runTask;
  return {
    define(task) {
      runTask = task;
    },
    start: async () => deviceState.setState({ isBackgroundTaskStarted: true }),
    /** Runs the task as the system would. */
    run: () => runTask(),
  };
}
