import { createFakePermission } from './fakePermission';

/**
 * Keeps `scheduledNotifications` and `presentedNotifications` in `deviceState`. Setting
 * `tappedNotification` there taps one; set before launch, it is the tap that starts the app.
 */
export function createFakeNotifications(deviceState) {
  const getList = (stateKey) => deviceState.getState()[stateKey] ?? [];

  function removeNotification(id) {
    for (const stateKey of ['scheduledNotifications', 'presentedNotifications']) {
      deviceState.setState({ [stateKey]: getList(stateKey).filter((entry) => entry.id !== id) });
    }
  }

  return {
    ...createFakePermission(deviceState, 'notificationPermission'),
    async schedule({ date, ...content }) {
      const stateKey = date ? 'scheduledNotifications' : 'presentedNotifications';
      const notification = { ...content, date: date ? new Date(date) : undefined };
      removeNotification(content.id);
      deviceState.setState({ [stateKey]: [...getList(stateKey), notification] });
    },
    cancel: async (id) => removeNotification(id),
    listScheduled: async () => getList('scheduledNotifications'),
    listPresented: async () => getList('presentedNotifications'),
    watchTaps(listener) {
      function consumeTap() {
        const { tappedNotification } = deviceState.getState();
        if (!tappedNotification) return;
        deviceState.setState({ tappedNotification: null });
        removeNotification(tappedNotification.id);
        listener(tappedNotification);
      }

      consumeTap();
      return deviceState.subscribe(consumeTap);
    },
  };
}
