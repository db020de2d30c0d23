import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openNotifications(titles) {
  const session = await server.call('createSignedInUser');
  for (const title of titles) {
    await server.call('createNotification', { userId: session.user.id, title });
  }
  return renderApp(server, { session, path: 'notifications' });
}

describe("Home's bell", () => {
  it('explains sign-in to a guest', async () => {
    const { user } = await renderApp(server);

    await user.press(await screen.findByLabelText('Notifications'));

    expect(await screen.findByText('Sign in for updates')).toBeOnTheScreen();
  });

  it('counts a notification that arrived while the app was in the background', async () => {
    const session = await server.call('createSignedInUser');
    const { returnToForeground } = await renderApp(server, { session });
    await screen.findByLabelText('Notifications');
    await server.call('createNotification', { userId: session.user.id });

    await returnToForeground();

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  it('says "Nothing yet" when there are none', async () => {
    await openNotifications([]);

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });

  it("opens a notification's screen when it is pressed", async () => {
    const { user } = await openNotifications(['Consoles welcome']);

    await user.press(await screen.findByText('Consoles welcome'));

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('marks only the pressed notification as read', async () => {
    const { user } = await openNotifications(['First', 'Second']);

    await user.press(await screen.findByText('First'));

    await waitFor(async () => {
      const unreadRows = await server.call('selectRows', 'notifications', { readAt: null });
      expect(unreadRows).toMatchObject([{ title: 'Second' }]);
    });
  });

  it('removes every New mark on "Mark all as read"', async () => {
    await openNotifications(['First', 'Second']);
    await screen.findAllByText('New');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryAllByText('New').length).toBe(0));
  });

  it('shows the cached list under the Offline banner', async () => {
    const { setDeviceState, restartApp } = await openNotifications(['First']);
    await screen.findByText('First');
    await setDeviceState({ isOnline: false });

    await restartApp('notifications');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});
