import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../styles/theme';
import { IconButton, Text } from '../ui';

// Below this width, the longer titles fit on one line only in the smaller size.
const LARGE_TITLE_MIN_WIDTH = 375;

/** The title row of a header. Every screen but a tab gets a Back button. */
export default function ScreenTitle({ title, subtitle, action, onBack }) {
  const navigation = useNavigation();
  const { screenWidth } = useLayout();
  const isTabScreen = navigation.getState().type === 'tab';
  return (
    <View style={styles.row}>
      {!isTabScreen && (
        <IconButton
          variant="header"
          icon="chevron-left"
          label="Back"
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={screenWidth >= LARGE_TITLE_MIN_WIDTH ? 'title' : 'heading'}
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
