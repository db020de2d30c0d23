import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { FadeInView } from '../ui';
import AnswerBubble from './AnswerBubble';
import ChatDisclaimer from './ChatDisclaimer';
import QuestionBubble from './QuestionBubble';

/** `messages` is newest first. `status` is shown under the newest message. */
export default function MessageList({ messages, status }) {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [newestMessageHeight, setNewestMessageHeight] = useState(0);
  const newestMessageId = messages[0]?.id;

  // Scrolls to the newest message, and to its first line if it is taller than the list.
  useEffect(() => {
    const offset = Math.max(0, newestMessageHeight + spacing.lg + spacing.md - listHeight);
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [newestMessageId, newestMessageHeight, listHeight]);

  function renderMessage({ item: { role, text, topics, locationIds }, index }) {
    function handleLayout({ nativeEvent }) {
      if (index === 0) setNewestMessageHeight(nativeEvent.layout.height);
    }
    return (
      <FadeInView onLayout={handleLayout}>
        {role === 'user' ? (
          <QuestionBubble text={text} />
        ) : (
          <AnswerBubble text={text} topics={topics} locationIds={locationIds} />
        )}
      </FadeInView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={status}
      ListFooterComponent={ChatDisclaimer}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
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
