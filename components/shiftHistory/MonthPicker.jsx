import { addMonthsToLocalMonth, formatLocalDate } from '@respruce/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, sizes } from '../../styles/theme';
import { Icon, IconButton, SpringPressable, Text } from '../ui';

function formatMonth(month) {
  return formatLocalDate(`${month}-01`, 'MMMM yyyy');
}

function listMonthsDescending(firstMonth, lastMonth) {
  const months = [lastMonth];
  while (months.at(-1) > firstMonth) months.push(addMonthsToLocalMonth(months.at(-1), -1));
  return months;
}

export default function MonthPicker({ month, firstMonth, lastMonth, onChange }) {
  const styles = useStyles(createStyles);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function handleSelect(selectedMonth) {
    setIsMenuOpen(false);
    onChange(selectedMonth);
  }

  const menuButton = (
    <SpringPressable
      aria-label={`${formatMonth(month)}, choose a month`}
      style={styles.menuButton}
      onPress={() => setIsMenuOpen(true)}
    >
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatMonth(month)}
      </Text>
      <Icon name="menu-down" color="secondaryText" />
    </SpringPressable>
  );

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={month <= firstMonth}
        onPress={() => onChange(addMonthsToLocalMonth(month, -1))}
      />
      <Menu
        visible={isMenuOpen}
        anchor={menuButton}
        anchorPosition="bottom"
        contentStyle={styles.menu}
        onDismiss={() => setIsMenuOpen(false)}
      >
        {listMonthsDescending(firstMonth, lastMonth).map((listedMonth) => (
          <Menu.Item
            key={listedMonth}
            title={formatMonth(listedMonth)}
            accessibilityState={{ selected: listedMonth === month }}
            trailingIcon={() => listedMonth === month && <Icon name="check" color="primary" />}
            onPress={() => handleSelect(listedMonth)}
          />
        ))}
      </Menu>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={month >= lastMonth}
        onPress={() => onChange(addMonthsToLocalMonth(month, 1))}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  picker: {
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  menuButton: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  menu: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
