import { requireNativeModule } from 'expo';

// Defined in modules/shift-surfaces/ShiftSurfaces.swift.
const getNativeModule = () => requireNativeModule('ShiftSurfaces');

export const appleShiftSurfaces = {
  saveSession: (session) => getNativeModule().saveSession(JSON.stringify(session)),
  clearSession: () => getNativeModule().clearSession(),
  listOutboxEntries: async () => JSON.parse(await getNativeModule().listOutboxEntries()),
  deleteOutboxEntry: (actionId) => getNativeModule().deleteOutboxEntry(actionId),

  // Swift handles the Clock out button itself, and its action arrives through the outbox.
  registerHandlers({ onRefresh }) {
    getNativeModule().addListener('onOutboxChange', onRefresh);
  },
};
