import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/**
 * Runs `entryPath` in its own process with production settings, and waits until it logs "server
 * started". Rejects with the process's error output if it exits first. `registerCleanup` receives a
 * function that kills the process.
 */
export async function spawnServer(entryPath, environment, { registerCleanup, ...forkOptions }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = fork(entryPath, {
    silent: true,
    execArgv: [],
    env: {
      NODE_ENV: 'production',
      PORT: port,
      PUBLIC_BASE_URL: url,
      MAIL_FROM: 'hello@example.org',
      SESSION_SECRET: 's'.repeat(32),
      ...environment,
    },
    ...forkOptions,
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
  registerCleanup(() => stop('SIGKILL'));

  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('server started') && resolve(),
    );
    exitPromise.then(() => reject(new Error(`the server exited: ${errorOutput}`)));
  });
  return { url, child, stop, getErrorOutput: () => errorOutput };
}
