import { calculateShiftMinutes, MINUTE_MS, sumNetMinutes } from '@respruce/rules';
import * as fc from 'fast-check';
import { enqueueClockAction, syncClockQueue } from '../../services/clockQueue';
import { getClockState } from '../../services/clockState';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { interceptUrl, loseRequest, loseResponse } from '../support/interceptors';
import { launchQueue } from './launchQueue';
import { setUpTimeClock } from './setUpTimeClock';

const { server, setTime } = setUpTimeClock();
const RUN_OPTIONS = { seed: 20270112, numRuns: 20, endOnFailure: true };

const NETWORK_BEHAVIORS = {
  deliver: (config, sendRequest) => sendRequest(config),
  deliverTwice: (config, sendRequest) => sendRequest(config).then(() => sendRequest(config)),
  loseRequest,
  loseResponse,
};

const OPERATIONS = {
  async toggleClock({ queue, actions }) {
    actions.push(await queue.toggleClock());
  },
  async syncQueue({ queue }, { behaviorNames }) {
    const remainingNames = [...behaviorNames];
    const interceptRequest = interceptUrl('/clock-actions', (config, sendRequest) =>
      NETWORK_BEHAVIORS[remainingNames.shift() ?? 'deliver'](config, sendRequest),
    );
    queue.setDeviceState({ interceptRequest });
    await syncClockQueue();
    queue.setDeviceState({ interceptRequest: null });
  },
  async repeatAction({ queue, actions }, { actionIndex }) {
    if (actions.length === 0) return;
    await enqueueClockAction(queue.userId, actions[actionIndex % actions.length]);
  },
  async expireSession({ queue }) {
    await queue.revokeSessions();
    await syncClockQueue();
    await queue.signInAgain();
  },
  restartApp: ({ queue }) => queue.restartApp(),
  fetchTimesheet: ({ queue }) => queue.fetchTimesheet(),
};

function createStepsArbitrary(delayMinutes) {
  const step = fc.record({
    delayMinutes,
    name: fc.constantFrom('toggleClock', 'toggleClock', 'syncQueue', ...Object.keys(OPERATIONS)),
    behaviorNames: fc.array(fc.constantFrom(...Object.keys(NETWORK_BEHAVIORS)), { maxLength: 3 }),
    actionIndex: fc.nat(24),
  });
  return fc.array(step, { minLength: 12, maxLength: 24 });
}

/** Runs `steps` as a new user, then syncs over a healthy network. */
async function runSteps(steps, checkStep) {
  await setTime('09:00');
  const run = {
    queue: await launchQueue(server, await server.call('createSignedInUser')),
    actions: [],
  };
  for (const step of steps) {
    await server.setTime(Date.now() + step.delayMinutes * MINUTE_MS);
    await OPERATIONS[step.name](run, step);
    checkStep?.(run);
  }
  await syncClockQueue();

  const conditions = { userId: run.queue.userId };
  return {
    ...run,
    appliedActions: await server.call('selectRows', 'clockActions', conditions),
    refusedActions: useClockQueueStore.getState().refusedEntries.map(({ action }) => action),
    shifts: await server.call('selectRows', 'shifts', conditions),
  };
}

function sumClockedMinutes(actions) {
  const findClockIn = ({ shiftId }) =>
    actions.find((action) => action.shiftId === shiftId && action.type === 'clock_in');
  return sumNetMinutes(
    actions
      .filter(({ type }) => type === 'clock_out')
      .map((clockOut) =>
        calculateShiftMinutes(
          new Date(findClockIn(clockOut).occurredAt),
          new Date(clockOut.occurredAt),
        ),
      ),
  );
}

function listSortedIds(actions) {
  return actions.map(({ id }) => id).sort();
}

describe('The clock queue, under lost responses, repeats, restarts and 401s', () => {
  it('shows and records exactly the clocked time within one day', async () => {
    function checkDisplayedTotal({ queue, actions }) {
      expect(getClockState(queue.userId).allTimeMinutes).toBe(sumClockedMinutes(actions));
    }

    const property = fc.asyncProperty(
      createStepsArbitrary(fc.constantFrom(0, 0, 7, 30)),
      async (steps) => {
        const { actions, appliedActions, shifts } = await runSteps(steps, checkDisplayedTotal);

        expect(listSortedIds(appliedActions)).toEqual(listSortedIds(actions));
        expect(sumNetMinutes(shifts)).toBe(sumClockedMinutes(actions));
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('applies each action once or refuses it visibly over several days', async () => {
    let refusalCount = 0;
    const property = fc.asyncProperty(
      createStepsArbitrary(fc.constantFrom(0, 20, 200, 400, 900)),
      async (steps) => {
        const { actions, appliedActions, refusedActions, shifts } = await runSteps(steps);
        refusalCount += refusedActions.length;

        expect(listSortedIds([...appliedActions, ...refusedActions])).toEqual(
          listSortedIds(actions),
        );
        expect(sumNetMinutes(shifts.filter(({ status }) => status === 'closed'))).toBe(
          sumClockedMinutes(appliedActions),
        );
      },
    );

    await fc.assert(property, RUN_OPTIONS);
    expect(refusalCount).toBeGreaterThan(0);
  });
});
