import { setImmediate as waitForNextTick } from 'node:timers/promises';

// Under the React Native presets, axios resolves to a build that cannot open a socket.
const sendNodeRequest = require('axios/dist/node/axios.cjs').getAdapter('http');

const trackedRequests = [];

/** The axios adapter for every request of a test. */
export function sendHttpRequest(config) {
  const request = sendNodeRequest(config);
  trackedRequests.push(request);
  return request;
}

/** Waits until no request is in flight, including requests that earlier responses trigger. */
export async function waitForIdleNetwork() {
  do {
    await Promise.allSettled(trackedRequests.splice(0));
    await waitForNextTick();
  } while (trackedRequests.length > 0);
}
