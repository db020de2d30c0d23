import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import AnswerBubble from './AnswerBubble';
import ChatDisclaimer from './ChatDisclaimer';
import QuestionBubble from './QuestionBubble';

function renderMessage({ item: { role, text, topics, locationIds } }) {
  if (role === 'user') return <QuestionBubble text={text} />;
  return <AnswerBubble text={text} topics={topics} locationIds={locationIds} />;
}

/** `messages` is newest first. `status` is shown under the newest message. */
export default function MessageList({ messages, status }) {
  const listRef = useRef(null);
  const scrolledMessageIdRef = useRef(null);
  const newestMessageId = messages[0]?.id;

  function scrollToBottom() {
    listRef.current.scrollToOffset({ offset: 0 });
  }

  // Shows the first line of an answer that is taller than the list, until the user scrolls.
  function handleContentSizeChange() {
    if (!newestMessageId || scrolledMessageIdRef.current === newestMessageId) return;
    listRef.current.scrollToIndex({ index: 0, viewPosition: 1, viewOffset: -spacing.lg });
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={status}
      ListFooterComponent={ChatDisclaimer}
      onContentSizeChange={handleContentSizeChange}
      onScrollToIndexFailed={scrollToBottom}
      onScroll={() => {
        scrolledMessageIdRef.current = newestMessageId;
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
