import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { findTablesContaining } from '../support/searchDatabase.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const MESSAGE = { to: 'robin@example.org', subject: 'Welcome' };
const server = setUpTestServer();

describe('delete_undeliverable_messages', () => {
  it.each([
    ['deletes a message after its last attempt', 1, 0],
    ['keeps a message that has attempts left', 25, 1],
  ])('%s', async (_description, maxAttempts, expectedTableCount) => {
    server.mailbox.setAvailable(false);
    await enqueueJob(server, 'send_message', MESSAGE, { maxAttempts });
    await server.runJobs();

    await server.runScheduledJob('delete_undeliverable_messages');

    expect(await findTablesContaining(server, MESSAGE.to)).toHaveLength(expectedTableCount);
  });
});
