import { formatPickupDate, normalizeContactPhone } from '@respruce/rules';
import { ListRow, RowGroup } from '../ui';

/** The address, date and contact details of a pickup or of a validated draft. */
export default function PickupDetailRows({ pickup }) {
  const donorLines = [pickup.donorName, pickup.email].map((text) => text?.trim()).filter(Boolean);
  return (
    <RowGroup>
      <ListRow icon="map-marker-outline" title="Address" subtitle={pickup.address} />
      <ListRow
        icon="calendar-outline"
        tint="violet"
        title="Preferred date"
        subtitle={formatPickupDate(pickup.preferredDate)}
      />
      <ListRow
        icon="phone-outline"
        tint="blue"
        title="Contact"
        subtitle={[normalizeContactPhone(pickup.contactPhone), ...donorLines].join('\n')}
      />
    </RowGroup>
  );
}
