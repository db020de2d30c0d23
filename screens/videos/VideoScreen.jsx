import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryContent, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import CoverRow from '../../components/content/CoverRow';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import { SectionTitle, Text } from '../../components/ui';
import PlayMark from '../../components/videos/PlayMark';
import VideoPlayer from '../../components/videos/VideoPlayer';
import { useVideo, useVideos } from '../../hooks/videos/useVideos';
import { sizes, spacing } from '../../styles/theme';
import { formatPublicationDate } from '../../utils/formatPublicationDate';

const SUGGESTION_COUNT = 4;

export default function VideoScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useVideo(id);
  const videos = useVideos().data ?? [];
  const suggestions = videos.filter((video) => video.id !== id).slice(0, SUGGESTION_COUNT);
  const [retryCount, setRetryCount] = useState(0);
  // A screen under another one stays mounted, and its player would keep playing.
  const isFocused = useIsFocused();

  function renderPlayer(video) {
    return (
      <VideoPlayer video={video} onRetry={() => setRetryCount(retryCount + 1)}>
        <View style={styles.text}>
          <Text variant="overline" color="primary">
            {formatPublicationDate(video)}
          </Text>
          <Text role="heading" variant="title">
            {video.title}
          </Text>
          {Boolean(video.description) && <Text color="secondaryText">{video.description}</Text>}
        </View>
      </VideoPlayer>
    );
  }

  const suggestionList = (
    <>
      {suggestions.length > 0 && <SectionTitle>More finds</SectionTitle>}
      {suggestions.map((suggestion) => (
        <CoverRow
          key={suggestion.id}
          coverUrl={suggestion.thumbnail}
          overlay={<PlayMark size={26} />}
          title={suggestion.title}
          caption={formatPublicationDate(suggestion)}
          onPress={() => navigation.setParams({ id: suggestion.id })}
        />
      ))}
    </>
  );

  return (
    <Screen title="Fun Finds">
      <QueryContent query={query} maxWidth={sizes.wideContentWidth} skeleton={<CoverSkeleton />}>
        {(video) => (
          <ScreenScrollView key={`${id} ${retryCount}`} maxWidth={sizes.wideContentWidth}>
            <TwoColumns
              primary={isFocused && renderPlayer(video)}
              secondary={suggestionList}
              widthRatio={1.5}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingVertical: spacing.xs },
});
