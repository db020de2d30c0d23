import { replaceEqualDeep } from '@tanstack/react-query';
import { useSessionStore } from '../stores/sessionStore';

/** Saves the server's copy of the signed-in user. A response for an earlier account is dropped. */
export async function saveSessionUser(user) {
  const currentUser = useSessionStore.getState().user;
  if (currentUser?.id !== user.id) return;
  await useSessionStore.setState({ user: replaceEqualDeep(currentUser, user) });
}
