import { QueryContent, Screen } from '../../components/common';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import NewsArticle from '../../components/news/NewsArticle';
import { useNewsPost } from '../../hooks/news/useNews';

export default function NewsPostScreen({ route }) {
  const query = useNewsPost(route.params.id);
  return (
    <Screen title="Story">
      <QueryContent query={query} skeleton={<CoverSkeleton />}>
        {(post) => <NewsArticle key={post.id} post={post} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
