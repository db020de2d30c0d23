import { screen } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

function ThrowingView() {
  throw new Error('render failed');
}

function openDropOffWithMap(MapView) {
  return renderApp(server, { path: 'drop-off', adapters: { map: { isAvailable: true, MapView } } });
}

async function pressStartAgain() {
  await pressButton('Start again');
}

async function crashWhileOffline(crashCount) {
  const map = { isAvailable: true, MapView: ThrowingView };
  const { user, setDeviceState } = await renderApp(server, { adapters: { map } });
  await screen.findByText('Near Depot');
  await setDeviceState({ isOnline: false });
  for (let index = 0; index < crashCount; index += 1) {
    await user.press(await screen.findByRole('tab', { name: 'Drop-off' }));
    await pressStartAgain();
  }
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await server.call('createLocation', { name: 'Near Depot' });
});

describe('the error boundary', () => {
  it('restarts at Home instead of the deep link that crashed', async () => {
    await openDropOffWithMap(ThrowingView);

    await pressStartAgain();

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

  it('keeps cached responses after one crash', async () => {
    await crashWhileOffline(1);

    expect(await screen.findByText('Near Depot')).toBeOnTheScreen();
  });

  it('clears cached responses after a second crash', async () => {
    await crashWhileOffline(2);

    expect(await screen.findByText("We couldn't load the sites")).toBeOnTheScreen();
  });
});
