import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { renderHoursWidget } from '../../widgets/renderHoursWidget';
import { updateShiftNotification, watchNotificationClockOuts } from './shiftNotification';

// Declared in config/nativeExtensions.js.
const WIDGET_NAME = 'Hours';

async function updateSurfaces(session) {
  await Promise.all([
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (size) => renderHoursWidget(session, size),
    }),
    updateShiftNotification(session),
  ]);
}

export const androidShiftSurfaces = {
  saveSession: updateSurfaces,
  clearSession: () => updateSurfaces(null),

  // Android runs JavaScript for every surface, so actions go straight to the app's queue.
  listOutboxEntries: async () => [],
  deleteOutboxEntry: async () => {},

  registerHandlers({ onRefresh, onClockOut }) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_DELETED') await onRefresh();
    });
    watchNotificationClockOuts(onClockOut);
  },
};
