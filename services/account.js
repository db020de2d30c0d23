import { replaceEqualDeep } from '@tanstack/react-query';
import { useSessionStore } from '../stores/sessionStore';
import { getAccount } from './api/account';

/** Saves the server's copy of the signed-in user. A response for an earlier account is dropped. */
export async function saveSessionUser(user) {
  const currentUser = useSessionStore.getState().user;
  if (currentUser?.id !== user.id) return;
  await useSessionStore.setState({ user: replaceEqualDeep(currentUser, user) });
}

/** Fetches and saves the signed-in user, unless a newer copy was saved during the request. */
export async function refreshSessionUser() {
  const userBeforeRequest = useSessionStore.getState().user;
  const user = await getAccount();
  if (useSessionStore.getState().user === userBeforeRequest) await saveSessionUser(user);
}
