import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { describePendingStatus } from '../../utils/receiptStatus';
import { Text } from '../ui';
import ReceiptRow from './ReceiptRow';

export default function PendingReceiptList({ pendingReceipts }) {
  return (
    <View style={styles.list}>
      <Text role="heading" variant="heading">
        On this phone
      </Text>
      {pendingReceipts.map((pendingReceipt) => {
        const { request, siteName, donationDate } = pendingReceipt;
        return (
          <ReceiptRow
            key={request.id}
            {...request}
            siteName={siteName}
            donationDate={donationDate}
            status={describePendingStatus(pendingReceipt)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
