import { formatPickupDate, normalizeContactPhone } from '@respruce/rules';
import { ListRow, RowGroup } from '../ui';

/** The address, date and contact details of a pickup or of a validated draft. */
export default function PickupDetailRows({ pickup }) {
  const donorLines = [pickup.donorName, pickup.email].map((text) => text?.trim()).filter(Boolean);
  return (
    <RowGroup>
      <ListRow icon="map-marker-outline" title={pickup.address} subtitle="Pickup address" />
      <ListRow
        icon="calendar-outline"
        tint="violet"
        title={formatPickupDate(pickup.preferredDate)}
        subtitle="Preferred date"
      />
      <ListRow
        icon="phone-outline"
        tint="blue"
        title={normalizeContactPhone(pickup.contactPhone)}
        subtitle={donorLines.join('\n') || 'Contact phone'}
      />
    </RowGroup>
  );
}
