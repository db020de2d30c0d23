import AsyncStorage from '@react-native-async-storage/async-storage';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { createClockAction } from '../../services/api/shifts';
import { discardClockActions, enqueueClockAction, syncClockQueue } from '../../services/clockQueue';
import { getClockState } from '../../services/clockState';
import { endSession, startSession } from '../../services/session';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { buildClockIn, buildClockOut } from '../../utils/clockActions';
import { createDeferred } from '../support/createDeferred';
import { interceptUrl, loseResponse } from '../support/interceptors';
import { launchQueue } from './launchQueue';
import { setUpTimeClock, TOMORROW } from './setUpTimeClock';

const fixture = setUpTimeClock();
const EMPTY_QUEUE = { pendingEntries: [], refusedEntries: [] };
const CLOSED_SHIFTS = [{ status: 'closed', netMinutes: 180 }];
let queue;

beforeEach(async () => {
  queue = await launchQueue(fixture.server, fixture.session);
});

async function queueMorningShift(positionPromise) {
  await queue.toggleClock();
  await fixture.setTime('12:00');
  return queue.toggleClock(positionPromise);
}

function interceptNextRequest(interceptor) {
  queue.setDeviceState({
    interceptRequest(config, sendRequest) {
      queue.setDeviceState({ interceptRequest: null });
      return interceptor(config, sendRequest);
    },
  });
}

describe('syncClockQueue', () => {
  it('makes one closed shift from two syncs when the first response is lost', async () => {
    await queueMorningShift();
    const secondSync = createDeferred();
    interceptNextRequest((config, sendRequest) => {
      secondSync.resolve(syncClockQueue());
      return loseResponse(config, sendRequest);
    });

    await Promise.all([syncClockQueue(), secondSync.promise]);

    expect(await fixture.listShifts()).toMatchObject(CLOSED_SHIFTS);
    expect(useClockQueueStore.getState()).toEqual(EMPTY_QUEUE);
  });

  it('keeps a clock-out for its own account through a 401 and another sign-in', async () => {
    await queue.toggleClock();
    await syncClockQueue();
    await fixture.setTime('12:00');
    await queue.toggleClock();
    await queue.revokeSessions();
    await syncClockQueue();
    await startSession(await fixture.server.call('createSignedInUser'));
    await syncClockQueue();
    await endSession('signed_out');
    await fixture.setTime('16:00');

    await queue.signInAgain();
    await syncClockQueue();

    expect(await fixture.listShifts()).toMatchObject([{ userId: queue.userId, netMinutes: 180 }]);
  });

  it('stops when the account changes between two actions', async () => {
    const otherSession = await fixture.server.call('createSignedInUser');
    const clockOut = await queueMorningShift();
    interceptNextRequest(async (config, sendRequest) => {
      await endSession('signed_out');
      await startSession(otherSession);
      return sendRequest(config);
    });

    await syncClockQueue();

    expect(useClockQueueStore.getState().pendingEntries).toMatchObject([{ action: clockOut }]);
    expect(getClockState(queue.userId)).toBeUndefined();
  });

  it.each([
    ['a 429', { status: 429, code: 'rate_limited' }],
    ['a 500', { status: 500, code: 'internal_error' }],
    ["a Wi-Fi portal's page", '<html>Accept our terms</html>'],
  ])('keeps both actions after %s', async (_description, data) => {
    await queueMorningShift();
    interceptNextRequest(() =>
      Promise.reject(Object.assign(new Error('failed'), { response: { data } })),
    );

    await syncClockQueue();

    expect(useClockQueueStore.getState().pendingEntries).toHaveLength(2);
  });

  it('records two shifts exactly when they arrive after the auto-close time', async () => {
    await queueMorningShift();
    await fixture.setTime('13:00');
    await queue.toggleClock();
    await fixture.setTime('15:00');
    await queue.toggleClock();
    await fixture.setTime('08:00', TOMORROW);

    await syncClockQueue();

    expect((await fixture.listShifts()).map((shift) => shift.netMinutes).sort()).toEqual([
      120, 180,
    ]);
  });

  it('refuses nothing when the watch has sent the same clock-out without its position', async () => {
    await queue.toggleClock();
    await syncClockQueue();
    await fixture.setTime('12:00');
    const watchCopy = await queue.toggleClock(Promise.resolve({ lat: 44, lng: -70 }));
    await createClockAction(watchCopy);

    await syncClockQueue();

    expect(useClockQueueStore.getState()).toEqual(EMPTY_QUEUE);
  });

  it('stores the shift in the offline cache by the time its action leaves the queue', async () => {
    const { shiftId } = await queue.toggleClock();
    await queue.restartApp();

    await syncClockQueue();

    expect(await AsyncStorage.getItem('respruce.queries')).toContain(shiftId);
  });
});

describe('enqueueClockAction', () => {
  it('sorts a clock-out that was added first after its clock-in', async () => {
    const clockIn = buildClockIn('Sorting', WAREHOUSE_POSITION);
    await fixture.setTime('12:00');
    await enqueueClockAction(
      queue.userId,
      buildClockOut({ id: clockIn.shiftId, clockIn: clockIn.occurredAt }),
    );

    await enqueueClockAction(queue.userId, clockIn);

    await syncClockQueue();
    expect(await fixture.listShifts()).toMatchObject(CLOSED_SHIFTS);
  });

  it('saves a clock-out before its position arrives', async () => {
    const clockOut = await queueMorningShift(createDeferred().promise);

    expect(await AsyncStorage.getItem('respruce.clockQueue')).toContain(clockOut.id);
  });

  it('sends a clock-out with a position that arrives during the sync', async () => {
    const position = createDeferred();
    await queueMorningShift(position.promise);
    interceptNextRequest((config, sendRequest) =>
      sendRequest(config).finally(() =>
        setTimeout(() => position.resolve({ lat: 44, lng: -70 }), 50),
      ),
    );

    await syncClockQueue();

    expect(await fixture.listShifts()).toMatchObject([{ outLat: 44 }]);
  });

  it('still sends an action that storage refused', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(queue.toggleClock()).rejects.toThrow('disk is full');

    await syncClockQueue();

    expect(await fixture.listShifts()).toHaveLength(1);
  });
});

describe('getClockState', () => {
  it('counts a shift once when the server has it and its action is still queued', async () => {
    await queue.toggleClock();
    await syncClockQueue();
    await fixture.setTime('12:00');
    await queue.toggleClock();
    queue.setDeviceState({ interceptRequest: interceptUrl('/clock-actions', loseResponse) });
    await syncClockQueue();

    await queue.fetchTimesheet();

    expect(getClockState(queue.userId)).toMatchObject({ allTimeMinutes: 180, shiftCount: 1 });
  });

  it('ignores a slow timesheet response from before the clock-in', async () => {
    const responseDelivery = createDeferred();
    interceptNextRequest(async (config, sendRequest) => {
      const staleResponse = await sendRequest(config);
      await queue.toggleClock();
      await syncClockQueue();
      setTimeout(responseDelivery.resolve);
      return staleResponse;
    });

    await Promise.all([queue.fetchTimesheet(), responseDelivery.promise]);

    expect(getClockState(queue.userId).openShift).not.toBeNull();
  });

  it('starts a new week at 0 without a request', async () => {
    await queueMorningShift();

    await fixture.setTime('00:00', '2027-01-17');

    expect(getClockState(queue.userId)).toMatchObject({ weekMinutes: 0, monthMinutes: 180 });
  });
});

describe('discardClockActions', () => {
  it("keeps other accounts' actions", async () => {
    await queueMorningShift();
    await enqueueClockAction('other-user', buildClockIn('Sorting', WAREHOUSE_POSITION));

    await discardClockActions(queue.userId);

    expect(useClockQueueStore.getState().pendingEntries).toMatchObject([{ userId: 'other-user' }]);
  });
});
