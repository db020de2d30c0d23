import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../package.json';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressRadio } from '../support/userActions';

const server = setUpTestServer();

async function openSignedInSettings(deviceState) {
  const session = await server.call('createSignedInUser');
  const app = await renderApp(server, { session, deviceState, path: 'settings' });
  await screen.findByRole('switch', { name: 'News' });
  return app;
}

describe('notification preferences', () => {
  it.each(['Events', 'News', 'Shifts', 'Equipment'])('saves %s as off', async (name) => {
    const { user } = await openSignedInSettings();

    await user.press(screen.getByRole('switch', { name }));

    const allOn = { events: true, news: true, shifts: true, equipment: true };
    await waitFor(async () => {
      const rows = await server.call('selectRows', 'notificationPreferences');
      expect(rows).toMatchObject([{ ...allOn, [name.toLowerCase()]: false }]);
    });
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it('reverts a change that cannot be saved', async () => {
    const { user, setDeviceState } = await openSignedInSettings();
    await setDeviceState({ isOnline: false });

    await user.press(screen.getByRole('switch', { name: 'News' }));

    expect(await screen.findByText(/That change wasn't saved/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'News', checked: true })).toBeOnTheScreen();
  });

  it('turns the switches off with a note when notifications are denied', async () => {
    await openSignedInSettings({ notificationPermission: 'denied' });

    expect(await screen.findByText('Notifications are off on this device')).toBeOnTheScreen();
    expect(screen.getAllByRole('switch', { checked: false, disabled: true })).toHaveLength(4);
  });

  it('restores the switches once notifications are allowed again', async () => {
    const app = await openSignedInSettings({ notificationPermission: 'denied' });

    await app.setDeviceState({ notificationPermission: 'granted' });
    await app.returnToForeground();

    expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(4);
  });

  it('offers a guest sign-in instead of switches', async () => {
    await renderApp(server, { path: 'settings' });

    expect(await screen.findByText('Sign in for updates')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('keeps the dark appearance after a restart', async () => {
    const { restartApp } = await renderApp(server, { path: 'settings' });
    await pressRadio('Dark');

    await restartApp('settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('shows the version', async () => {
    await renderApp(server, { path: 'settings' });

    expect(await screen.findByText(`Respruce · Version ${version}`)).toBeOnTheScreen();
  });
});
