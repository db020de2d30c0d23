import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { deleteAccount, signOut } from './accountActions';

const server = setUpTestServer();

const listSessions = () => server.call('selectRows', 'sessions');

async function openSettings(profile = {}) {
  const session = await server.call('createSignedInUser', profile);
  const app = await renderApp(server, { session, path: 'more' });
  await pressButton(/^Settings/);
  return app;
}

describe('signing out', () => {
  it('revokes the session on the server', async () => {
    await openSettings();

    await signOut();

    await waitFor(async () => expect(await listSessions()).toEqual([]));
  });

  it('works with no connection', async () => {
    const { setDeviceState, restartApp } = await openSettings();
    await setDeviceState({ isOnline: false });

    await signOut();
    await restartApp('more');

    expect(await screen.findByText('Volunteer or member?')).toBeOnTheScreen();
  });

  it('revokes the session on reconnect after an offline sign-out and a restart', async () => {
    const { setDeviceState, restartApp } = await openSettings();
    await setDeviceState({ isOnline: false });
    await signOut();
    await restartApp('more');
    await screen.findByText('Volunteer or member?');
    expect(await listSessions()).toHaveLength(1);

    await setDeviceState({ isOnline: true });

    await waitFor(async () => expect(await listSessions()).toEqual([]));
  });
});

describe('deleting the account', () => {
  it('says first that the organization keeps the shift history', async () => {
    await openSettings();

    await pressButton(/^Delete account/);

    expect(await screen.findByText(/keeps your shift history/)).toBeOnTheScreen();
  });

  it('removes the profile from the server', async () => {
    await openSettings();

    await deleteAccount();

    expect(await server.call('selectRows', 'users')).toMatchObject([{ email: null }]);
  });

  it('tells the last staff account why it cannot', async () => {
    await openSettings({ role: 'staff' });

    await pressButton(/^Delete account/);
    await pressButton('Delete');

    expect(await screen.findByText(/Yours is the only staff account/)).toBeOnTheScreen();
  });

  it('stays signed in when there is no connection', async () => {
    const { device, setDeviceState } = await openSettings();
    await setDeviceState({ isOnline: false });

    await pressButton(/^Delete account/);
    await pressButton('Delete');

    expect(await screen.findAllByText(/We can't reach Respruce/)).not.toHaveLength(0);
    expect(await device.secureStore.getItem('sessionToken')).not.toBeNull();
  });
});
