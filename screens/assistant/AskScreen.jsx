import { formatCount } from '@respruce/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ChatComposer from '../../components/assistant/ChatComposer';
import ChatWelcome from '../../components/assistant/ChatWelcome';
import MessageList from '../../components/assistant/MessageList';
import SuggestionChips from '../../components/assistant/SuggestionChips';
import TypingIndicator from '../../components/assistant/TypingIndicator';
import UnavailableCard from '../../components/assistant/UnavailableCard';
import { Screen } from '../../components/common';
import { ConfirmDialog, IconButton } from '../../components/ui';
import { useChat } from '../../hooks/assistant/useChat';
import { clearChat } from '../../stores/chatStore';

export default function AskScreen() {
  const chat = useChat();
  const { bottom } = useSafeAreaInsets();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { messages, remainingCount, isAnswering, askQuestion } = chat;
  const isLimitReached = remainingCount === 0;
  const hasMessages = messages.length > 0;

  function handleClear() {
    clearChat();
    setIsConfirmingClear(false);
  }

  function renderStatus() {
    if (isAnswering) return <TypingIndicator />;
    if (!isLimitReached && !chat.hasUnansweredQuestion) return null;
    return (
      <UnavailableCard
        isLimitReached={isLimitReached}
        error={chat.error}
        onRetry={chat.retryQuestion}
      />
    );
  }

  const clearButton = hasMessages && (
    <IconButton
      variant="header"
      icon="trash-can-outline"
      label="Clear chat"
      onPress={() => setIsConfirmingClear(true)}
    />
  );

  // The offset cancels the composer's safe-area padding, which the keyboard covers.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen
        title="Ask Respruce"
        subtitle={`${formatCount(remainingCount, 'question')} left today`}
        headerAction={clearButton}
      >
        {hasMessages || isLimitReached ? (
          <MessageList messages={messages} status={renderStatus()} />
        ) : (
          <ChatWelcome onAsk={askQuestion} />
        )}
        {hasMessages && !isLimitReached && (
          <SuggestionChips messages={messages} disabled={isAnswering} onAsk={askQuestion} />
        )}
        <ChatComposer isSendDisabled={isAnswering || isLimitReached} onAsk={askQuestion} />
      </Screen>
      <ConfirmDialog
        isVisible={isConfirmingClear}
        isDestructive
        title="Clear this chat?"
        message="Your questions and answers are saved only on this device. Clearing removes them for good."
        confirmLabel="Clear"
        onConfirm={handleClear}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
