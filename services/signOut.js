import { useSessionStore } from '../stores/sessionStore';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { deleteSession } from './api/sessions';
import { endSession } from './session';

// Tokens that were signed out on this device and that the server has not yet revoked.
const PENDING_TOKENS_KEY = 'tokensPendingRevocation';

const runSerially = createSerialExecutor();

async function readPendingTokens(secureStore) {
  return JSON.parse(await secureStore.getItem(PENDING_TOKENS_KEY)) ?? [];
}

/** Applies `transform` to the saved list. Updates run one at a time, so that none is lost. */
function updatePendingTokens(secureStore, transform) {
  return runSerially(async () => {
    const tokens = transform(await readPendingTokens(secureStore));
    await secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
  });
}

/** Asks the server to revoke each pending token. One that fails stays for the next call. */
export async function revokePendingTokens(secureStore) {
  for (const token of await readPendingTokens(secureStore)) {
    try {
      await deleteSession(token);
    } catch (error) {
      // A 401 means that the token is already revoked or expired.
      if (error.status !== 401) return;
    }
    await updatePendingTokens(secureStore, (tokens) => tokens.filter((other) => other !== token));
  }
}

/** Signs out at once, with or without a connection, and revokes the token as soon as it can. */
export async function signOut(secureStore) {
  const { token } = useSessionStore.getState();
  await updatePendingTokens(secureStore, (tokens) => [...tokens, token]);
  await endSession('signed_out');
  revokePendingTokens(secureStore).catch(console.warn);
}
