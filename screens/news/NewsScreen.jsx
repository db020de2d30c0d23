import { useState } from 'react';
import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import SplitView from '../../components/content/SplitView';
import NewsArticle from '../../components/news/NewsArticle';
import NewsCard from '../../components/news/NewsCard';
import { useIsSplitView } from '../../hooks/content/useIsSplitView';
import { useNewsPosts } from '../../hooks/news/useNews';

export default function NewsScreen({ navigation }) {
  const query = useNewsPosts();
  const isSplitView = useIsSplitView();
  const [selectedId, setSelectedId] = useState(null);
  const posts = query.data ?? [];
  const openPost = isSplitView ? (posts.find(({ id }) => id === selectedId) ?? posts[0]) : null;

  function handleSelect({ id }) {
    if (isSplitView) setSelectedId(id);
    else navigation.navigate('NewsPost', { id });
  }

  const list = (
    <ScreenList
      query={query}
      renderItem={({ item: post, index }) => (
        <NewsCard
          post={post}
          isFeatured={index === 0 && !isSplitView}
          isSelected={post === openPost}
          onPress={() => handleSelect(post)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          message="Stories from the warehouse and from Maine classrooms will appear here."
          action={{ label: 'Read about us', onPress: () => navigation.navigate('About') }}
        />
      }
    />
  );

  return (
    <Screen title="News" subtitle="Stories and updates from around Maine">
      <QueryContent query={query} skeleton={<CoverSkeleton rowCount={3} />}>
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
