// The app's Jest tests fork this module and call it over IPC: a command below, or any function
// exported from test/factories/, which receives the server's context as its first argument.
import { readdir } from 'node:fs/promises';
import { run } from 'graphile-worker';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { startTestServer } from './startTestServer.js';

const server = await startTestServer(JSON.parse(process.argv[2]));
const workerOptions = buildWorkerOptions(server);

// Queued jobs run at once, as in production. Scheduled jobs run only through runScheduledJob.
const startQueueWorker = () => run({ ...workerOptions, parsedCronItems: [] });
let worker = await startQueueWorker();

const commands = {
  setTime: (instant) => server.clock.set(instant),
  getMessages: () => server.mailbox.getMessages(),
  setMailAvailable: (isAvailable) => server.mailbox.setAvailable(isAvailable),
  runDelayedJobs: () => server.runJobs({ includeDelayed: true }),
  runScheduledJob: (name) => workerOptions.taskList[name]({}),
  selectRows: (table, conditions = {}) => server.database(table).where(conditions),
  updateRows: (table, conditions, changes) =>
    server.database(table).where(conditions).update(changes),
  deleteRows: (table, conditions = {}) => server.database(table).where(conditions).delete(),
  async reset() {
    await worker.stop();
    await server.reset();
    worker = await startQueueWorker();
  },
};

const factoryDirectory = new URL('../factories/', import.meta.url);
for (const fileName of await readdir(factoryDirectory)) {
  const factories = await import(new URL(fileName, factoryDirectory));
  for (const [name, factory] of Object.entries(factories)) {
    commands[name] = (...args) => factory(server, ...args);
  }
}

process.on('message', async ({ callId, name, args }) => {
  try {
    process.send({ callId, result: await commands[name](...args) });
  } catch (error) {
    process.send({ callId, error: `${name} failed: ${error.stack}` });
  }
});

process.on('disconnect', async () => {
  await worker.stop();
  await server.stop();
  process.exit(0);
});

process.send({ url: server.url });
