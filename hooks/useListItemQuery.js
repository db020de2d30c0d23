import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findPagedItem } from '../utils/pagedList';

/**
 * Reads one record through `fetchItem(id)`. It starts from the record's copy in the paged list
 * cached under `listQueryKey`, so a listed record also opens offline.
 */
export function useListItemQuery({ listQueryKey, id, fetchItem, ...queryOptions }) {
  const listState = useQueryClient().getQueryState(listQueryKey);
  return useQuery({
    queryKey: [...listQueryKey, id],
    queryFn: () => fetchItem(id),
    initialData: () => listState?.data && findPagedItem(listState.data, id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    ...queryOptions,
  });
}
