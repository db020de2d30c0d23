import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { ScreenScrollView } from '../common';
import { IconTile, ListRow, RowGroup, SectionTitle, Text } from '../ui';
import ChatDisclaimer from './ChatDisclaimer';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

export default function ChatWelcome({ onAsk }) {
  return (
    <ScreenScrollView>
      <View style={styles.greeting}>
        <IconTile icon="creation" tint="copper" size={56} />
        <Text role="heading" variant="title" align="center">
          How can we help?
        </Text>
        <ChatDisclaimer />
      </View>
      <SectionTitle>Try asking</SectionTitle>
      <RowGroup>
        {SUGGESTED_QUESTIONS.map(({ text, icon, tint }) => (
          <ListRow key={text} icon={icon} tint={tint} title={text} onPress={() => onAsk(text)} />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
