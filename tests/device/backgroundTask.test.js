import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../services/device/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineSystemTask(runTask) {
  backgroundTask.define(runTask);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask };
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('backgroundTask', () => {
  it('registers the defined task at a 15-minute interval', async () => {
    const { taskName } = defineSystemTask(jest.fn());

    await backgroundTask.start();

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  it('resolves when the system refuses the registration', async () => {
    registerTaskAsync.mockRejectedValueOnce(new Error('background processing is unavailable'));

    await expect(backgroundTask.start()).resolves.toBeUndefined();
  });

  it('reports success for a task that resolves', async () => {
    const { executeTask } = defineSystemTask(async () => {});

    expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  });

  it('reports failure for a task that rejects', async () => {
    const { executeTask } = defineSystemTask(() => Promise.reject(new Error('timeout')));

    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
  });
});
