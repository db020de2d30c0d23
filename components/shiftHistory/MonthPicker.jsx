import { addMonthsToLocalMonth, formatLocalDate } from '@respruce/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, sizes } from '../../styles/theme';
import { Icon, IconButton, SpringPressable, Text } from '../ui';
import MonthDialog from './MonthDialog';

export default function MonthPicker({ month, firstMonth, lastMonth, onChange }) {
  const styles = useStyles(createStyles);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const monthText = formatLocalDate(`${month}-01`, 'MMMM yyyy');

  function handleSelect(selectedMonth) {
    setIsDialogOpen(false);
    onChange(selectedMonth);
  }

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={month <= firstMonth}
        onPress={() => onChange(addMonthsToLocalMonth(month, -1))}
      />
      <SpringPressable
        aria-label={`${monthText}, choose a month`}
        style={styles.monthButton}
        onPress={() => setIsDialogOpen(true)}
      >
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {monthText}
        </Text>
        <Icon name="menu-down" color="secondaryText" />
      </SpringPressable>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={month >= lastMonth}
        onPress={() => onChange(addMonthsToLocalMonth(month, 1))}
      />
      {isDialogOpen && (
        <MonthDialog
          month={month}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onSelect={handleSelect}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  picker: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  monthButton: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
