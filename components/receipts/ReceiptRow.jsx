import { useNavigation } from '@react-navigation/native';
import { countReceiptItems, formatCount, formatLocalDate } from '@respruce/rules';
import { ListRow, RowGroup } from '../ui';

export default function ReceiptRow({ id, siteName, donationDate, items, status }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="receipt-text-outline"
        tint={status.tint}
        title={siteName}
        titleLineCount={2}
        subtitle={`${formatLocalDate(donationDate, 'MMM d')} · ${formatCount(countReceiptItems(items), 'item')}`}
        status={status}
        onPress={() => navigation.navigate('ReceiptDetail', { id })}
      />
    </RowGroup>
  );
}
