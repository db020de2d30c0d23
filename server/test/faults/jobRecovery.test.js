import { describe, expect, it } from 'vitest';
import { completeOrganization } from '../factories/organization.js';
import { createSignedInUser } from '../factories/users.js';
import { callOperation } from '../support/operations.js';
import { startProductionServer } from '../support/productionServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { skipJobDelays } from '../support/skipJobDelays.js';
import { buildValidRequest } from '../support/validRequests/index.js';

const POLL_OPTIONS = { timeout: 60_000, interval: 500 };

const fixture = setUpTestServer();

// The count is a sequence, because the terminated transaction would roll a table's row back.
function disconnectOnFirstJobFailure() {
  return fixture.database.raw(`
    create sequence job_failure_count;
    create function disconnect_once() returns trigger language plpgsql as $$ begin
      if nextval('job_failure_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return new;
    end $$;
    create trigger disconnect_once before update of last_error on graphile_worker._private_jobs
      for each row execute function disconnect_once();
  `);
}

async function hasJobFailed() {
  return (await fixture.database('jobFailureCount').first('isCalled')).isCalled;
}

async function getEmailStatusAfterDelays() {
  await skipJobDelays(fixture);
  return (await fixture.database('receipts').first()).emailStatus;
}

describe('a single instance', { timeout: 180_000 }, () => {
  it("sends a receipt after losing its connection while recording the job's failure", async () => {
    await completeOrganization(fixture);
    await disconnectOnFirstJobFailure();
    const { url } = await startProductionServer({
      DATABASE_URL: fixture.config.databaseUrl,
      SMTP_URL: fixture.mailbox.url,
    });
    const session = await createSignedInUser(fixture);
    const request = await buildValidRequest(fixture, 'createReceipt', session);
    fixture.mailbox.setAvailable(false);
    await callOperation(url, 'createReceipt', request);
    await expect.poll(hasJobFailed, POLL_OPTIONS).toBe(true);

    fixture.mailbox.setAvailable(true);

    await expect.poll(getEmailStatusAfterDelays, POLL_OPTIONS).toBe('sent');
  });
});
