import {
  countReceiptItems,
  formatCount,
  formatLocalDate,
  ITEM_CONDITION_LABELS,
} from '@respruce/rules';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';
import { DetailRow } from '../common';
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
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
    </>
  );
}
