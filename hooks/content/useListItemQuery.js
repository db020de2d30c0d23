import { useQuery, useQueryClient } from '@tanstack/react-query';

/** Reads one record through `fetchItem(id)`, starting from its copy in a cached paged list. */
export function useListItemQuery({ listQueryKey, id, fetchItem }) {
  const listState = useQueryClient().getQueryState(listQueryKey);
  return useQuery({
    queryKey: [...listQueryKey, id],
    queryFn: () => fetchItem(id),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
