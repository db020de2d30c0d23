import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { generateToken } from '../../src/secrets.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase, snapshotDatabase } from './testDatabase.js';
import { startTestMailbox } from './testMailbox.js';

const DEADLOCK_CODE = '40P01';
const DEADLOCK_RETRY_DELAY_MS = 200;

/** A request that the previous test left running can deadlock with the snapshot's truncate. */
async function retryOnDeadlock(runQuery) {
  try {
    await runQuery();
  } catch (error) {
    if (error.code !== DEADLOCK_CODE) throw error;
    await sleep(DEADLOCK_RETRY_DELAY_MS);
    await retryOnDeadlock(runQuery);
  }
}

/**
 * Starts the real app on loopback with its own database, SMTP server and clock. The result is also
 * a context, so it can be passed to services and factories. Jobs run only through `runJobs`.
 * Set TEST_LOGS=1 to print the server's log.
 */
export async function startTestServer(environment = {}) {
  const [testDatabase, mailbox] = await Promise.all([createTestDatabase(), startTestMailbox()]);
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const config = loadConfig({
    DATABASE_URL: testDatabase.url,
    PUBLIC_BASE_URL: url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Respruce <hello@example.org>',
    SESSION_SECRET: generateToken(),
    ...environment,
  });
  const logLines = [];
  const logStream = process.env.TEST_LOGS
    ? process.stderr
    : { write: (line) => logLines.push(line) };
  const context = createContext(config, { clock: createTestClock(), logStream });
  await migrateDatabase(context);
  const restoreSnapshot = await snapshotDatabase(context.database);
  const app = createApp(context, { validateResponses: true });
  httpServer.on('request', app);

  /** Runs the jobs that are due. With `includeDelayed`, delayed jobs and retries are due too. */
  async function runJobs({ includeDelayed = false } = {}) {
    if (includeDelayed) {
      await context.database.raw(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
      );
    }
    await runOnce(buildWorkerOptions(context));
  }

  return {
    ...context,
    app,
    url,
    mailbox,
    logLines,
    runJobs,
    async runScheduledJob(name) {
      await enqueueJob(context, name, {});
      await runJobs();
    },
    async reset() {
      await retryOnDeadlock(restoreSnapshot);
      context.clock.reset();
      mailbox.reset();
      logLines.length = 0;
    },
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([context.database.destroy(), mailbox.stop()]);
      await testDatabase.drop();
    },
  };
}
