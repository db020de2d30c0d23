import { parseCronItems, run } from 'graphile-worker';
import { JOB_DEFINITIONS } from './definitions.js';
import { createWorkerLogger } from './workerLogger.js';

export function buildWorkerOptions(context) {
  return {
    connectionString: context.config.databaseUrl,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOB_DEFINITIONS.map((job) => [
        job.name,
        async (payload) => {
          await job.run(context, payload);
        },
      ]),
    ),
  };
}

export function startWorker(context) {
  const cronItems = JOB_DEFINITIONS.filter((job) => job.schedule).map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { maxAttempts: 1 },
  }));
  return run({
    ...buildWorkerOptions(context),
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  });
}
