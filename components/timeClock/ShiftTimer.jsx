import { AUTO_CLOSE_CAP_HOURS, formatMinutes, formatShiftTimes } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui';

const RING_SIZE = 208;
const RING_WIDTH = 13;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};
const FULL_RING_SECONDS = AUTO_CLOSE_CAP_HOURS * 3600;

function formatElapsedSeconds(totalSeconds) {
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}

/** The only component that renders each second. It reads the clock, and never counts ticks. */
export default function ShiftTimer({ shift }) {
  const { colors, tints } = useAppTheme();
  const now = useNow(1000);
  const elapsedSeconds = Math.max(0, Math.floor((now - Date.parse(shift.clockIn)) / 1000));
  const progress = Math.min(1, elapsedSeconds / FULL_RING_SECONDS);
  const startText = formatShiftTimes(shift);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatMinutes(Math.floor(elapsedSeconds / 60))} ${startText}`}
      style={styles.timer}
    >
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
        <Circle {...RING_PROPS} stroke={tints.green.fill} />
        <Circle
          {...RING_PROPS}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={`${progress * RING_LENGTH} ${RING_LENGTH}`}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      </Svg>
      <Text variant="display" allowFontScaling={false} style={styles.digits}>
        {formatElapsedSeconds(elapsedSeconds)}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
        {startText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
  },
  ring: { position: 'absolute' },
  digits: { fontSize: 36, lineHeight: 44, fontVariant: ['tabular-nums'] },
});
