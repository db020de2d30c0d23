import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

test.each([
  ['Notifications', 'Notifications'],
  ['Accepted items', 'Accepted items'],
  ['Pickup', 'Request a pickup'],
  ['Fun Finds', 'Fun Finds'],
  ['News', 'News'],
  ['Ask', 'Ask Respruce'],
])('"%s" on Home opens "%s"', async (buttonTitle, expectedHeading) => {
  const { user } = await renderApp(server);

  await user.press(await screen.findByRole('button', { name: new RegExp(`^${buttonTitle}`) }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('"Drop-off" on Home selects its tab', async () => {
  await renderApp(server);

  await pressButton(/^Drop-off/);

  expect(await screen.findByRole('tab', { name: 'Drop-off', selected: true })).toBeOnTheScreen();
});

test.each([
  'My receipts',
  'My pickups',
  'Equipment requests',
  'Events',
  'Newsletters',
  'About us',
  'Data security',
  'Settings',
])('"%s" on More opens the screen with that title', async (title) => {
  const { id } = await server.call('createUser');
  const session = await server.call('createApiSession', id);
  const { user } = await renderApp(server, { path: 'more', session });

  await user.press(await screen.findByRole('button', { name: new RegExp(`^${title}`) }));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  ['Sign in', 'E-mail'],
  ['Apply', 'Full name'],
])('"%s" on More opens its form for a guest', async (buttonName, expectedFieldLabel) => {
  await renderApp(server, { path: 'more' });

  await pressButton(buttonName);

  expect(await screen.findByLabelText(expectedFieldLabel)).toBeOnTheScreen();
});
