import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, typography } from '../../styles/theme';
import AssistantRow from './AssistantRow';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function Dot({ delayMs, style }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.25, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);

  return <Animated.View style={[style, pulseStyle]} />;
}

export default function TypingIndicator() {
  const styles = useStyles(createStyles);
  return (
    <AssistantRow>
      <View accessible role="progressbar" aria-label="Finding an answer" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} style={styles.dot} />
        ))}
      </View>
    </AssistantRow>
  );
}

const createStyles = ({ colors }) => ({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
});
