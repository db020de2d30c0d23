import { formatFileSize } from '@respruce/rules';
import { View } from 'react-native';
import { useSavedNewsletter } from '../../hooks/newsletters/useSavedNewsletter';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

/** Shows an issue's size, its download progress, or that it is saved. */
export default function SaveStatus({ issue }) {
  const styles = useStyles(createStyles);
  const { status, progress } = useSavedNewsletter(issue);

  if (status === 'unsaved') {
    return (
      <Text variant="caption" color="secondaryText">
        PDF · {formatFileSize(issue.sizeBytes)}
      </Text>
    );
  }
  if (status === 'saving') {
    const percent = Math.floor(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Saving"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.row}
      >
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text variant="captionBold" color="primary">
          {percent}%
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="check-circle" size={16} color="primary" />
      <Text aria-live="polite" variant="captionBold" color="primary" style={styles.label}>
        {status === 'saved' ? 'Saved for offline' : 'Older version saved'}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
