import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import { Text } from '../ui';

const MAX_FONT_SCALE = 1.3;

/** A day of the month under `overline`, which is a short month or weekday name. */
export default function DateTile({ overline, day, tint = 'green', ...viewProps }) {
  const { fill, text } = useAppTheme().tints[tint];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]} {...viewProps}>
      <Text variant="overline" color={text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {overline}
      </Text>
      <Text variant="title" color={text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 52, alignItems: 'center', padding: 6, borderRadius: radii.input },
});
