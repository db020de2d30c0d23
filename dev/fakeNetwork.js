import { AxiosError } from 'axios';

/**
 * Sends requests through `httpAdapter` while `deviceState.isOnline`. To delay, lose or replace a
 * response, set `deviceState.interceptRequest` to `(config, sendRequest) => Promise<response>`.
 */
export function createFakeNetwork(deviceState, { apiUrl, httpAdapter }) {
  const sentRequests = [];
  return {
    apiUrl,
    sentRequests,
    async httpAdapter(config) {
      const { isOnline, interceptRequest } = deviceState.getState();
      if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      sentRequests.push(config);
      return interceptRequest ? interceptRequest(config, httpAdapter) : httpAdapter(config);
    },
    watchConnection(listener) {
      listener(deviceState.getState().isOnline);
      return deviceState.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
