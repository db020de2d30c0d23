import { Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

const MAX_FONT_SCALE = 1.2;

/** The numbered steps in a screen's header. `steps` is `[{ label }]`. */
export default function StepIndicator({ steps, currentIndex }) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex].label}`}
      style={styles.row}
    >
      {steps.map(({ label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.line, index > currentIndex && styles.upcomingLine]} />}
          <View style={[styles.marker, index <= currentIndex && styles.reachedMarker]}>
            {index < currentIndex ? (
              <Icon name="check" size={16} color="headerStart" />
            ) : (
              <Text
                variant="captionBold"
                color={index === currentIndex ? 'headerStart' : 'onHeader'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {index + 1}
              </Text>
            )}
          </View>
          <Text variant="captionBold" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { maxWidth: sizes.formWidth, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onHeader,
  },
  reachedMarker: { backgroundColor: colors.onHeader },
  line: { flex: 1, height: 2, borderRadius: radii.pill, backgroundColor: colors.onHeader },
  upcomingLine: { opacity: 0.35 },
});
