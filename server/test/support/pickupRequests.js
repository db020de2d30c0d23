import { randomUUID } from 'node:crypto';
import { getPickupDateRange } from '@respruce/rules';
import sharp from 'sharp';

/** Returns a sharp pipeline that outputs a JPEG of one color. */
export function buildPhoto({ width = 80, height = 60, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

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
