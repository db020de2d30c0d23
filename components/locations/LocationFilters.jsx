import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { OfflineBanner, PositionNotice } from '../common';
import { ChipGroup, Notice, SearchField } from '../ui';

const FILTER_OPTIONS = [
  { value: false, label: 'All sites' },
  { value: true, label: 'Open now' },
];

export default function LocationFilters({ browser, query, trailing }) {
  return (
    <View style={styles.filters}>
      <SearchField
        label="Search sites"
        placeholder="Search by name, town or ZIP"
        value={browser.searchText}
        onChangeText={browser.setSearchText}
      />
      <View style={styles.row}>
        <ChipGroup
          label="Sites to show"
          options={FILTER_OPTIONS}
          value={browser.isOpenOnly}
          onChange={browser.setIsOpenOnly}
        />
        {trailing}
      </View>
      {browser.isShowingNearbySites && (
        <Notice
          message={`There's no site in ${browser.searchText.trim()} yet. These are the closest.`}
        />
      )}
      {query.isError && <OfflineBanner query={query} />}
      {browser.positionProblem && !browser.searchText && (
        <PositionNotice
          outcome={browser.positionProblem}
          purpose="for Nearest and distances"
          onRetry={browser.selectNearest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
