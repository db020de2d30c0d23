import {
  countWorkedShifts,
  formatCount,
  formatLocalDate,
  formatMinutes,
  sumNetMinutes,
} from '@respruce/rules';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { spacing } from '../../styles/theme';
import { sumNetMinutesByWeek } from '../../utils/weeklyTotals';
import { Card, Text } from '../ui';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const LABEL_PROPS = {
  variant: 'caption',
  align: 'center',
  maxFontSizeMultiplier: 1.1,
  numberOfLines: 1,
};

function WeekBar({ monthName, week: { firstDay, lastDay, netMinutes }, maxMinutes }) {
  const styles = useStyles(createStyles);
  const dayRange = firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * netMinutes) / maxMinutes);
  return (
    <View
      accessible
      role="img"
      aria-label={`${monthName} ${dayRange}: ${formatMinutes(netMinutes)}`}
      style={styles.week}
    >
      {netMinutes > 0 && (
        <Text {...LABEL_PROPS} variant="captionBold" style={styles.label}>
          {Number((netMinutes / 60).toFixed(1))} h
        </Text>
      )}
      <View style={[styles.bar, netMinutes === maxMinutes && styles.tallestBar, { height }]} />
      <Text {...LABEL_PROPS} color="secondaryText" style={styles.label}>
        {dayRange}
      </Text>
    </View>
  );
}

/** The month's net total over a bar for each of its weeks. */
export default function MonthSummaryCard({ month, shifts }) {
  const styles = useStyles(createStyles);
  const monthName = formatLocalDate(`${month}-01`, 'MMMM');
  const weeks = sumNetMinutesByWeek(month, shifts);
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.netMinutes));
  const totalText = formatMinutes(sumNetMinutes(shifts));
  const countText = formatCount(countWorkedShifts(shifts), 'shift');

  return (
    <Card>
      <View accessible aria-label={`${monthName} total: ${totalText}, ${countText}`}>
        <Text variant="display">{totalText}</Text>
        <Text variant="caption" color="secondaryText">
          {countText} in {monthName}
        </Text>
      </View>
      <View style={styles.chart}>
        {weeks.map((week) => (
          <WeekBar key={week.firstDay} monthName={monthName} week={week} maxMinutes={maxMinutes} />
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  week: { flex: 1, gap: spacing.xs },
  bar: {
    marginHorizontal: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryMuted,
  },
  tallestBar: { backgroundColor: colors.primary },
  label: { fontSize: 12 },
});
