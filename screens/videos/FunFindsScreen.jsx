import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import CoverCard from '../../components/content/CoverCard';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import PlayMark from '../../components/videos/PlayMark';
import { useLayout } from '../../hooks/useLayout';
import { useVideos } from '../../hooks/videos/useVideos';
import { sizes, spacing } from '../../styles/theme';
import { formatPublicationDate } from '../../utils/formatPublicationDate';

const MIN_COLUMN_WIDTH = 300;

export default function FunFindsScreen({ navigation }) {
  const query = useVideos();
  const contentWidth = Math.min(useLayout().screenWidth, sizes.wideContentWidth);
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_COLUMN_WIDTH));
  const isGrid = columnCount > 1;

  function renderVideo({ item: video }) {
    return (
      <View style={isGrid && [styles.cell, { width: `${100 / columnCount}%` }]}>
        <CoverCard
          coverUrl={video.thumbnail}
          overlay={<PlayMark size={48} />}
          overline={formatPublicationDate(video)}
          title={video.title}
          onPress={() => navigation.navigate('Video', { id: video.id })}
          style={styles.card}
        />
      </View>
    );
  }

  return (
    <Screen title="Fun Finds" subtitle="Treasures that reach our warehouse">
      <QueryContent
        query={query}
        maxWidth={sizes.wideContentWidth}
        skeleton={<CoverSkeleton rowCount={2} />}
      >
        {() => (
          <ScreenList
            // FlatList cannot change numColumns while it is mounted.
            key={columnCount}
            query={query}
            maxWidth={sizes.wideContentWidth}
            numColumns={columnCount}
            columnWrapperStyle={isGrid ? styles.row : undefined}
            renderItem={renderVideo}
            ListEmptyComponent={
              <EmptyState
                message="When something curious turns up in a donation, we'll film it for you."
                action={{ label: 'Read the news', onPress: () => navigation.navigate('News') }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md / 2 },
  cell: { paddingHorizontal: spacing.md / 2 },
  card: { flexGrow: 1 },
});
