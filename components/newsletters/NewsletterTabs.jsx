import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Chip, TAB_LIST_PROPS } from '../ui';

export default function NewsletterTabs({ tabs, selectedTab, onSelect }) {
  return (
    <ScrollView
      horizontal
      {...TAB_LIST_PROPS}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Chip
          key={tab.label}
          role="tab"
          aria-selected={tab === selectedTab}
          label={tab.label}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab.label)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
