import { EmptyState, QueryContent, Screen, ScreenList, SplitView } from '../../components/common';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import NewsIllustration from '../../components/illustrations/NewsIllustration';
import NewsArticle from '../../components/news/NewsArticle';
import NewsCard from '../../components/news/NewsCard';
import { useListSelection } from '../../hooks/content/useListSelection';
import { useNewsPosts } from '../../hooks/news/useNews';

export default function NewsScreen({ navigation }) {
  const query = useNewsPosts();
  const { selectedItem: openPost, openItem } = useListSelection(query.data ?? [], 'NewsPost');

  const list = (
    <ScreenList
      query={query}
      renderItem={({ item: post, index }) => (
        <NewsCard
          post={post}
          isFeatured={index === 0 && !openPost}
          isSelected={post === openPost}
          onPress={() => openItem(post)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<NewsIllustration size={180} />}
          message="Stories from the warehouse and from Maine classrooms will appear here."
          action={{ label: 'Read about us', onPress: () => navigation.navigate('About') }}
        />
      }
    />
  );

  return (
    <Screen title="News" subtitle="Stories from around Maine">
      <QueryContent query={query} maxWidth="100%" skeleton={<CoverSkeleton rowCount={3} />}>
        {() => (
          <SplitView
            list={list}
            detail={openPost && <NewsArticle key={openPost.id} post={openPost} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
