import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../ui';
import NewsCard from './NewsCard';

export default function LatestStorySection({ post }) {
  const navigation = useNavigation();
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
