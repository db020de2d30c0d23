import { getAdapter } from 'axios';

/**
 * Points the `network` adapter at the development server on `hostname`. That server builds cover
 * and PDF links with "localhost", which on a phone is the phone itself, so they are rewritten.
 */
export function createPhoneNetwork(network, { hostname, port }) {
  const apiUrl = `http://${hostname}:${port}`;
  const sendRequest = getAdapter(network.httpAdapter);

  async function httpAdapter(config) {
    const response = await sendRequest(config);
    return { ...response, data: response.data.replaceAll(`http://localhost:${port}`, apiUrl) };
  }

  return { ...network, apiUrl, httpAdapter };
}
