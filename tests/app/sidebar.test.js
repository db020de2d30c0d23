import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp, TABLET_WINDOW } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function listTabLabels() {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map(({ props }) => props.accessibilityLabel);
}

test('a phone has five tabs', async () => {
  await renderApp(server);

  expect(await listTabLabels()).toEqual(['Home', 'Drop-off', 'Ask', 'Volunteer', 'More']);
});

describe('the tablet sidebar', () => {
  it('adds a Newsletters tab', async () => {
    const { user } = await renderApp(server, { window: TABLET_WINDOW });

    await user.press(await screen.findByRole('tab', { name: 'Newsletters' }));

    expect(await screen.findByRole('heading', { name: 'Newsletters' })).toBeOnTheScreen();
  });

  it('closes the open screen when a tab is pressed', async () => {
    const { user } = await renderApp(server, { window: TABLET_WINDOW, path: 'settings' });
    const settingsHeading = await screen.findByRole('heading', { name: 'Settings' });

    await user.press(screen.getByRole('tab', { name: 'Volunteer' }));

    expect(settingsHeading).not.toBeOnTheScreen();
  });

  it('selects Ask while the chat is open', async () => {
    await renderApp(server, { window: TABLET_WINDOW, path: 'ask' });

    expect(await screen.findByRole('tab', { name: 'Ask', selected: true })).toBeOnTheScreen();
  });

  it('falls back to Home when split view removes the Newsletters tab', async () => {
    await renderApp(server, { window: TABLET_WINDOW, path: 'library' });
    await screen.findByRole('tab', { name: 'Newsletters', selected: true });

    await act(async () => Dimensions.set({ window: { ...TABLET_WINDOW, width: 375 } }));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
