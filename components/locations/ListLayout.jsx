import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/theme';
import { Button, Text } from '../ui';
import LocationFilters from './LocationFilters';
import LocationList from './LocationList';
import LocationMap from './LocationMap';
import NearestButton from './NearestButton';

const TABLET_LIST_WIDTH = 380;

/** The list of sites, beside the map when `hasSideMap`. `onShowMap` adds a Map button. */
export default function ListLayout({ browser, query, hasSideMap, onShowMap }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.layout}>
      <View style={[hasSideMap ? styles.sideList : styles.fill, { paddingTop: top + spacing.lg }]}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
              Drop-off
            </Text>
            <NearestButton browser={browser} />
          </View>
          <LocationFilters
            browser={browser}
            query={query}
            trailing={
              onShowMap && (
                <Button
                  isCompact
                  variant="text"
                  icon="map-outline"
                  label="Map"
                  onPress={onShowMap}
                />
              )
            }
          />
        </View>
        <LocationList browser={browser} query={query} />
      </View>
      {hasSideMap && (
        <View style={styles.fill}>
          <LocationMap browser={browser} insets={{ top, bottom }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sideList: { width: TABLET_LIST_WIDTH, maxWidth: '58%' },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
