import { act, screen } from '@testing-library/react-native';
import { askAssistant } from '../../services/api/assistant';
import { endSession } from '../../services/session';
import { createDeferred } from '../support/createDeferred';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openChat(options) {
  const app = await renderApp(server, { path: 'ask', ...options });
  await screen.findByText('How can we help?');
  return app;
}

async function sendQuestion(question) {
  await fillField('Your question', question);
  await pressButton('Send');
}

async function openAnsweredChat(options) {
  const app = await openChat(options);
  await sendQuestion('Is it free?');
  await screen.findByText('19 questions left today');
  return app;
}

function findAssistantRequest(device) {
  return device.network.sentRequests.find(({ url }) => url === '/assistant');
}

async function exhaustQuota(device) {
  const deviceId = findAssistantRequest(device).headers['X-Device-Id'];
  await Promise.all(
    Array.from({ length: 19 }, () => askAssistant({ question: 'Is it free?', deviceId })),
  );
}

describe('Ask', () => {
  it('opens the screen for the topic of a suggested question', async () => {
    await openChat();
    await pressButton('What can I donate?');
    await screen.findByText(/Our list includes laptops/);

    await pressButton('Accepted items');

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('shows a card for the site in an answer', async () => {
    await server.call('createLocation');
    await openChat();

    await sendQuestion('Where is the nearest site?');

    expect(await screen.findByText('Bayside Hardware')).toBeOnTheScreen();
  });

  it('sends no token, personal data or exact position', async () => {
    const { device } = await openChat({
      session: await server.call('createSignedInUser'),
    });

    await sendQuestion('Pickup at 12 Elm St, Saco? jo@example.org, 207-555-0142');
    await screen.findByText('19 questions left today');

    const { headers, data } = findAssistantRequest(device);
    expect(JSON.parse(data)).toEqual({
      question: 'Pickup at …, Saco? …, …',
      lat: 43.68,
      lng: -70.37,
    });
    expect(Object.keys(headers).join()).not.toMatch(/authorization|token|cookie/i);
  });

  it('keeps the chat and the count after a restart', async () => {
    const { restartApp } = await openAnsweredChat();

    await restartApp('ask');

    expect(await screen.findByText(/^Drop-off is free/)).toBeOnTheScreen();
    expect(screen.getByText('19 questions left today')).toBeOnTheScreen();
  });

  it('clears the chat but not the count', async () => {
    await openAnsweredChat();

    await pressButton('Clear chat');
    await pressButton('Clear');

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
    expect(screen.getByText('19 questions left today')).toBeOnTheScreen();
  });

  it('restores the count on the next local day', async () => {
    await server.setTime('2027-01-08T23:30:00-05:00');
    const { restartApp } = await openAnsweredChat();

    await server.setTime('2027-01-09T00:00:00-05:00');
    await restartApp('ask');

    expect(await screen.findByText('20 questions left today')).toBeOnTheScreen();
  });

  it('discards an answer that arrives after sign-out', async () => {
    const { setDeviceState } = await openChat({
      session: await server.call('createSignedInUser'),
    });
    const requestRelease = createDeferred();
    await setDeviceState({
      interceptRequest: (config, sendRequest) =>
        requestRelease.promise.then(() => sendRequest(config)),
    });
    await sendQuestion('Is it free?');
    await screen.findByLabelText('Finding an answer');

    await act(() => endSession('signed_out'));
    requestRelease.resolve();

    await screen.findByText('19 questions left today');
    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  it('links to Accepted items when the request fails', async () => {
    await openChat({ deviceState: { isOnline: false } });
    await sendQuestion('Is it free?');
    await screen.findByText(/We can't reach Respruce/);

    await pressButton('See accepted items');

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('answers a failed question on Retry without repeating it', async () => {
    const { setDeviceState } = await openChat({
      deviceState: { isOnline: false },
    });
    await sendQuestion('Is it free?');
    await screen.findByText(/We can't reach Respruce/);
    await setDeviceState({ isOnline: true });

    await pressButton('Retry');

    expect(await screen.findByText(/^Drop-off is free/)).toBeOnTheScreen();
    expect(screen.getAllByText('Is it free?')).toHaveLength(1);
  });

  it('shows "Assistant unavailable" with no Retry after a 429', async () => {
    const { device } = await openAnsweredChat();
    await exhaustQuota(device);

    await sendQuestion('Is my data wiped?');

    await screen.findByText('0 questions left today');
    expect(await screen.findByText('Assistant unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});
