import { formatIssueMonth } from '@respruce/rules';
import { ErrorState, QueryContent, Screen } from '../../components/common';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import NewsletterReader from '../../components/newsletters/NewsletterReader';
import { useNewsletters } from '../../hooks/newsletters/useNewsletters';

export default function NewsletterReaderScreen({ route }) {
  const query = useNewsletters();
  const issue = query.data?.find(({ id }) => id === route.params.id);

  return (
    <Screen title={issue?.title ?? 'Newsletter'} subtitle={issue && formatIssueMonth(issue)}>
      {issue ? (
        <NewsletterReader key={issue.id} issue={issue} />
      ) : (
        <QueryContent query={query} skeleton={<CoverSkeleton />}>
          {() => <ErrorState error={{ code: 'not_found' }} onRetry={query.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}
