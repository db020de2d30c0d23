import { screen } from '@testing-library/react-native';
import { signOut } from '../account/accountActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('signing out deletes the last shared PDF', async () => {
  const session = await server.call('createSignedInUser');
  const { device } = await renderApp(server, { session, path: 'settings' });
  await screen.findByRole('heading', { name: 'Settings' });
  await device.sharing.sharePdf({ url: `${server.url}/downloads/1`, fileName: 'receipt.pdf' });

  await signOut();

  expect(device.sharing.sharedItems).toEqual([]);
});
