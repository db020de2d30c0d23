import { addEventListener, configure } from '@react-native-community/netinfo';
import { API_URL } from '../../config/buildConfig';

// By default NetInfo polls a Google address on iOS, for a reachability flag that is not used here.
configure({ reachabilityShouldRun: () => false });

export const network = {
  apiUrl: API_URL,
  httpAdapter: 'xhr',

  /** Calls `listener(isOnline)` on each change. Returns a function that unsubscribes. */
  watchConnection(listener) {
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
