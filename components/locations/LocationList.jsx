import { useEffect, useRef } from 'react';
import { useStyles } from '../../hooks/useAppTheme';
import { spacing } from '../../styles/theme';
import { ScreenList } from '../common';
import LocationCard from './LocationCard';
import NoMatchesCard from './NoMatchesCard';

/** Lists the sites. The selected one shows its buttons and scrolls into view. */
export default function LocationList({ browser, query }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const { locations, selectedLocation, choice, selectLocation } = browser;
  const selectedIndex = locations.indexOf(selectedLocation);

  useEffect(() => {
    if (selectedIndex >= 0)
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.4 });
  }, [selectedIndex, choice]);

  function handleUnmeasuredRow({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * (averageItemLength + spacing.md) });
  }

  function renderLocation({ item }) {
    if (item === selectedLocation)
      return <LocationCard location={item} style={styles.selectedCard} />;
    return <LocationCard location={item} onPress={() => selectLocation(item.id)} />;
  }

  return (
    <ScreenList
      ref={listRef}
      query={query}
      data={locations}
      renderItem={renderLocation}
      onScrollToIndexFailed={handleUnmeasuredRow}
      ListEmptyComponent={<NoMatchesCard browser={browser} />}
    />
  );
}

const createStyles = ({ colors }) => ({
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
});
