import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';

const MAX_MESSAGE_COUNT = 100;

/** `messages` is newest first. An assistant message also has `topics` and `locationIds`. */
export const useChatStore = createPersistedStore({
  name: 'chat',
  version: 1,
  isPrivate: true,
  initialState: { messages: [] },
});

function addMessage(fields) {
  const message = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
  useChatStore.setState(({ messages }) => ({
    messages: [message, ...messages].slice(0, MAX_MESSAGE_COUNT),
  }));
  return message;
}

export function addQuestion(text) {
  return addMessage({ role: 'user', text });
}

/** Discards the answer if Clear, a sign-out or a newer question has replaced its question. */
export function addAnswer(questionId, { answer, topics, locationIds }) {
  if (useChatStore.getState().messages[0]?.id !== questionId) return;
  addMessage({ role: 'assistant', text: answer, topics, locationIds });
}

export function clearChat() {
  return useChatStore.setState({ messages: [] });
}
