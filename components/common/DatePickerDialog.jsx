import { lightFormat } from 'date-fns/lightFormat';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing, typography } from '../../styles/theme';
import { Dialog, IconButton, Text } from '../ui';

registerTranslation('en', en);

// The calendar works in the phone's timezone, in which a date-time without an offset is parsed.
function toPhoneDate(localDate) {
  return localDate ? new Date(`${localDate}T12:00:00`) : undefined;
}

/** Picks one day. `value`, `minDate`, `maxDate` and `onConfirm`'s argument are local dates. */
export default function DatePickerDialog({
  isVisible,
  title = 'Choose a date',
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}) {
  // The library draws days in bodySmall, and the month in onSurfaceVariant at 70% opacity.
  const calendarTheme = useTheme({
    fonts: { bodySmall: typography.body, titleSmall: typography.label },
    colors: { onSurfaceVariant: useAppTheme().colors.text },
  });

  if (!isVisible) return null;
  return (
    <Dialog maxWidth={350} sideMargin={0} onDismiss={onCancel}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close calendar" onPress={onCancel} />
      </View>
      <View testID="calendar" style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            locale="en"
            mode="single"
            date={toPhoneDate(value)}
            validRange={{ startDate: toPhoneDate(minDate), endDate: toPhoneDate(maxDate) }}
            onChange={({ date }) => onConfirm(lightFormat(date, 'yyyy-MM-dd'))}
          />
        </ThemeProvider>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  // The month row, the weekday row and six weeks.
  calendar: { height: 424, marginBottom: spacing.md },
});
