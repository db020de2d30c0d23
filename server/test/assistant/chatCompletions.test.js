import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createLocation } from '../factories/locations.js';
import { getReply } from '../support/assistantRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

let requests;
let sendResponse;

const completionServer = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await json(request) });
  sendResponse(response);
}).listen(0, '127.0.0.1');
await once(completionServer, 'listening');

const server = setUpTestServer({
  ASSISTANT_BASE_URL: `http://127.0.0.1:${completionServer.address().port}/v1/`,
  ASSISTANT_MODEL: 'local-model',
  ASSISTANT_API_KEY: 'test-key',
});

function sendCompletion(response, content, finishReason = 'stop') {
  response.end(
    JSON.stringify({ choices: [{ message: { content }, finish_reason: finishReason }] }),
  );
}

beforeEach(() => {
  requests = [];
  sendResponse = (response) => sendCompletion(response, 'Head over to Bayside!');
});

afterAll(() => completionServer.close().closeAllConnections());

it("returns the server's wording with the location ids from retrieval", async () => {
  const location = await createLocation(server);

  const reply = await getReply(server, 'Nearest site to Portland?');

  expect(reply).toMatchObject({ answer: 'Head over to Bayside!', locationIds: [location.id] });
});

it('sends the model, the key, the retrieved facts and the question', async () => {
  await getReply(server, 'Is it free?');

  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'local-model',
        messages: [
          { role: 'system', content: expect.stringContaining('Drop-off is free') },
          { role: 'user', content: 'Is it free?' },
        ],
      },
    },
  ]);
});

it.each([
  ['fails', (response) => response.writeHead(500).end()],
  ['sends HTML', (response) => response.end('<html>')],
  ['sends an empty answer', (response) => sendCompletion(response, ' ')],
  ['sends a truncated answer', (response) => sendCompletion(response, 'Drop-off is', 'length')],
  ['times out', () => {}],
])('returns the default answer when the server %s', async (_, handler) => {
  sendResponse = handler;

  expect((await getReply(server, 'Is it free?')).answer).toMatch(/^Drop-off is free/);
});

it.each(['My laptop is smoking', 'Tell me a joke', 'asdf'])(
  'does not send "%s" to be reworded',
  async (question) => {
    await getReply(server, question);

    expect(requests).toEqual([]);
  },
);
