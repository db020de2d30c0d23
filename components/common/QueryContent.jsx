import { StyleSheet, View } from 'react-native';
import { isPermanentFailure } from '../../services/api/ApiError';
import { sizes, spacing } from '../../styles/theme';
import { FadeInView } from '../ui';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import OfflineBanner from './OfflineBanner';
import ScreenScrollView from './ScreenScrollView';

/**
 * Shows the state of a react-query result: `skeleton` while it loads, an error with Retry when
 * there is nothing to show, and otherwise `children(data)`, under the Offline banner if the last
 * request failed. `maxWidth` is that of the content, which the skeleton and the banner match.
 */
export default function QueryContent({
  query,
  skeleton = <ListSkeleton />,
  maxWidth = sizes.formWidth,
  children,
}) {
  const { data, error } = query;

  if (error && (data === undefined || isPermanentFailure(error))) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={query.refetch} />
      </ScreenScrollView>
    );
  }
  if (data === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.content}>
        <ScreenScrollView maxWidth={maxWidth} scrollEnabled={false}>
          {skeleton}
        </ScreenScrollView>
      </View>
    );
  }
  return (
    <FadeInView style={styles.content}>
      {error && (
        <View style={[styles.banner, { maxWidth }]}>
          <OfflineBanner query={query} />
        </View>
      )}
      {children(data)}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  banner: { alignSelf: 'center', width: '100%', padding: spacing.lg, paddingBottom: 0 },
});
