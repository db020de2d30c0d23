import { MutationObserver, timeoutManager } from '@tanstack/react-query';
import { queryClient } from '../../services/queryCache';
import { createDeferred } from '../support/createDeferred';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a mutation that is still pending after its screen closes', () => {
  it('starts at most 10 timers a second', () => {
    const observer = new MutationObserver(queryClient, {
      mutationFn: () => createDeferred().promise,
    });
    const unsubscribe = observer.subscribe(jest.fn());
    observer.mutate();
    const startTimer = jest.spyOn(timeoutManager, 'setTimeout');

    unsubscribe();
    jest.advanceTimersByTime(1000);

    expect(startTimer.mock.calls.length).toBeLessThanOrEqual(10);
  });
});
