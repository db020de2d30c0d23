import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openRequest(overrides) {
  const session = await server.call('createSignedInUser');
  const { id } = await server.call('createEquipmentRequest', {
    userId: session.user.id,
    ...overrides,
  });
  const app = await renderApp(server, { session, path: 'equipment-requests' });
  await app.user.press(await screen.findByText('12 × Laptops'));
  await screen.findByText('An after-school coding club.');
  return { ...app, id };
}

describe('Equipment requests', () => {
  it('offers a closed account no new request', async () => {
    const session = await server.call('createSignedInUser', { accountStatus: 'closed' });

    await renderApp(server, { session, path: 'equipment-requests' });

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New request' })).not.toBeOnTheScreen();
  });

  it('lists a request as Cancelled after its cancellation', async () => {
    const { user } = await openRequest();

    await user.press(screen.getByText('Cancel request'));
    await user.press(await screen.findByText('Yes, cancel'));
    await screen.findByText('Request canceled.');
    await user.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  });

  it('explains a cancellation that conflicts with an approval', async () => {
    const { user, id, setDeviceState } = await openRequest();
    await setDeviceState({
      async interceptRequest(config, sendRequest) {
        if (config.url.endsWith('/cancel')) {
          await server.call('decideEquipmentRequest', id, { status: 'approved' });
        }
        return sendRequest(config);
      },
    });

    await user.press(screen.getByText('Cancel request'));
    await user.press(await screen.findByText('Yes, cancel'));

    expect(await screen.findByText(/have just decided/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Approved, done')).toBeOnTheScreen();
  });

  it('has no Cancel button once the request is approved', async () => {
    await openRequest({ status: 'approved' });

    expect(screen.queryByText('Cancel request')).not.toBeOnTheScreen();
  });

  it('shows the reason for a declined request', async () => {
    await openRequest({ status: 'declined', staffNote: 'We have none in stock.' });

    expect(screen.getByText('We have none in stock.')).toBeOnTheScreen();
  });

  it('opens a listed request after an offline restart', async () => {
    const { id, setDeviceState, restartApp } = await openRequest();
    await setDeviceState({ isOnline: false });

    await restartApp(`equipment-requests/${id}`);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('An after-school coding club.')).toBeOnTheScreen();
  });
});
