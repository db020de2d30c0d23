import { act, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';
import { endSession } from '../../services/session';
import { interceptUrl, loseRequest } from '../support/interceptors';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

/** Launches signed in and waits for the first sync to finish. */
async function launchRegisteredApp(deviceState) {
  const session = await server.call('createSignedInUser');
  const app = await renderApp(server, { session, deviceState, path: 'settings/privacy' });
  await waitFor(() => expect(app.device.push.registeredTokens).toHaveLength(1));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  const addNotification = () =>
    server.call('createNotification', { userId: session.user.id, title: 'Consoles welcome' });
  return { ...app, addNotification };
}

async function listAlertTitles(device) {
  return (await device.notifications.listPresented()).map(({ title }) => title);
}

describe('registration', () => {
  it("stores the device's token on the server", async () => {
    const { device } = await launchRegisteredApp();

    const rows = await server.call('selectRows', 'notificationPreferences');
    expect(rows).toMatchObject([{ pushToken: device.push.registeredTokens[0] }]);
  });

  it('is not repeated after a restart', async () => {
    const { device, addNotification, restartApp } = await launchRegisteredApp();
    await addNotification();

    await restartApp('settings/privacy');
    await waitFor(async () => expect(await listAlertTitles(device)).toHaveLength(1));

    expect(device.push.registeredTokens).toHaveLength(1);
  });

  it('starts the background task for a guest without asking for permission', async () => {
    const { device } = await renderApp(server, { path: 'settings/privacy' });

    await waitFor(() => expect(device.state.getState().isBackgroundTaskStarted).toBe(true));
    expect(await device.notifications.getPermission()).toBe('undetermined');
  });
});

describe('delivery', () => {
  it('raises an alert on return to the foreground', async () => {
    const { device, addNotification, returnToForeground } = await launchRegisteredApp();
    await addNotification();

    await returnToForeground();

    await waitFor(async () => expect(await listAlertTitles(device)).toEqual(['Consoles welcome']));
  });

  it('passes a notification to onReceive once over two background runs', async () => {
    const { device, addNotification } = await launchRegisteredApp();
    const handler = jest.fn();
    device.push.onReceive(handler);
    const { id } = await addNotification();

    await device.backgroundTask.run();
    await device.backgroundTask.run();

    expect(handler.mock.calls).toMatchObject([[{ id }]]);
  });

  it('keeps one alert when the first acknowledgement is lost', async () => {
    const { device, addNotification, setDeviceState } = await launchRegisteredApp({
      interceptRequest: interceptUrl('/notifications/delivered', loseRequest),
    });
    await addNotification();
    await expect(device.backgroundTask.run()).rejects.toThrow('timeout');
    await setDeviceState({ interceptRequest: null });

    await device.backgroundTask.run();

    expect(await listAlertTitles(device)).toEqual(['Consoles welcome']);
  });

  it('raises no alert when permission is denied', async () => {
    const { device, addNotification } = await launchRegisteredApp({
      notificationPermission: 'denied',
    });
    await addNotification();

    await device.backgroundTask.run();

    expect(await listAlertTitles(device)).toEqual([]);
  });
});

describe('sign-out', () => {
  it("removes the account's alerts and keeps other reminders", async () => {
    const { device, addNotification } = await launchRegisteredApp();
    await addNotification();
    await device.backgroundTask.run();
    await device.notifications.schedule({ id: 'reminder', title: 'Collection day tomorrow' });

    await act(() => endSession('signed_out'));

    await waitFor(async () =>
      expect(await listAlertTitles(device)).toEqual(['Collection day tomorrow']),
    );
  });

  it('discards a response that arrives after it', async () => {
    const { device, addNotification, setDeviceState } = await launchRegisteredApp();
    await addNotification();
    await setDeviceState({
      async interceptRequest(config, sendRequest) {
        const response = await sendRequest(config);
        if (config.url === '/notifications/undelivered') await endSession('signed_out');
        return response;
      },
    });
    const handler = jest.fn();
    device.push.onReceive(handler);

    await device.backgroundTask.run();

    expect(handler).not.toHaveBeenCalled();
  });
});
