import { FlatList } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import ListSkeleton from './ListSkeleton';

/** A virtualized list of `query.data` that refreshes on pull and loads further pages. */
export default function ScreenList({ query, maxWidth, ...listProps }) {
  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={query.data}
      contentContainerStyle={useContentStyle(maxWidth)}
      refreshControl={usePullToRefresh(query.refetch)}
      onEndReached={handleEndReached}
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
