import { useNavigation } from '@react-navigation/native';
import { countReceiptItems, formatCount, formatLocalDate } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { ListRow, RowGroup, StatusPill } from '../ui';

export default function ReceiptRow({ id, siteName, donationDate, items, status }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="receipt-text-outline"
        tint={status.tint}
        title={siteName}
        subtitle={`${formatLocalDate(donationDate, 'MMM d')} · ${formatCount(countReceiptItems(items), 'item')}`}
        trailing={
          <StatusPill
            label={status.label}
            tint={status.tint}
            hasDot={false}
            style={styles.status}
          />
        }
        onPress={() => navigation.navigate('ReceiptDetail', { id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '38%' },
});
