import { act, screen } from '@testing-library/react-native';
import { endSession } from '../../services/session';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openChat(options) {
  const app = await renderApp(server, { path: 'ask', ...options });
  await screen.findByText('How can we help?');
  return {
    ...app,
    pressButton: (name) => app.user.press(screen.getByRole('button', { name })),
    async sendQuestion(question) {
      await app.user.paste(screen.getByLabelText('Your question'), question);
      await app.user.press(screen.getByRole('button', { name: 'Send' }));
    },
  };
}

async function openAnsweredChat(options) {
  const chat = await openChat(options);
  await chat.sendQuestion('Is it free?');
  await screen.findByText('19 questions left today');
  return chat;
}

function findAssistantRequest(device) {
  return device.network.sentRequests.find(({ url }) => url === '/assistant');
}

async function exhaustQuota(device) {
  const { headers, data } = findAssistantRequest(device);
  const { post } = require('axios/dist/node/axios.cjs');
  const config = { adapter: 'http', headers: { 'X-Device-Id': headers['X-Device-Id'] } };
  await Promise.all(
    Array.from({ length: 19 }, () => post(`${server.url}/assistant`, JSON.parse(data), config)),
  );
}

describe('Ask', () => {
  it('opens the screen for the topic of a suggested question', async () => {
    const { pressButton } = await openChat();
    await pressButton('What can I donate?');
    await screen.findByText(/Our list includes laptops/);

    await pressButton('Accepted items');

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('shows a card for the site in an answer', async () => {
    await server.call('createLocation');
    const { sendQuestion } = await openChat();

    await sendQuestion('Where is the nearest site?');

    expect(await screen.findByText('Bayside Hardware')).toBeOnTheScreen();
  });

  it('sends no token, personal data or exact position', async () => {
    const { sendQuestion, device } = await openChat({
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
    const { pressButton } = await openAnsweredChat();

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
    const { sendQuestion, setDeviceState } = await openChat({
      session: await server.call('createSignedInUser'),
    });
    let resumeRequests;
    const pause = new Promise((resolve) => {
      resumeRequests = resolve;
    });
    await setDeviceState({
      interceptRequest: (config, sendRequest) => pause.then(() => sendRequest(config)),
    });
    await sendQuestion('Is it free?');
    await screen.findByLabelText('Finding an answer');

    await act(() => endSession('signed_out'));
    resumeRequests();

    await screen.findByText('19 questions left today');
    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  it('links to Accepted items when the request fails', async () => {
    const { sendQuestion, pressButton } = await openChat({ deviceState: { isOnline: false } });
    await sendQuestion('Is it free?');
    await screen.findByText(/We can't reach Respruce/);

    await pressButton('See accepted items');

    expect(await screen.findByLabelText('Search accepted items')).toBeOnTheScreen();
  });

  it('answers a failed question on Retry without repeating it', async () => {
    const { sendQuestion, pressButton, setDeviceState } = await openChat({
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
    const { sendQuestion, device } = await openAnsweredChat();
    await exhaustQuota(device);

    await sendQuestion('Is my data wiped?');

    await screen.findByText('0 questions left today');
    expect(await screen.findByText('Assistant unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});
