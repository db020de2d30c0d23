import { waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createPassEnvironment } from '../../server/dev/passCertificate';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const environment = createPassEnvironment();
const server = setUpTestServer(environment);

// Jest's sandbox never emits the process exit event that would remove this directory.
afterAll(() => rmSync(path.dirname(environment.PASS_CERTIFICATE_FILE), { recursive: true }));

describe('Add to wallet', () => {
  it('opens a link that serves the pass without a session token', async () => {
    const session = await server.call('createSignedInUser');
    const { device } = await renderApp(server, { session, path: 'badge' });

    await pressButton('Add to wallet');

    await waitFor(() => expect(device.linking.openedUrls).toHaveLength(1));
    const [url] = device.linking.openedUrls;
    const response = await device.network.httpAdapter({ method: 'get', url });
    expect(response.headers['content-type']).toBe('application/vnd.apple.pkpass');
    expect(url).not.toContain(session.token);
  });
});
