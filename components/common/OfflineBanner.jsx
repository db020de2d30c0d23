import { ActivityIndicator, View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useNow } from '../../hooks/useNow';
import { radii, sizes, spacing } from '../../styles/theme';
import { formatAge } from '../../utils/formatAge';
import { Icon, SpringPressable, Text } from '../ui';

/** Says that `query` shows cached data, and how old that data is. */
export default function OfflineBanner({ query }) {
  const color = useAppTheme().tints.warning.text;
  const styles = useStyles(createStyles);
  const now = useNow();
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        <Text variant="captionBold" color={color}>
          Offline
        </Text>
        {` · updated ${formatAge(query.dataUpdatedAt, now)}`}
      </Text>
      <SpringPressable
        aria-label="Retry"
        aria-busy={query.isFetching}
        onPress={() => query.refetch()}
        style={styles.retry}
      >
        {query.isFetching ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Text variant="captionBold" color={color}>
            Retry
          </Text>
        )}
      </SpringPressable>
    </View>
  );
}

const createStyles = ({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tints.warning.fill,
  },
  text: { flex: 1, marginLeft: spacing.sm, paddingVertical: spacing.xs },
  retry: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
