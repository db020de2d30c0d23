// zod schemas for the strings that HTML forms send, with messages written for staff.
import { isLocalDate, isValidEmail, normalizeEmail } from '@respruce/rules';
import { z } from 'zod';
import { getCoordinatesError, parseCoordinates } from './coordinates.js';
import { MEGABYTE } from './parsers.js';

const REQUIRED_MESSAGE = 'Fill this in.';
const PARSED_TEXT_MAX_LENGTH = 2000;

function formatNumber(value) {
  return value.toLocaleString('en-US');
}

function isBlank(value) {
  return value == null || (typeof value === 'string' && value.trim() === '');
}

function splitList(text, separator) {
  const items = text.split(separator).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}

// Browsers send a line break as CRLF but count it as one character for maxlength.
function createStringSchema(message) {
  return z.string(message).overwrite((value) => value.replaceAll('\r\n', '\n').trim());
}

function createCheckedSchema(isValid, message) {
  return createStringSchema(message).refine(isValid, { error: message, abort: true });
}

export const fields = {
  text: (maxLength) =>
    createStringSchema(REQUIRED_MESSAGE)
      .min(1, REQUIRED_MESSAGE)
      .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`),

  /** Text on one line: each run of whitespace becomes a space. */
  line: (maxLength) => fields.text(maxLength).overwrite((text) => text.replace(/\s+/g, ' ')),

  /** Optional text that is split at `separator` into distinct, trimmed items. */
  list: (maxLength, separator) =>
    fields.optional(fields.text(maxLength), '').transform((text) => splitList(text, separator)),

  /** A blank or absent field gives `blankValue`. */
  optional: (schema, blankValue = null) =>
    z
      .preprocess((value) => (isBlank(value) ? undefined : value), schema.optional())
      .optional()
      .transform((value) => value ?? blankValue),

  /** Gives what `parseText` returns, and fails with `message` when that is null or undefined. */
  parsed: (parseText, message) =>
    createStringSchema(message)
      .max(PARSED_TEXT_MAX_LENGTH, message)
      .transform((text) => parseText(text))
      .refine((value) => value != null, { error: message, abort: true }),

  email: () =>
    createCheckedSchema(isValidEmail, 'Enter an e-mail address like name@example.org.').transform(
      normalizeEmail,
    ),

  url: () =>
    createStringSchema(REQUIRED_MESSAGE)
      .max(500, 'Use at most 500 characters.')
      .pipe(z.httpUrl('Enter a full web address, starting with https://.')),

  integer(min, max, hint = '') {
    const message =
      `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}. ${hint}`.trim();
    return createCheckedSchema((text) => /^(\d+|\d{1,3}(,\d{3})+)$/.test(text), message)
      .transform((text) => Number(text.replaceAll(',', '')))
      .pipe(z.number(message).min(min, message).max(max, message));
  },

  /** `options` is an array of values or a `{ value: label }` object. */
  choice: (options) =>
    z.enum(Array.isArray(options) ? options : Object.keys(options), 'Choose one from the list.'),

  uuid: () => z.guid('Choose one from the list.'),

  checkbox: () => z.unknown().optional().transform(Boolean),

  localDate: () => createCheckedSchema(isLocalDate, 'Enter a date.'),

  time: () =>
    createCheckedSchema((text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text), 'Enter a time.'),

  /** Gives `{ lat, lng }` from what a map's "copy coordinates" action produces. */
  coordinates: () =>
    fields
      .parsed(parseCoordinates, 'Enter latitude and longitude, like 43.6770, -70.3712.')
      .refine((point) => !getCoordinatesError(point), {
        error: ({ input }) => getCoordinatesError(input),
      }),

  /** Gives `{ buffer, originalname }`. */
  file: (maxBytes) =>
    z
      .object({ buffer: z.instanceof(Buffer), originalname: z.string() }, 'Choose a file.')
      .refine(({ buffer }) => buffer.length > 0, 'That file is empty.')
      .refine(
        ({ buffer }) => buffer.length <= maxBytes,
        `That file is too large. The limit is ${maxBytes / MEGABYTE} MB.`,
      ),

  /** The rows of a repeater. A row in which all of `contentKeys` are blank is left out. */
  rows(rowSchema, contentKeys) {
    const isBlankRow = (row) => contentKeys.every((key) => isBlank(row?.[key]));
    return z
      .array(
        z.preprocess((row) => (isBlankRow(row) ? null : row), rowSchema.nullable()),
        'Check these rows.',
      )
      .default([])
      .transform((rows) => rows.filter(Boolean));
  },
};
