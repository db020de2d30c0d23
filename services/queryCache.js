import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

// Raise this when a cached response changes shape; the old cache is then fetched again.
const CACHE_VERSION = '1';
// Android limits one AsyncStorage value to about 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 3;
const STORAGE_KEY = 'respruce.queries';
const SAVE_DELAY_MS = 1000;
// react-query polls a pending mutation at this interval once its screen has closed; 0 would spin.
const MUTATION_GC_TIME_MS = 200;
const PRIVATE_KEY_PREFIX = 'private';

export const queryClient = new QueryClient({
  defaultOptions: {
    // With networkMode 'always', a request made offline fails and shows the Offline banner.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 30_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
  },
});

function limitPages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

const persistOptions = {
  queryClient,
  // The library's own persister throttles by Date.now(), and stops saving if the clock is set back.
  persister: {
    persistClient: (client) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(client)),
    restoreClient: async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
    removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
  },
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    // A query opts in with `meta: { persist: true }`, and keeps its data after a failed refetch.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.persist) && query.state.data !== undefined,
    serializeData: limitPages,
  },
};

let saveTimer = null;
let stopPersisting;

function cancelScheduledSave() {
  clearTimeout(saveTimer);
  saveTimer = null;
}

export function saveQueryCache() {
  cancelScheduledSave();
  return persistQueryClientSave(persistOptions);
}

function scheduleSave({ query }) {
  if (!query.meta?.persist) return;
  saveTimer ??= setTimeout(() => saveQueryCache().catch(console.warn), SAVE_DELAY_MS);
}

/** Replaces the in-memory cache with the saved one, and saves later changes within a second. */
export async function loadQueryCache() {
  stopPersisting?.();
  cancelScheduledSave();
  queryClient.clear();
  // The library deletes an unreadable cache before it rejects, and the server has the same data.
  await persistQueryClientRestore(persistOptions).catch(console.warn);
  // Restored data shows at once, and is fetched again however recent it is.
  await queryClient.invalidateQueries();
  stopPersisting = queryClient.getQueryCache().subscribe(scheduleSave);
}

export function clearQueryCache() {
  queryClient.clear();
  return saveQueryCache();
}

export function getPrivateQueryKey(userId, ...keyParts) {
  return [PRIVATE_KEY_PREFIX, userId ?? 'guest', ...keyParts];
}

export function removePrivateQueries() {
  queryClient.removeQueries({ queryKey: [PRIVATE_KEY_PREFIX] });
  return saveQueryCache();
}
