import { EQUIPMENT_STATUS_LABELS, formatEquipmentItems, formatInstant } from '@respruce/rules';
import { RequestCard } from '../common';
import { IconTile, StatusPill } from '../ui';
import { ITEM_TYPE_ICONS } from './itemTypes';

const STATUS_TINTS = {
  submitted: 'warning',
  approved: 'blue',
  fulfilled: 'green',
  declined: 'error',
  cancelled: 'neutral',
};

export default function EquipmentRequestCard({ equipmentRequest, onPress }) {
  const { itemType, org, status, createdAt } = equipmentRequest;
  return (
    <RequestCard
      leading={<IconTile icon={ITEM_TYPE_ICONS.get(itemType) ?? 'devices'} tint="blue" size={48} />}
      title={formatEquipmentItems(equipmentRequest)}
      subtitle={org}
      statusPill={
        <StatusPill label={EQUIPMENT_STATUS_LABELS[status]} tint={STATUS_TINTS[status]} />
      }
      dateText={`Sent ${formatInstant(createdAt, 'MMM d, yyyy')}`}
      onPress={onPress}
    />
  );
}
