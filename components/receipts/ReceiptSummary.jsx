import {
  countReceiptItems,
  formatCount,
  formatLocalDate,
  ITEM_CONDITION_LABELS,
} from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';
import { spacing } from '../../styles/theme';
import { Card, ListRow, RowGroup, SectionTitle, Text } from '../ui';

/** Shows an issued or pending receipt; a pending one has no `issueDate`. */
export default function ReceiptSummary({ items, donorName, siteName, donationDate, issueDate }) {
  const { data: categories } = useAcceptedCategories();
  const details = [
    { label: 'Donor', value: donorName },
    { label: 'Received at', value: siteName },
    { label: 'Donation date', value: formatLocalDate(donationDate) },
    { label: 'Issue date', value: issueDate && formatLocalDate(issueDate) },
  ].filter(({ value }) => value);

  return (
    <>
      <SectionTitle>{formatCount(countReceiptItems(items), 'item')}</SectionTitle>
      <RowGroup>
        {items.map(({ category, qty, condition, description }, index) => (
          <ListRow
            key={index}
            icon={categories?.find(({ name }) => name === category)?.icon ?? 'devices'}
            title={category}
            subtitle={[ITEM_CONDITION_LABELS[condition], description].filter(Boolean).join(' · ')}
            trailing={<Text variant="label">× {qty}</Text>}
          />
        ))}
      </RowGroup>
      <Card>
        {details.map(({ label, value }) => (
          <View key={label} accessible style={styles.detail}>
            <Text color="secondaryText">{label}</Text>
            <Text variant="label" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  value: { flex: 1 },
});
