import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import AcceptedCategoryRow from '../../components/donate/AcceptedCategoryRow';
import DataSecurityLink from '../../components/donate/DataSecurityLink';
import { RowGroup, SearchField, SectionTitle } from '../../components/ui';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';
import { useCategorySearch } from '../../hooks/useCategorySearch';
import { spacing } from '../../styles/theme';

function renderSection({ item: { title, tint, categories } }) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {categories.map((category) => (
          <AcceptedCategoryRow key={category.id} category={category} tint={tint} />
        ))}
      </RowGroup>
    </View>
  );
}

export default function AcceptedItemsScreen({ navigation }) {
  const query = useAcceptedCategories();
  const { searchText, setSearchText, sections } = useCategorySearch(query.data);
  const contactAction = { label: 'Contact us', onPress: () => navigation.navigate('About') };

  const emptyState = searchText ? (
    <EmptyState
      title="Not on our list"
      message={`We found nothing for “${searchText.trim()}”. Try another word, or check with us before you bring it.`}
      action={contactAction}
    />
  ) : (
    <EmptyState
      message="We're updating this list. Check with us before you come."
      action={contactAction}
    />
  );

  return (
    <Screen
      title="Accepted items"
      subtitle="Nearly all electronics, working or not"
      headerContent={
        <SearchField
          label="Search accepted items"
          placeholder="Try “iPad” or “printer”"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryContent query={query}>
        {() => (
          <ScreenList
            query={query}
            data={sections}
            keyExtractor={(section) => section.title}
            renderItem={renderSection}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<DataSecurityLink />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
