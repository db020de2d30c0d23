import { formatInstant, getInstant, getLocalDate } from '@respruce/rules';
import { z } from 'zod';
import { fields } from '../forms/fields.js';
import { resolveCoordinates } from '../forms/resolveCoordinates.js';

export const EVENT_SCHEMA = z.object({
  title: fields.text(100),
  description: fields.optional(fields.text(500), ''),
  date: fields.localDate(),
  endDate: fields.optional(fields.localDate()),
  startTime: fields.time(),
  endTime: fields.time(),
  address: fields.text(200),
  coordinates: fields.optional(fields.coordinates()),
  publish: fields.checkbox(),
});

/** Leaves `coordinates` empty, so that a new address is never saved with the old point. */
export function buildFormValues({ title, description, address, startsAt, endsAt }) {
  const date = getLocalDate(startsAt);
  const endDate = getLocalDate(endsAt);
  return {
    title,
    description,
    address,
    date,
    endDate: endDate === date ? '' : endDate,
    startTime: formatInstant(startsAt, 'HH:mm'),
    endTime: formatInstant(endsAt, 'HH:mm'),
  };
}

/** Converts parsed form values to event columns. An unchanged address keeps its point. */
export async function buildEventColumns(context, values, savedEvent) {
  const { title, description, address, date, endDate, startTime, endTime } = values;
  const coordinates = values.coordinates ?? (savedEvent?.address === address ? savedEvent : null);
  const { lat, lng } = await resolveCoordinates(context, { address, coordinates });
  return {
    title,
    description,
    address,
    lat,
    lng,
    startsAt: getInstant(date, startTime),
    endsAt: getInstant(endDate ?? date, endTime),
  };
}
