import { describe, expect, it } from 'vitest';
import { enqueueMessage } from '../../src/mail/jobs.js';
import { findTablesContaining } from '../support/searchDatabase.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const MESSAGE = { to: 'robin@example.org', subject: 'Welcome' };
const server = setUpTestServer();

function setMaxAttempts(maxAttempts) {
  return server.database.raw(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), max_attempts => ?)',
    [maxAttempts],
  );
}

describe('delete_undeliverable_messages', () => {
  it.each([
    ['deletes a message after its last attempt', 1, 0],
    ['keeps a message that has attempts left', 25, 1],
  ])('%s', async (_description, maxAttempts, expectedTableCount) => {
    server.mailbox.setAvailable(false);
    await enqueueMessage(server, MESSAGE);
    await setMaxAttempts(maxAttempts);
    await server.runJobs();

    await server.runScheduledJob('delete_undeliverable_messages');

    expect(await findTablesContaining(server, MESSAGE.to)).toHaveLength(expectedTableCount);
  });
});
