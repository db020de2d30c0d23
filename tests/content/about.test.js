import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

describe('About', () => {
  it("shows the server's story and impact numbers", async () => {
    await server.call('completeOrganization');

    await renderApp(server, { path: 'about' });

    expect(await screen.findByText('We give old electronics a second life.')).toBeOnTheScreen();
    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  it('dials the phone number without its extension', async () => {
    await server.call('completeOrganization', { phone: '(207) 555-0100 ext. 2' });
    const { device } = await renderApp(server, { path: 'about' });

    await pressButton(/^Call/);

    expect(device.linking.openedUrls).toEqual(['tel:2075550100']);
  });

  it('leaves out the sections that staff have not filled in', async () => {
    await renderApp(server, { path: 'about' });

    await screen.findByText("A second life for Maine's electronics");
    expect(screen.queryByText(/^(Our story|Our impact|Get in touch)$/)).not.toBeOnTheScreen();
  });
});
