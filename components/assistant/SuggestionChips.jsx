import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Chip } from '../ui';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

/** The suggested questions that are not yet among `messages`. */
export default function SuggestionChips({ messages, disabled, onAsk }) {
  const suggestions = SUGGESTED_QUESTIONS.filter(
    ({ text }) => !messages.some((message) => message.text === text),
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ text }) => (
        <Chip key={text} label={text} disabled={disabled} onPress={() => onAsk(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
