import { createDatabase } from './database/createDatabase.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';

const SYSTEM_CLOCK = { now: () => new Date() };

/** Creates the dependencies that routes, services and jobs take as their first parameter. */
export function createContext(config, { clock = SYSTEM_CLOCK, logStream } = {}) {
  const logger = createLogger(config.logLevel, logStream);
  return {
    config,
    clock,
    logger,
    database: createDatabase(config.databaseUrl, logger),
    mailer: createMailer(config),
  };
}

/** Calls `callback` with a copy of `context` whose `database` is a transaction. Calls may nest. */
export function runInTransaction(context, callback) {
  return context.database.transaction((database) => callback({ ...context, database }));
}
