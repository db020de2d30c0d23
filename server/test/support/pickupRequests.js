import { randomUUID } from 'node:crypto';
import { getPickupDateRange } from '@respruce/rules';

export function buildPickupRequest({ clock }, overrides) {
  return {
    id: randomUUID(),
    description: 'Twelve office desktops and two printers',
    address: '14 Juniper Ledge Rd, Bangor, ME 04401',
    preferredDate: getPickupDateRange(clock.now()).minDate,
    contactPhone: '207-555-0142',
    ...overrides,
  };
}
