import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { completeOrganization } from '../factories/organization.js';
import { createSignedInUser } from '../factories/users.js';
import { buildClockOut } from '../support/clockActionRequests.js';
import { callOperation } from '../support/operations.js';
import { startProductionServer } from '../support/productionServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { skipJobDelays } from '../support/skipJobDelays.js';
import { buildValidRequest } from '../support/validRequests/index.js';

const USER_COUNT = 24;
const USER_START_INTERVAL_MS = 60;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 300;
const APPLICATION_NAME = 'respruce_instance';

// It provides the database, the mailbox and the factories' context. It gets no requests.
const fixture = setUpTestServer();

function startInstance() {
  const databaseUrl = new URL(fixture.config.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  return startProductionServer({ DATABASE_URL: databaseUrl.href, SMTP_URL: fixture.mailbox.url });
}

/** Returns one user's `[operationId, request]` pairs: clock in, receipt, pickup, clock out. */
async function buildUserCalls() {
  const session = await createSignedInUser(fixture);
  const clockIn = await buildValidRequest(fixture, 'createClockAction', session);
  const clockOutTime = new Date(Date.now() + 60_000).toISOString();
  return [
    ['createClockAction', clockIn],
    ['createReceipt', await buildValidRequest(fixture, 'createReceipt', session)],
    ['createPickup', await buildValidRequest(fixture, 'createPickup', session)],
    ['createClockAction', { ...clockIn, body: buildClockOut(clockIn.body.shiftId, clockOutTime) }],
  ];
}

/** Retries a network error or a 5xx on the other instance, as the app behind a balancer does. */
async function callWithRetries(instances, [operationId, request]) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const { url } = instances[attemptIndex % instances.length];
    const response = await callOperation(url, operationId, request).catch(() => null);
    if (response?.status < 500) return response.status;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(
    `${operationId} got no answer: ${instances.map((instance) => instance.getErrorOutput())}`,
  );
}

async function sendUserCalls(instances, calls, userIndex) {
  await sleep(userIndex * USER_START_INTERVAL_MS);
  const orderedInstances = userIndex % 2 === 0 ? instances : instances.toReversed();
  const statuses = [];
  for (const call of calls) statuses.push(await callWithRetries(orderedInstances, call));
  return statuses;
}

async function countRows(table, conditions = {}) {
  return (await fixture.database(table).where(conditions).count().first()).count;
}

async function terminateDatabaseConnections() {
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    await fixture.database.raw(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = ?`,
      [APPLICATION_NAME],
    );
    await sleep(100);
  }
}

async function interruptSmtp() {
  fixture.mailbox.setAvailable(false);
  await sleep(1500);
  fixture.mailbox.setAvailable(true);
}

async function waitUntilReceiptsAreSent() {
  await vi.waitUntil(
    async () => {
      await skipJobDelays(fixture);
      return (await countRows('receipts', { emailStatus: 'sent' })) >= USER_COUNT;
    },
    { timeout: 90_000, interval: 1000 },
  );
}

describe('two instances on one database', { timeout: 180_000 }, () => {
  it.each([
    ['one instance is killed', ([instance]) => instance.stop('SIGKILL')],
    ['the database connections are cut', terminateDatabaseConnections],
    ['SMTP goes down', interruptSmtp],
    [
      'all three happen together',
      ([instance]) =>
        Promise.all([instance.stop('SIGKILL'), terminateDatabaseConnections(), interruptSmtp()]),
    ],
  ])('apply every request exactly once when %s', async (_description, injectFault) => {
    await completeOrganization(fixture);
    const callsByUser = [];
    while (callsByUser.length < USER_COUNT) callsByUser.push(await buildUserCalls());
    const instances = await Promise.all([startInstance(), startInstance()]);

    const traffic = Promise.all(
      callsByUser.map((calls, index) => sendUserCalls(instances, calls, index)),
    );
    await vi.waitUntil(async () => (await countRows('receipts')) >= 3, {
      timeout: 60_000,
      interval: 10,
    });
    await injectFault(instances);
    const statuses = (await traffic).flat();
    await waitUntilReceiptsAreSent();

    const receiptMessages = fixture.mailbox
      .getMessages()
      .filter(({ attachments }) => attachments.length > 0);
    expect({
      refusalStatuses: statuses.filter((status) => status >= 300),
      shiftCount: await countRows('shifts'),
      closedShiftCount: await countRows('shifts', { status: 'closed' }),
      receiptCount: await countRows('receipts'),
      pickupCount: await countRows('pickups'),
      receiptRecipientCount: new Set(receiptMessages.map(({ to }) => to)).size,
    }).toEqual({
      refusalStatuses: [],
      shiftCount: USER_COUNT,
      closedShiftCount: USER_COUNT,
      receiptCount: USER_COUNT,
      pickupCount: USER_COUNT,
      receiptRecipientCount: USER_COUNT,
    });
  });
});
