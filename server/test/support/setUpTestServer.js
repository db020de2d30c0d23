import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './startTestServer.js';

/**
 * Starts a server for one test file and resets its database, clock and mailbox before each test.
 * `server.api` is a supertest client.
 */
export function setUpTestServer(environment) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
    server.api = supertest(server.url);
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop?.());
  return server;
}
