import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppTheme } from './useAppTheme';

/** Returns a `refreshControl` that spins for a pull only, not for background refetches. */
export function usePullToRefresh(onRefresh, { isOnHeader = false } = {}) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
