import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { acquireAdvisoryLock } from './acquireAdvisoryLock.js';

export async function migrateDatabase({ config, database, logger }) {
  // The advisory lock makes instances that start together migrate one after the other.
  await database.transaction(async (lockTransaction) => {
    await acquireAdvisoryLock({ database: lockTransaction }, 'migrations');
    await runMigrations({
      connectionString: config.databaseUrl,
      logger: createWorkerLogger(logger),
    });
    await database.migrate.latest();
  });
}
