import { screen } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { queryClient } from '../../services/queryCache';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function ThrowingView() {
  throw new Error('render failed');
}

function openDropOffWithMap(MapView) {
  return renderApp(server, { path: 'drop-off', adapters: { map: { isAvailable: true, MapView } } });
}

async function pressStartAgain(user) {
  await user.press(await screen.findByRole('button', { name: 'Start again' }));
}

// React logs each error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('the error boundary', () => {
  it('restarts at Home instead of the deep link that crashed', async () => {
    const { user } = await openDropOffWithMap(ThrowingView);

    await pressStartAgain(user);

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('catches an error in a portal', async () => {
    await openDropOffWithMap(() => (
      <Portal>
        <ThrowingView />
      </Portal>
    ));

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('keeps the offline cache after one crash', async () => {
    await server.call('createLocation', { name: 'Near Depot' });
    const map = { isAvailable: true, MapView: ThrowingView };
    const { user, setDeviceState } = await renderApp(server, { adapters: { map } });
    await screen.findByText('Near Depot');
    await setDeviceState({ isOnline: false });

    await user.press(screen.getByRole('tab', { name: 'Drop-off' }));
    await pressStartAgain(user);

    expect(await screen.findByText('Near Depot')).toBeOnTheScreen();
  });

  it('recovers from a cached response that crashes at each launch', async () => {
    await server.call('createLocation', { name: 'Near Depot' });
    const { user, restartApp } = await renderApp(server);
    await screen.findByText('Near Depot');
    queryClient.setQueryData(['locations'], [null]);
    await restartApp();

    await pressStartAgain(user);
    await pressStartAgain(user);

    expect(await screen.findByText('Near Depot')).toBeOnTheScreen();
  });
});
