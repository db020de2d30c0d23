import { useInfiniteQuery } from '@tanstack/react-query';
import { flattenPages } from '../utils/pagedList';

/**
 * Reads a `{ items, nextCursor? }` list through `fetchPage(cursor)` and keeps its first pages for
 * offline use. The result's `data` is the items of every loaded page.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    meta: { persist: true },
    ...queryOptions,
  });
}
