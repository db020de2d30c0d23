import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export function createWorkerLogger(logger) {
  return new Logger((scope) => (level, message) => {
    logger[PINO_LEVELS[level]]({ job: scope.taskIdentifier }, message);
  });
}
