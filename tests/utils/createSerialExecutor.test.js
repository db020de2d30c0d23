import { setTimeout as delay } from 'node:timers/promises';
import { createSerialExecutor } from '../../utils/createSerialExecutor';

describe('createSerialExecutor', () => {
  it('starts an operation after the previous one has finished', async () => {
    const runSerially = createSerialExecutor();
    const finishOrder = [];

    runSerially(() => delay(10).then(() => finishOrder.push('slow')));
    await runSerially(() => finishOrder.push('fast'));

    expect(finishOrder).toEqual(['slow', 'fast']);
  });

  it('passes a rejection to its own caller only', async () => {
    const runSerially = createSerialExecutor();

    const failedResult = runSerially(() => Promise.reject(new Error('disk full')));
    const nextResult = runSerially(async () => 'saved');

    await expect(failedResult).rejects.toThrow('disk full');
    await expect(nextResult).resolves.toBe('saved');
  });
});
