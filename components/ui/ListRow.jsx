import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import SpringPressable from './SpringPressable';
import StatusPill from './StatusPill';
import Text from './Text';

/**
 * A row of a RowGroup. With `onPress` it is a button, and ends in a chevron by default. `status`
 * holds the props of a StatusPill, which ends the row or, with large text, goes under the title.
 */
export default function ListRow({
  icon,
  tint,
  leading,
  title,
  titleLineCount,
  subtitle,
  status,
  trailing,
  ...containerProps
}) {
  const { isNarrow } = useLayout();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? SpringPressable : View;
  const hasChevron = isPressable && !status;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconTile icon={icon} tint={tint} /> : leading}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {status && isNarrow && (
          <StatusPill hasDot={false} style={styles.stackedStatus} {...status} />
        )}
      </View>
      {status && !isNarrow && (
        <StatusPill hasDot={false} style={styles.trailingStatus} {...status} />
      )}
      {trailing ?? (hasChevron && <Icon name="chevron-right" size={22} color="secondaryText" />)}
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
  stackedStatus: { alignSelf: 'flex-start', marginTop: spacing.xs },
  trailingStatus: { maxWidth: '38%' },
});
