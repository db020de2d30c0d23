import { parseCronItems, run } from 'graphile-worker';
import { JOB_DEFINITIONS } from './definitions.js';
import { createWorkerLogger } from './workerLogger.js';

async function runJob(context, job, payload) {
  try {
    await job.run(context, payload);
  } catch (error) {
    if (!error.isPermanent) throw error;
    context.logger.warn({ job: job.name, err: error }, 'job failed and will not be retried');
  }
}

export function buildWorkerOptions(context) {
  return {
    connectionString: context.config.databaseUrl,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOB_DEFINITIONS.map((job) => [job.name, (payload) => runJob(context, job, payload)]),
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
