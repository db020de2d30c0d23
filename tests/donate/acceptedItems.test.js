import { screen } from '@testing-library/react-native';
import { loseRequest } from '../support/interceptors';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openAcceptedItems() {
  const app = await renderApp(server, { path: 'accepted-items' });
  await screen.findByText('Laptops');
  return app;
}

describe('Accepted items', () => {
  it('narrows the list to the category of a brand', async () => {
    await openAcceptedItems();

    await fillField('Search accepted items', 'Xbox');

    expect(screen.getByText('Game consoles')).toBeOnTheScreen();
    expect(screen.queryByText('Laptops')).not.toBeOnTheScreen();
  });

  it('says that an unknown item is not on the list', async () => {
    await openAcceptedItems();

    await fillField('Search accepted items', 'mattress');

    expect(screen.getByText('Not on our list')).toBeOnTheScreen();
  });

  it("shows a category's note when its row is pressed", async () => {
    await openAcceptedItems();

    await pressButton(/Batteries/);

    expect(screen.getByText(/Tape the contacts/)).toBeOnTheScreen();
  });

  it('shows the cached list under the Offline banner after two offline restarts', async () => {
    const { setDeviceState, restartApp } = await openAcceptedItems();
    await setDeviceState({ isOnline: false });
    await restartApp('accepted-items');
    await screen.findByText('Offline');

    await restartApp('accepted-items');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Laptops')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure with no cache', async () => {
    const { setDeviceState } = await renderApp(server, {
      path: 'accepted-items',
      deviceState: { interceptRequest: loseRequest },
    });
    await screen.findByText("We couldn't load this");
    await setDeviceState({ interceptRequest: null });

    await pressButton('Retry');

    expect(await screen.findByText('Laptops')).toBeOnTheScreen();
  });
});
