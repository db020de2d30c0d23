import { FlatList, Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useAppTheme';
import { useCategorySearch } from '../../hooks/useCategorySearch';
import { radii, sizes, spacing } from '../../styles/theme';
import { IconButton, ListRow, SearchField, Text } from '../ui';

/** A sheet that lists the accepted categories. */
export default function CategoryPicker({ categories, onSelect, onClose }) {
  const styles = useStyles(createStyles);
  const { searchText, setSearchText, sections } = useCategorySearch(categories);
  const rows = sections.flatMap((section) =>
    section.categories.map((category) => ({ ...category, tint: section.tint })),
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.backdrop}>
          <KeyboardAvoidingView behavior="padding" style={styles.sheet}>
            <View style={styles.header}>
              <View style={styles.titleRow}>
                <Text role="heading" variant="title" style={styles.title}>
                  What are you giving?
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              <SearchField
                label="Search items"
                placeholder="Try “iPad” or “charger”"
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
            <FlatList
              data={rows}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <ListRow
                  icon={item.icon}
                  tint={item.tint}
                  title={item.name}
                  subtitle={item.summary}
                  onPress={() => onSelect(item.name)}
                />
              )}
              ListEmptyComponent={
                <Text color="secondaryText" align="center">
                  That isn’t on our list. Try another word.
                </Text>
              }
            />
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { flex: 1, paddingTop: spacing.xxxl, backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  title: { flex: 1 },
  list: { paddingHorizontal: spacing.xl, paddingBottom: sizes.touchTarget },
});
