import { z } from 'zod';
import { fields } from '../forms/fields.js';

/** Indexed by weekday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** A time input cannot hold 24:00, so a closing at midnight arrives as 00:00. */
export function buildInterval({ open, close }) {
  return { open, close: close === '00:00' ? '24:00' : close };
}

const INTERVAL_SCHEMA = z
  .object({ open: fields.time(), close: fields.time() })
  .transform(buildInterval)
  .refine(({ open, close }) => open !== close, {
    path: ['close'],
    error: 'This is the same as the opening time.',
  });

/** Converts the hours editor's fields, such as `[Monday][0][open]`, to WeeklyHours. */
export const WEEKLY_HOURS_SCHEMA = z
  .object(
    Object.fromEntries(
      WEEKDAY_NAMES.map((name) => [name, fields.rows(INTERVAL_SCHEMA, ['open', 'close'])]),
    ),
  )
  .prefault({})
  .transform((days) =>
    WEEKDAY_NAMES.flatMap((name, weekday) => days[name].map((times) => ({ weekday, ...times }))),
  );

/** The inverse of WEEKLY_HOURS_SCHEMA. */
export function toHoursFields(weeklyHours) {
  const days = Object.fromEntries(WEEKDAY_NAMES.map((name) => [name, []]));
  for (const { weekday, open, close } of weeklyHours ?? []) {
    days[WEEKDAY_NAMES[weekday]].push({ open, close: close === '24:00' ? '00:00' : close });
  }
  return days;
}
