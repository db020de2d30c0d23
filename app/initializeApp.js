import { configureApiClient } from '../services/api/client';
import { loadQueryCache } from '../services/queryCache';
import { loadSession } from '../services/session';
import { loadPersistedStores } from '../stores/createPersistedStore';

const initializationsByDevice = new WeakMap();

async function loadLocalState({ network, secureStore }) {
  configureApiClient(network);
  await Promise.all([loadPersistedStores(), loadQueryCache()]);
  await loadSession(secureStore);
}

/**
 * Loads saved state without any request. The root component and the background handlers share one
 * run; a failed run is repeated by the next call.
 */
export function initializeApp(device) {
  if (!initializationsByDevice.has(device)) {
    const initialization = loadLocalState(device);
    initialization.catch(() => initializationsByDevice.delete(device));
    initializationsByDevice.set(device, initialization);
  }
  return initializationsByDevice.get(device);
}
