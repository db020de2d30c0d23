import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { spawnServer } from './spawnServer.js';

// .ci/run points this at a copy that has production packages only, and no dev/ or test/.
const SERVER_DIRECTORY =
  process.env.PRODUCTION_SERVER_DIRECTORY ?? fileURLToPath(new URL('../..', import.meta.url));

/** Runs the production entry in its own process until the current test ends. */
export function startProductionServer(environment) {
  return spawnServer('src/index.js', environment, {
    cwd: SERVER_DIRECTORY,
    registerCleanup: onTestFinished,
  });
}
