import { QUESTION_MAX_LENGTH } from '@respruce/rules';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { fontFamilies, radii, sizes, spacing } from '../../styles/theme';
import { IconButton } from '../ui';

const CONTROL_HEIGHT = 48;

export default function ChatComposer({ isSendDisabled, onAsk }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const [draft, setDraft] = useState('');
  const canSend = !isSendDisabled && draft.trim() !== '';

  function handleSend() {
    if (!canSend) return;
    onAsk(draft.trim());
    setDraft('');
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask a question"
          placeholderTextColor={colors.secondaryText}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={handleSend}
          submitBehavior="submit"
          enterKeyHint="send"
          autoComplete="off"
          maxLength={QUESTION_MAX_LENGTH}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          size={CONTROL_HEIGHT}
          disabled={!canSend}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
  },
});
