import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function launchFromTap(tappedNotification, session) {
  return renderApp(server, { session, deviceState: { tappedNotification } });
}

describe('a tap on a notification', () => {
  it('opens its record from a cold start', async () => {
    const session = await server.call('createSignedInUser');
    const { id } = await server.call('createEquipmentRequest', { userId: session.user.id });

    await launchFromTap({ id: 'reminder', path: `equipment-requests/${id}` }, session);

    expect(await screen.findByText('An after-school coding club.')).toBeOnTheScreen();
  });

  it('opens its screen while the app is running', async () => {
    const { device, setDeviceState } = await renderApp(server, {
      deviceState: { notificationPermission: 'granted' },
    });
    await device.push.fireTestPayload({ path: 'accepted-items' });
    const [tappedNotification] = await device.notifications.listPresented();

    await setDeviceState({ tappedNotification });

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('closes the open screen when its path is a tab', async () => {
    const { setDeviceState } = await renderApp(server, { path: 'settings/privacy' });
    await screen.findByText('Data credits');

    await setDeviceState({ tappedNotification: { id: 'reminder', path: 'volunteer' } });

    expect(await screen.findByRole('tab', { name: 'Volunteer', selected: true })).toBeOnTheScreen();
    expect(
      screen.queryByText('Data credits', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('marks it as read', async () => {
    const session = await server.call('createSignedInUser');
    const { id, path } = await server.call('createNotification', { userId: session.user.id });

    await launchFromTap({ id: `push:${id}`, path }, session);

    await waitFor(async () =>
      expect(await server.call('selectRows', 'notifications', { readAt: null })).toEqual([]),
    );
  });

  it('opens Sign in for a guest when its screen needs an account', async () => {
    await launchFromTap({ id: 'reminder', path: 'equipment-requests' });

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('opens Notifications when its path is unknown', async () => {
    await launchFromTap({ id: 'reminder', path: 'unknown/42' });

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
