import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useContentStyle';
import { spacing } from '../../styles/theme';
import FloatingMapButton from './FloatingMapButton';
import LocationCarousel from './LocationCarousel';
import LocationFilters from './LocationFilters';
import LocationMap from './LocationMap';
import NearestButton from './NearestButton';
import NoMatchesCard from './NoMatchesCard';

export default function PhoneMapLayout({ browser, query, onShowList }) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomInset() + spacing.xxl;
  const [insets, setInsets] = useState({ top: 0, bottom: 0 });
  const { locations, selectedLocation, selectLocation } = browser;

  function updateInset(edge, { nativeEvent }) {
    setInsets((previousInsets) => ({ ...previousInsets, [edge]: nativeEvent.layout.height }));
  }

  return (
    <View style={styles.layout}>
      <LocationMap browser={browser} insets={insets} />
      <View style={[styles.top, { paddingTop }]} onLayout={(event) => updateInset('top', event)}>
        <LocationFilters browser={browser} query={query} />
      </View>
      <View
        style={[styles.bottom, { paddingBottom }]}
        onLayout={(event) => updateInset('bottom', event)}
      >
        <View style={styles.buttons}>
          <FloatingMapButton icon="format-list-bulleted" label="List" onPress={onShowList} />
          <NearestButton browser={browser} />
        </View>
        {selectedLocation ? (
          <LocationCarousel
            locations={locations}
            selectedLocation={selectedLocation}
            onSelect={selectLocation}
          />
        ) : (
          <NoMatchesCard browser={browser} style={styles.noMatches} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  top: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  bottom: { gap: spacing.md, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'box-none',
  },
  noMatches: { marginHorizontal: spacing.xxl },
});
