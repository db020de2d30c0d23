import { screen } from '@testing-library/react-native';
import { loseResponse } from '../support/interceptors';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton, pressRadio } from '../support/userActions';

const server = setUpTestServer();

async function fillApplication(email = 'hannah@example.org') {
  const app = await renderApp(server, { path: 'volunteer' });
  await pressButton('Apply');
  await fillField('Full name', 'Hannah Doucette');
  await fillField('E-mail', email);
  return app;
}

describe('applying from the signed-out Volunteer tab', () => {
  it('sends the name, address, role and message', async () => {
    await fillApplication();
    await pressRadio('Member');
    await fillField('Message (optional)', 'I run a homework club.');

    await pressButton('Send application');

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
    expect(await server.call('selectRows', 'applications')).toMatchObject([
      {
        displayName: 'Hannah Doucette',
        email: 'hannah@example.org',
        role: 'member',
        message: 'I run a homework club.',
      },
    ]);
  });

  it('marks an invalid address and sends nothing', async () => {
    await fillApplication('hannah@');

    await pressButton('Send application');

    expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
    expect(await server.call('selectRows', 'applications')).toEqual([]);
  });

  it('stores one application when the first response is lost', async () => {
    const { setDeviceState } = await fillApplication();
    await setDeviceState({ interceptRequest: loseResponse });
    await pressButton('Send application');
    await screen.findByText(/We can't reach Respruce/);
    await setDeviceState({ interceptRequest: null });

    await pressButton('Send application');

    await screen.findByText('Application sent');
    expect(await server.call('selectRows', 'applications')).toHaveLength(1);
  });

  it('asks before it discards a filled form', async () => {
    await fillApplication();

    await pressButton('Back');

    expect(await screen.findByText('Discard your application?')).toBeOnTheScreen();
  });
});
