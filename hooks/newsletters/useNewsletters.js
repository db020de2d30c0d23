import { useQuery } from '@tanstack/react-query';
import { listNewsletters } from '../../services/api/newsletters';
import { useSavedNewsletterStore } from '../../stores/savedNewsletterStore';

/**
 * Returns the newsletters query, newest issue first. Saved issues are always in its `data`, even
 * when the list is not cached or the server no longer has them.
 */
export function useNewsletters() {
  const query = useQuery({
    queryKey: ['newsletters'],
    queryFn: listNewsletters,
    meta: { persist: true },
  });
  const savedIssues = Object.values(useSavedNewsletterStore((state) => state.issuesById));
  const listedIssues = query.data ?? [];
  const unlistedIssues = savedIssues.filter(
    (savedIssue) => !listedIssues.some(({ id }) => id === savedIssue.id),
  );

  if (unlistedIssues.length === 0) return query;
  return {
    ...query,
    data: [...listedIssues, ...unlistedIssues].sort((first, second) =>
      second.issueDate.localeCompare(first.issueDate),
    ),
    dataUpdatedAt: query.dataUpdatedAt || Math.max(...savedIssues.map(({ savedAt }) => savedAt)),
  };
}

export function useSavedNewsletterCount() {
  return useSavedNewsletterStore((state) => Object.keys(state.issuesById).length);
}
