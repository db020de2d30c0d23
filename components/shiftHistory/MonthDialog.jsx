import { addMonthsToLocalMonth, formatLocalDate } from '@respruce/rules';
import { View } from 'react-native';
import { ChipGroup, ConfirmDialog, Text } from '../ui';

/** Returns `[year, options]` pairs, latest year first. */
function listOptionsByYear(firstMonth, lastMonth) {
  const optionsByYear = new Map();
  for (let month = lastMonth; month >= firstMonth; month = addMonthsToLocalMonth(month, -1)) {
    const year = month.slice(0, 4);
    const option = { value: month, label: formatLocalDate(`${month}-01`, 'MMM') };
    optionsByYear.set(year, [option, ...(optionsByYear.get(year) ?? [])]);
  }
  return [...optionsByYear];
}

export default function MonthDialog({ month, firstMonth, lastMonth, onSelect }) {
  return (
    <ConfirmDialog
      isVisible
      title="Choose a month"
      message={`Your history starts in ${formatLocalDate(`${firstMonth}-01`, 'MMMM yyyy')}.`}
      confirmLabel="This month"
      onConfirm={() => onSelect(lastMonth)}
      onCancel={() => onSelect(month)}
    >
      {listOptionsByYear(firstMonth, lastMonth).map(([year, options]) => (
        <View key={year}>
          <Text variant="label">{year}</Text>
          <ChipGroup label={year} options={options} value={month} onChange={onSelect} />
        </View>
      ))}
    </ConfirmDialog>
  );
}
