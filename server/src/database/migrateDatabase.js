import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';

export async function migrateDatabase({ config, database, logger }) {
  // The advisory lock makes instances that start together migrate one after the other.
  await database.transaction(async (lockTransaction) => {
    await lockTransaction.raw("select pg_advisory_xact_lock(hashtext('migrations'))");
    await runMigrations({
      connectionString: config.databaseUrl,
      logger: createWorkerLogger(logger),
    });
    await database.migrate.latest();
  });
}
