import { act, screen } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { Linking } from 'react-native';
import { PASSWORD, submitPassword } from '../account/accountActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function receiveUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
}

describe('a deep link that launches the app', () => {
  it('opens its screen over Home', async () => {
    await renderApp(server, { path: 'data-security' });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('opens when the system takes a second to report it', async () => {
    Linking.getInitialURL.mockImplementationOnce(() => delay(1000, 'respruce://volunteer'));

    await renderApp(server);

    expect(await screen.findByRole('tab', { name: 'Volunteer', selected: true })).toBeOnTheScreen();
  });

  it('opens Sign in for a guest when its screen requires a session', async () => {
    await renderApp(server, { path: 'badge' });

    expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  it('continues to its screen after the guest signs in', async () => {
    const { email } = await server.call('createUser', { password: PASSWORD });
    await renderApp(server, { path: 'shifts' });

    await submitPassword(email);

    expect(await screen.findByRole('heading', { name: 'Shift history' })).toBeOnTheScreen();
  });

  it.each([
    ['an unknown path', 'unknown/42'],
    ['the name of a route that has no path', 'ReceiptForm'],
    ['a tab that only tablets have', 'library'],
  ])('opens Home for %s', async (_description, path) => {
    await renderApp(server, { path });

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});

describe('a deep link while the app is running', () => {
  beforeEach(async () => {
    await renderApp(server, { path: 'settings' });
    await screen.findByRole('heading', { name: 'Settings' });
  });

  it('opens its screen', async () => {
    await receiveUrl('respruce://events');

    expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  });

  it('opens Sign in for a guest when its screen requires a session', async () => {
    await receiveUrl('respruce://shifts');

    expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  it('leaves the screen open when its path is unknown', async () => {
    await receiveUrl('respruce://unknown/42');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
