import { ScrollView } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

/** Scrolls a screen's content clear of the tab bar. `onRefresh` adds pull to refresh. */
export default function ScreenScrollView({ maxWidth, onRefresh, ...scrollViewProps }) {
  return (
    <ScrollView
      contentContainerStyle={useContentStyle(maxWidth)}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...scrollViewProps}
    />
  );
}
