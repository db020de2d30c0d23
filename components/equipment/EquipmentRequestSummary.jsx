import { EQUIPMENT_STATUS_LABELS, formatEquipmentItems, formatInstant } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { IconTile, StatusPill, Text } from '../ui';
import { ITEM_TYPE_ICONS } from './itemTypes';

const STATUS_TINTS = {
  submitted: 'warning',
  approved: 'blue',
  fulfilled: 'green',
  declined: 'error',
  cancelled: 'neutral',
};

export default function EquipmentRequestSummary({ equipmentRequest }) {
  const { itemType, org, status, createdAt } = equipmentRequest;
  return (
    <View style={styles.summary}>
      <IconTile icon={ITEM_TYPE_ICONS.get(itemType) ?? 'devices'} tint="blue" size={48} />
      <View style={styles.content}>
        <Text variant="heading">{formatEquipmentItems(equipmentRequest)}</Text>
        <Text color="secondaryText">{org}</Text>
        <View style={styles.footer}>
          <StatusPill label={EQUIPMENT_STATUS_LABELS[status]} tint={STATUS_TINTS[status]} />
          <Text variant="caption" color="secondaryText">
            Sent {formatInstant(createdAt, 'MMM d, yyyy')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
