import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import SpringPressable from './SpringPressable';
import Text from './Text';

/** A row of a RowGroup. With `onPress` it is a button, and ends in a chevron by default. */
export default function ListRow({
  icon,
  tint,
  leading,
  title,
  subtitle,
  trailing,
  children,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? SpringPressable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconTile icon={icon} tint={tint} /> : leading}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (isPressable && <Icon name="chevron-right" size={22} color="secondaryText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
