import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { saveQueryCache } from '../../services/queryCache';
import { waitForIdleNetwork } from './network';

const SERVER_PROCESS_PATH = path.join(__dirname, '../../server/test/support/serverProcess.js');

const REAL_TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/**
 * Runs the real server, with its own PostgreSQL database and SMTP server, for one test file, and
 * resets it before each test. `server.call(name, ...args)` runs a factory from
 * server/test/factories or a command from serverProcess.js.
 */
export function setUpTestServer(environment = {}) {
  const pendingCalls = new Map();
  let serverProcess;

  const server = {
    url: null,
    call(name, ...args) {
      const callId = pendingCalls.size;
      serverProcess.send({ callId, name, args });
      return new Promise((resolve, reject) => pendingCalls.set(callId, { resolve, reject }));
    },
    /** Freezes the phone's clock and the server's at `instant`. Timers keep running. */
    async setTime(instant) {
      const now = new Date(instant).getTime();
      jest.useFakeTimers({ now, doNotFake: REAL_TIMER_APIS });
      await server.call('setTime', now);
    },
  };

  beforeAll(async () => {
    serverProcess = fork(SERVER_PROCESS_PATH, [JSON.stringify(environment)], { execArgv: [] });
    const [{ url }] = await once(serverProcess, 'message');
    server.url = url;
    serverProcess.on('message', ({ callId, result, error }) => {
      const { resolve, reject } = pendingCalls.get(callId);
      if (error) reject(new Error(error));
      else resolve(result);
    });
  });

  beforeEach(() => server.call('reset'));

  afterEach(async () => {
    // A request in flight can deadlock with the database reset of the next test.
    await waitForIdleNetwork();
    // Saving cancels the cache's save timer, which would keep the Jest worker running.
    await saveQueryCache();
    jest.useRealTimers();
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  return server;
}
