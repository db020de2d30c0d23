import {
  addDaysToLocalDate,
  formatDateHours,
  formatLocalDate,
  getLocalDate,
} from '@respruce/rules';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { spacing } from '../../styles/theme';
import { Card, Text } from '../ui';

/** Shows donation and store hours for the seven days from today, with closed dates applied. */
export default function HoursCard({ location, now }) {
  const styles = useStyles(createStyles);
  const today = getLocalDate(now, location.timezone);
  const dates = Array.from({ length: 7 }, (_, index) => addDaysToLocalDate(today, index));
  const columns = [
    { label: 'Donations', hours: location.donationHours },
    { label: 'Store', hours: location.storeHours },
  ].filter(({ hours }) => hours);

  function describeHours(hours, date) {
    return formatDateHours(hours, location.closedDates, date).join('\n') || 'Closed';
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="overline" color="secondaryText" style={styles.dayCell}>
          Hours
        </Text>
        {columns.map(({ label }) => (
          <Text key={label} variant="overline" color="secondaryText" style={styles.hoursCell}>
            {label}
          </Text>
        ))}
      </View>
      {dates.map((date) => {
        const isToday = date === today;
        const variant = isToday ? 'captionBold' : 'caption';
        return (
          <View key={date} accessible style={[styles.row, isToday && styles.todayRow]}>
            <Text variant={variant} style={styles.dayCell}>
              {isToday ? 'Today' : formatLocalDate(date, 'EEE')}
            </Text>
            {columns.map(({ label, hours }) => (
              <Text
                key={label}
                aria-label={`${label} ${describeHours(hours, date)}`}
                variant={variant}
                style={styles.hoursCell}
              >
                {describeHours(hours, date)}
              </Text>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({ tints }) => ({
  card: { gap: 0, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
  },
  todayRow: { backgroundColor: tints.green.fill },
  dayCell: { flex: 1 },
  hoursCell: { flex: 2 },
});
