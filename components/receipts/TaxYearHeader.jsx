import { formatCount } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import GivingStatementButton from '../documents/GivingStatementButton';
import { Text } from '../ui';

/** `total` is undefined when every receipt of the year is void. */
export default function TaxYearHeader({ taxYear, total }) {
  return (
    <View style={styles.header}>
      <View>
        <Text role="heading" variant="heading">
          {taxYear} tax year
        </Text>
        {total && (
          <Text variant="caption" color="secondaryText">
            {formatCount(total.receiptCount, 'receipt')} · {formatCount(total.itemCount, 'item')}
          </Text>
        )}
      </View>
      {total && <GivingStatementButton taxYear={taxYear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
