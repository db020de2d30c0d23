import {
  ADDRESS_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  normalizeContactPhone,
} from '@respruce/rules';
import { z } from 'zod';
import { fields } from '../forms/fields.js';

const MAX_ROLE_COUNT = 20;
const MAX_IMPACT_FIGURE_COUNT = 8;

function hasDistinctNames(names) {
  return new Set(names.map((name) => name.toLowerCase())).size === names.length;
}

// The receipt details are required, so a live site can never lose them.
export const ORGANIZATION_SCHEMA = z.object({
  name: fields.line(120),
  legalName: fields.line(200),
  address: fields.line(ADDRESS_MAX_LENGTH),
  ein: fields
    .line(20)
    .transform((text) => text.replace(/[\s\p{Dash}]/gu, ''))
    .pipe(z.string().regex(/^\d{9}$/, 'Enter the 9 digits, like 12-3456789.'))
    .transform((digits) => `${digits.slice(0, 2)}-${digits.slice(2)}`),
  email: fields.optional(fields.email()),
  phone: fields.optional(
    fields
      .line(40)
      .transform(normalizeContactPhone)
      .pipe(z.string('Enter a phone number with its area code.')),
  ),
  website: fields.optional(fields.url()),
  volunteerContactName: fields.optional(fields.line(DISPLAY_NAME_MAX_LENGTH)),
  volunteerContactTitle: fields.optional(fields.line(120)),
});

export const WAREHOUSE_SCHEMA = z.object({
  name: fields.line(120),
  address: fields.line(ADDRESS_MAX_LENGTH),
  coordinates: fields.optional(fields.coordinates()),
  shiftRoles: fields
    .rows(z.object({ name: fields.line(40) }), ['name'])
    .transform((rows) => rows.map(({ name }) => name))
    .pipe(
      z
        .array(z.string())
        .min(1, 'Keep at least one role.')
        .max(MAX_ROLE_COUNT, `Use at most ${MAX_ROLE_COUNT} roles.`)
        .refine(hasDistinctNames, 'Two roles have the same name.'),
    ),
});

export const STORY_SCHEMA = z.object({
  story: fields.text(10_000),
  impact: fields
    .rows(z.object({ label: fields.line(60), value: fields.integer(0, 999_999_999) }), [
      'label',
      'value',
    ])
    .refine(
      (figures) => figures.length <= MAX_IMPACT_FIGURE_COUNT,
      `Use at most ${MAX_IMPACT_FIGURE_COUNT} numbers.`,
    )
    .refine(
      (figures) => hasDistinctNames(figures.map(({ label }) => label)),
      'Two numbers count the same thing.',
    ),
});
