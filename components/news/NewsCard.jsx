import { formatPublicationDate } from '../../utils/formatPublicationDate';
import CoverCard from '../content/CoverCard';
import CoverRow from '../content/CoverRow';

export default function NewsCard({ post, isFeatured, isSelected, onPress }) {
  const date = formatPublicationDate(post);
  const cardProps = { coverUrl: post.coverUrl, title: post.title, onPress };
  return isFeatured ? (
    <CoverCard {...cardProps} overline={date} summary={post.summary} />
  ) : (
    <CoverRow {...cardProps} caption={date} isSelected={isSelected} />
  );
}
