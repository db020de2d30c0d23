import { randomUUID } from 'expo-crypto';
import { resetPrivateStores } from '../stores/createPersistedStore';
import { useSessionStore } from '../stores/sessionStore';
import { updateSettings, useSettingsStore } from '../stores/settingsStore';
import { removePrivateQueries } from './queryCache';

const SESSION_TOKEN_KEY = 'sessionToken';
const INSTALLATION_TOKEN_KEY = 'installationToken';

let secureStore;

async function loadInstallationToken() {
  const savedToken = await secureStore.getItem(INSTALLATION_TOKEN_KEY);
  if (savedToken) return savedToken;
  const newToken = randomUUID();
  await secureStore.setItem(INSTALLATION_TOKEN_KEY, newToken);
  return newToken;
}

/** Reads both tokens from `secureStoreAdapter`, which later sign-ins and sign-outs also use. */
export async function loadSession(secureStoreAdapter) {
  secureStore = secureStoreAdapter;

  // iOS keeps keychain entries when the app is deleted.
  if (!useSettingsStore.getState().hasLaunched) {
    await secureStore.deleteItem(SESSION_TOKEN_KEY);
    await secureStore.deleteItem(INSTALLATION_TOKEN_KEY);
    await updateSettings({ hasLaunched: true });
  }

  const { user } = useSessionStore.getState();
  const token = user ? await secureStore.getItem(SESSION_TOKEN_KEY) : null;
  await useSessionStore.setState({ token, installationToken: await loadInstallationToken() });
  // An Android backup restores the user but not the token.
  if (user && !token) await endSession('expired');
}

export async function startSession({ token, user }) {
  await secureStore.setItem(SESSION_TOKEN_KEY, token);
  await useSessionStore.setState({ token, user, signOutReason: null });
}

/**
 * Forgets the account on this device. Its unsent clock actions and receipts stay for its next
 * sign-in.
 *
 * @param {'expired' | 'signed_out' | 'deleted'} signOutReason
 */
export async function endSession(signOutReason) {
  await Promise.all([
    useSessionStore.setState({ token: null, user: null, signOutReason }),
    resetPrivateStores(),
    removePrivateQueries(),
    secureStore.deleteItem(SESSION_TOKEN_KEY),
  ]);
}
