import { screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../dev/fakeLinking';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

function openPermissions(deviceState) {
  return renderApp(server, { path: 'settings/permissions', deviceState });
}

describe('Permissions', () => {
  it.each([
    [{ locationPermission: 'approximate' }, 'Location: Approximate'],
    [{ notificationPermission: 'denied' }, 'Notifications: Not allowed'],
  ])('shows %j as "%s"', async (deviceState, expectedLabel) => {
    await openPermissions(deviceState);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('asks for a permission that has not been requested', async () => {
    await openPermissions();

    await pressButton('Allow notifications');

    expect(await screen.findByLabelText('Notifications: Allowed')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { device } = await openPermissions();

    await pressButton('Open system settings');

    expect(device.linking.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('refreshes a status on return to the foreground', async () => {
    const app = await openPermissions({ locationPermission: 'denied' });
    await screen.findByLabelText('Location: Not allowed');

    await app.setDeviceState({ locationPermission: 'granted' });
    await app.returnToForeground();

    expect(await screen.findByLabelText('Location: Allowed')).toBeOnTheScreen();
  });
});
