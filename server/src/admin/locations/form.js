import { ADDRESS_MAX_LENGTH } from '@respruce/rules';
import { z } from 'zod';
import { formatCoordinates } from '../forms/coordinates.js';
import { fields } from '../forms/fields.js';
import { toHoursFields, WEEKLY_HOURS_SCHEMA } from './weeklyHours.js';

/** The fields that the form and the import share. */
export const LOCATION_TEXT_SCHEMA = z.object({
  name: fields.line(120),
  address: fields.line(ADDRESS_MAX_LENGTH),
  notes: fields.optional(fields.text(1000), ''),
  placeId: fields.optional(fields.line(300)),
});

export const LOCATION_SCHEMA = LOCATION_TEXT_SCHEMA.extend({
  coordinates: fields.optional(fields.coordinates()),
  donationHours: WEEKLY_HOURS_SCHEMA,
  storeHours: WEEKLY_HOURS_SCHEMA,
  closedDates: fields
    .rows(z.object({ date: fields.localDate() }), ['date'])
    .transform((rows) => rows.map(({ date }) => date)),
  active: fields.checkbox(),
});

export function toLocationFields(location) {
  return {
    ...location,
    coordinates: formatCoordinates(location),
    donationHours: toHoursFields(location.donationHours),
    storeHours: toHoursFields(location.storeHours),
    closedDates: location.closedDates.map((date) => ({ date })),
  };
}
