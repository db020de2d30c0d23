import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { SuccessMark } from '../common';
import { IconTile, Text } from '../ui';

export default function ReceiptStatusHeader({ status, hasSuccessMark = false }) {
  return (
    <View aria-live="polite" style={styles.header}>
      {hasSuccessMark ? (
        <SuccessMark />
      ) : (
        <IconTile icon={status.icon} tint={status.tint} size={64} />
      )}
      <Text role="heading" variant="title">
        {status.label}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {status.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  message: { alignSelf: 'stretch' },
});
