// Values for `deviceState.interceptRequest`; see dev/fakeNetwork.js.

/** The request times out before it reaches the server. */
export function loseRequest() {
  return Promise.reject(new Error('timeout of 10000ms exceeded'));
}

/** The server handles the request, but the app gets a timeout. */
export async function loseResponse(config, sendRequest) {
  await Promise.allSettled([sendRequest(config)]);
  return loseRequest();
}

/** Applies `interceptor` to requests for `url`, and sends the others unchanged. */
export function interceptUrl(url, interceptor) {
  return (config, sendRequest) =>
    config.url === url ? interceptor(config, sendRequest) : sendRequest(config);
}
