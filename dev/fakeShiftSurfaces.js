import { buildClockOut } from '../utils/clockActions';

/** Records what the app publishes. The methods after `registerHandlers` act as the system does. */
export function createFakeShiftSurfaces() {
  let session = null;
  let outboxEntries = [];
  let handlers;

  function getShownShift() {
    return { userId: session.credentials.userId, shift: session.snapshot.summary.openShift };
  }

  return {
    async saveSession(newSession) {
      session = newSession;
    },
    async clearSession() {
      session = null;
    },
    listOutboxEntries: async () => outboxEntries,
    async deleteOutboxEntry(actionId) {
      outboxEntries = outboxEntries.filter(({ action }) => action.id !== actionId);
    },
    registerHandlers(newHandlers) {
      handlers = newHandlers;
    },

    getSession: () => session,
    getShownShift,
    requestRefresh: () => handlers.onRefresh(),
    tapNotificationClockOut: (shownShift = getShownShift()) => handlers.onClockOut(shownShift),
    /** Saves a clock-out to the outbox, as the live activity's button does, and returns it. */
    tapLockScreenClockOut() {
      const { userId, shift } = getShownShift();
      const action = buildClockOut(shift);
      outboxEntries = [...outboxEntries, { userId, action }];
      return action;
    },
  };
}
