import { useNavigation } from '@react-navigation/native';
import { useNewsPosts } from '../../hooks/news/useNews';
import { SectionTitle } from '../ui';
import NewsCard from './NewsCard';

export default function LatestStorySection() {
  const navigation = useNavigation();
  const post = useNewsPosts().data?.[0];

  if (!post) return null;
  return (
    <>
      <SectionTitle>Latest story</SectionTitle>
      <NewsCard
        post={post}
        isFeatured
        onPress={() => navigation.navigate('NewsPost', { id: post.id })}
      />
    </>
  );
}
