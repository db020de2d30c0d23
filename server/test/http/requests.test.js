import { describe, expect, it, vi } from 'vitest';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { runDuringDatabaseOutage } from '../support/testDatabase.js';

const PINO_ERROR_LEVEL = 50;
const server = setUpTestServer();

function postRawJson(text) {
  return server.api.post('/receipts').set(buildGuest().headers).type('json').send(text);
}

async function readRequestLog() {
  await vi.waitUntil(() => server.logLines.length > 0);
  return server.logLines.join('');
}

describe('GET /health', () => {
  it('is ok when the database answers', async () => {
    expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('logs a database outage as one error, with its cause', async () => {
    await runDuringDatabaseOutage(server, () => server.api.get('/health').expect(503));

    const entries = server.logLines.map((line) => JSON.parse(line));
    expect(entries.filter(({ level }) => level === PINO_ERROR_LEVEL)).toMatchObject([
      { msg: 'health check query failed' },
    ]);
  });
});

describe('error responses', () => {
  it('answers an unknown path with problem JSON', async () => {
    const response = await server.api.get('/no-such-path');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it.each([
    ['truncated JSON', '{"id":', 'invalid_request'],
    ['40,000 levels of nesting', '['.repeat(40_000) + ']'.repeat(40_000), 'invalid_request'],
    ['a body over 100 KB', JSON.stringify({ text: 'a'.repeat(102_400) }), 'payload_too_large'],
  ])('refuses %s', async (_description, text, expectedCode) => {
    expect((await postRawJson(text)).body.code).toBe(expectedCode);
  });
});

describe('request log', () => {
  it('omits the session token', async () => {
    const { token, headers } = await createSignedInUser(server);

    await server.api.get('/receipts').set(headers);

    expect(await readRequestLog()).not.toContain(token);
  });

  it('omits the query string', async () => {
    await server.api.get('/geo/suggest?q=12+Private+Lane');

    expect(await readRequestLog()).not.toContain('Private');
  });

  it('omits the token of a download link', async () => {
    await server.api.get('/downloads/secret-token');

    expect(await readRequestLog()).not.toContain('secret-token');
  });
});
