import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Card, Text } from '../ui';
import CoverImage from './CoverImage';

/** A pressable card with a small picture beside its text. */
export default function CoverRow({ coverUrl, overlay, title, caption, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Card
      aria-label={`${title}, ${caption}${isSelected ? ', open' : ''}`}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <CoverImage url={coverUrl} aspectRatio={5 / 4} style={styles.cover}>
        {overlay}
      </CoverImage>
      <View style={styles.text}>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  selectedRow: { padding: 9, borderWidth: 2, borderColor: colors.primary },
  cover: { width: 100, borderRadius: radii.input },
  text: { flex: 1, gap: spacing.xs },
});
