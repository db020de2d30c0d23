import {
  addDaysToLocalDate,
  formatLocalDate,
  getPickupDateRange,
  PICKUP_MIN_LEAD_DAYS,
  formatPickupDate,
} from '@respruce/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../styles/theme';
import { DatePickerDialog } from '../common';
import { Button, Card, FieldMessage, Text } from '../ui';

const TILE_COUNT = 5;
const TILE_LINES = [
  { pattern: 'EEE', variant: 'caption' },
  { pattern: 'd', variant: 'heading' },
  { pattern: 'MMM', variant: 'caption' },
];

/** Lists the first available days, or the days up to `selectedDate` if that comes later. */
function listTileDates(minDate, selectedDate) {
  const defaultLastDate = addDaysToLocalDate(minDate, TILE_COUNT - 1);
  const lastDate = selectedDate > defaultLastDate ? selectedDate : defaultLastDate;
  return Array.from({ length: TILE_COUNT }, (_, index) =>
    addDaysToLocalDate(lastDate, index + 1 - TILE_COUNT),
  );
}

function DateTile({ date, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Card
      role="radio"
      aria-label={formatPickupDate(date)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {TILE_LINES.map(({ pattern, variant }) => (
        <Text
          key={pattern}
          variant={variant}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {formatLocalDate(date, pattern)}
        </Text>
      ))}
    </Card>
  );
}

export default function PreferredDateField({ control }) {
  const styles = useStyles(createStyles);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'preferredDate' });
  const { minDate, maxDate } = getPickupDateRange(useNow());
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  function handleOpenCalendar() {
    Keyboard.dismiss();
    setIsCalendarVisible(true);
  }

  function handleSelect(date) {
    setIsCalendarVisible(false);
    onChange(date);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          Preferred date
        </Text>
        <Button variant="text" isCompact label="Calendar" onPress={handleOpenCalendar} />
      </View>
      <View role="radiogroup" aria-label="Preferred date" style={styles.tiles}>
        {listTileDates(minDate, value).map((date) => (
          <DateTile
            key={date}
            date={date}
            isSelected={date === value}
            onPress={() => handleSelect(date)}
          />
        ))}
      </View>
      <FieldMessage
        error={fieldState.error?.message}
        hint={`We need at least ${PICKUP_MIN_LEAD_DAYS} days to plan a route.`}
      />
      <DatePickerDialog
        isVisible={isCalendarVisible}
        title="Preferred date"
        value={value >= minDate ? value : minDate}
        minDate={minDate}
        maxDate={maxDate}
        onConfirm={handleSelect}
        onCancel={() => setIsCalendarVisible(false)}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    borderRadius: radii.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
});
