import { once } from 'node:events';
import { createHttpServer } from './http/createHttpServer.js';
import { startWorker } from './jobs/worker.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * Starts the HTTP listener and the job worker. Returns a function that lets running requests and
 * jobs finish and then closes every connection.
 */
export async function startServer(context, app) {
  const httpServer = createHttpServer(app).listen(context.config.port);
  await once(httpServer, 'listening');
  // graphile-worker does not await the query that records a job's result, so a connection lost
  // during it would end the process. release_abandoned_jobs frees that job.
  process.on('unhandledRejection', (err) => context.logger.error({ err }, 'unhandled rejection'));
  const worker = await startWorker(context);
  context.logger.info({ port: context.config.port }, 'server started');

  return async function stopServer() {
    httpServer.close();
    await Promise.all([once(httpServer, 'close'), worker.stop()]);
    await context.database.destroy();
  };
}

export function stopOnSignal({ logger }, stopServer) {
  Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(async ([signal]) => {
    logger.info({ signal }, 'server stopping');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await stopServer();
    process.exit(0);
  });
}
