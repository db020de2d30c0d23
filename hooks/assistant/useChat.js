import { DAILY_QUESTION_LIMIT, getLocalDate } from '@respruce/rules';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { askAssistant } from '../../services/api/assistant';
import { addAnswer, addQuestion, useChatStore } from '../../stores/chatStore';
import {
  ensureDeviceId,
  saveRemainingCount,
  useQuestionQuotaStore,
} from '../../stores/questionQuotaStore';
import { useNow } from '../useNow';
import { usePosition } from '../usePosition';

const MUTATION_KEY = ['assistant'];

async function fetchAnswer({ message, position }) {
  const reply = await askAssistant({
    question: message.text,
    position,
    deviceId: ensureDeviceId(),
  });
  addAnswer(message.id, reply);
  AccessibilityInfo.announceForAccessibility(reply.answer);
  await saveRemainingCount(reply.remainingQuestionCount);
}

function useRemainingCount() {
  const { localDate, remainingCount } = useQuestionQuotaStore();
  return localDate === getLocalDate(useNow()) ? remainingCount : DAILY_QUESTION_LIMIT;
}

/** Owns the conversation. A request continues after the screen closes, and its answer is saved. */
export function useChat() {
  const messages = useChatStore((state) => state.messages);
  const position = usePosition();
  const remainingCount = useRemainingCount();
  const isAnswering = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutate, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: fetchAnswer,
    onError: async ({ code }) => {
      if (code === 'question_limit_reached') await saveRemainingCount(0);
    },
  });

  return {
    messages,
    remainingCount,
    isAnswering,
    error,
    hasUnansweredQuestion: !isAnswering && messages[0]?.role === 'user',
    askQuestion: (text) => mutate({ message: addQuestion(text), position }),
    retryQuestion: () => mutate({ message: messages[0], position }),
  };
}
