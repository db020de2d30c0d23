import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from './accountActions';

const server = setUpTestServer();

async function fillApplication(email = 'hannah@example.org') {
  const app = await renderApp(server, { path: 'volunteer' });
  await pressButton(app.user, 'Apply');
  await app.user.paste(await screen.findByLabelText('Full name'), 'Hannah Doucette');
  await app.user.paste(screen.getByLabelText('E-mail'), email);
  return app;
}

describe('applying from the signed-out Volunteer tab', () => {
  it('sends the name, address, role and message', async () => {
    const { user } = await fillApplication();
    await user.press(screen.getByRole('radio', { name: 'Member' }));
    await user.paste(screen.getByLabelText('Message (optional)'), 'I run a homework club.');

    await pressButton(user, 'Send application');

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
    const { user } = await fillApplication('hannah@');

    await pressButton(user, 'Send application');

    expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
    expect(await server.call('selectRows', 'applications')).toEqual([]);
  });

  it('stores one application when the first response is lost', async () => {
    const { user, setDeviceState } = await fillApplication();
    const loseResponse = (config, sendRequest) =>
      sendRequest(config).then(() => Promise.reject(new Error('timeout')));
    await setDeviceState({ interceptRequest: loseResponse });
    await pressButton(user, 'Send application');
    await screen.findByText(/We can't reach Respruce/);
    await setDeviceState({ interceptRequest: null });

    await pressButton(user, 'Send application');

    await screen.findByText('Application sent');
    expect(await server.call('selectRows', 'applications')).toHaveLength(1);
  });

  it('asks before it discards a filled form', async () => {
    const { user } = await fillApplication();

    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your application?')).toBeOnTheScreen();
  });
});
