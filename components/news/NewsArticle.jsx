import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDevice } from '../../hooks/useDevice';
import { showToast } from '../../stores/toastStore';
import { radii, spacing } from '../../styles/theme';
import { formatPublicationDate } from '../../utils/formatPublicationDate';
import { ScreenScrollView } from '../common';
import CoverImage from '../content/CoverImage';
import MarkdownText from '../content/MarkdownText';
import { Button, Text } from '../ui';

export default function NewsArticle({ post, onRefresh }) {
  const { sharing } = useDevice();

  function handleShare() {
    sharing
      .shareText({ title: post.title, message: `${post.title}\n${post.pageUrl}` })
      .catch(() => showToast("We couldn't share this story. Try again."));
  }

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {post.coverUrl && <CoverImage url={post.coverUrl} style={styles.cover} />}
      <Text role="heading" variant="title" style={styles.title}>
        {post.title}
      </Text>
      <Text color="secondaryText">{post.summary}</Text>
      <View style={styles.byline}>
        <Text variant="overline" color="primary">
          {formatPublicationDate(post)}
        </Text>
        <Button
          isCompact
          variant="secondary"
          icon="share-variant-outline"
          label="Share"
          onPress={handleShare}
        />
      </View>
      <Divider bold />
      <MarkdownText>{post.body}</MarkdownText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.card },
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
