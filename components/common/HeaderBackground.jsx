import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Fills its parent with the brand gradient and circuit traces. */
export default function HeaderBackground() {
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.headerStart }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.headerStart} />
            <Stop offset="1" stopColor={colors.headerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width={140} height={220} style={styles.traces}>
        <G fill="none" stroke={colors.onHeader} strokeWidth={2} opacity={0.1}>
          <Path d="M20 0v56l26 26v10M60 0v40l22 22h30M140 110H76l-24 24H30M140 146H96l-24 24H36M140 186h-30l-16 16" />
          <Circle cx={46} cy={98} r={6} />
          <Circle cx={118} cy={62} r={6} />
          <Circle cx={24} cy={134} r={6} />
          <Circle cx={30} cy={170} r={6} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
  traces: { position: 'absolute', top: 0, right: 0 },
});
