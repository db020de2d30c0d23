import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

// .ci/run points this at a copy that has production packages only, and no dev/ or test/.
const SERVER_DIRECTORY =
  process.env.PRODUCTION_SERVER_DIRECTORY ?? fileURLToPath(new URL('../..', import.meta.url));

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/**
 * Runs the production entry in its own process until the current test ends. Rejects with the
 * process's error output if it exits before it listens.
 */
export async function startProductionServer(environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['src/index.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      NODE_ENV: 'production',
      PORT: port,
      PUBLIC_BASE_URL: url,
      MAIL_FROM: 'hello@example.org',
      SESSION_SECRET: 's'.repeat(32),
      ...environment,
    },
  });
  const exitPromise = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  /** Resolves to the exit code. */
  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }
  onTestFinished(() => stop('SIGKILL'));

  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('server started') && resolve(),
    );
    exitPromise.then(() => reject(new Error(`the server exited: ${errorOutput}`)));
  });
  return { url, stop, getErrorOutput: () => errorOutput };
}
