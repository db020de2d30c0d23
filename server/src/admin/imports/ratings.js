import { getInstant, isLocalDate } from '@respruce/rules';
import { z } from 'zod';
import { isDateTime } from '../../http/requestValidation.js';
import { fields } from '../forms/fields.js';
import { parseFields } from '../forms/submitForm.js';
import { createDuplicateDetector } from './createDuplicateDetector.js';

const RATING_MESSAGE = 'Use a number from 1 to 5.';
const COUNT_MESSAGE = 'Use a whole number, 0 or more.';

const TEMPLATE = [
  {
    placeId: 'bayside-hardware',
    rating: 4.7,
    count: 128,
    reviews: [
      { author: 'Pete L.', rating: 5, text: 'In and out in five minutes.', time: '2026-11-02' },
    ],
  },
];

const COLUMNS = [
  {
    key: 'placeId',
    label: 'placeId',
    example: TEMPLATE[0].placeId,
    hint: "The Place ID on the site's page.",
  },
  {
    key: 'rating',
    label: 'rating',
    example: TEMPLATE[0].rating,
    hint: 'The average, from 1 to 5.',
  },
  {
    key: 'count',
    label: 'count',
    example: TEMPLATE[0].count,
    hint: 'How many ratings it is the average of.',
  },
  {
    key: 'reviews',
    label: 'reviews',
    isOptional: true,
    hint: 'A list, each with author, rating, text and time. The app shows the newest 5.',
  },
  {
    key: 'fetchedAt',
    label: 'fetchedAt',
    isOptional: true,
    hint: 'When you got the ratings. Empty means today.',
  },
];

function parseInstant(text) {
  if (isLocalDate(text)) return getInstant(text, '12:00');
  const isoText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return isDateTime(isoText) ? new Date(isoText) : null;
}

/** Also accepts a number in quotation marks. */
function coerceNumber(schema) {
  const isNumeric = (value) => typeof value === 'string' && /^\d+(\.\d+)?$/.test(value);
  return z.preprocess((value) => (isNumeric(value) ? Number(value) : value), schema);
}

const INSTANT_SCHEMA = fields.parsed(parseInstant, 'Use 2026-11-02 or 2026-11-02T15:30:00Z.');
const STARS_SCHEMA = z.number(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE);

const REVIEW_SCHEMA = z.object(
  {
    author: fields.line(120),
    rating: coerceNumber(STARS_SCHEMA.int('Use a whole number from 1 to 5.')),
    text: fields.optional(fields.text(5000), ''),
    time: INSTANT_SCHEMA,
  },
  'Use an object with author, rating, text and time.',
);

const PLACE_RATING_SCHEMA = z.object({
  placeId: fields.line(300),
  rating: coerceNumber(STARS_SCHEMA),
  count: coerceNumber(z.int32(COUNT_MESSAGE).min(0, COUNT_MESSAGE)),
  reviews: fields.optional(z.array(REVIEW_SCHEMA, 'Use a list of reviews.'), []),
  fetchedAt: fields.optional(INSTANT_SCHEMA),
});

async function createRowPlanner({ database }) {
  const storedRatings = await database('placeRatings').select('placeId');
  const storedPlaceIds = new Set(storedRatings.map(({ placeId }) => placeId));
  const locations = await database('locations').select('placeId', 'name');
  const detectDuplicate = createDuplicateDetector('placeId');

  return function planRow(values, rowNumber) {
    const record = parseFields(PLACE_RATING_SCHEMA, values);
    const { placeId, rating, count, reviews } = record;
    const location = locations.find((candidate) => candidate.placeId === placeId);
    const cells = [location?.name ?? placeId, rating, count, reviews.length].map(String);
    const skipReason = detectDuplicate(placeId, rowNumber, record);
    if (skipReason) return { status: 'skipped', cells, note: skipReason };
    const note = location ? '' : 'No site has this Place ID yet';
    return { status: storedPlaceIds.has(placeId) ? 'replaced' : 'new', cells, record, note };
  };
}

export const ratingImporter = {
  key: 'ratings',
  label: 'Ratings',
  description: 'Stars and reviews from your places provider',
  icon: 'star-outline',
  nouns: ['rating', 'ratings'],
  format: 'JSON',
  jsonTemplate: TEMPLATE,
  columns: COLUMNS,
  previewHeaders: ['Site', 'Stars', 'Ratings', 'Reviews'],
  listPath: '/admin/locations',
  createRowPlanner,
  async saveRecords({ database, clock }, placeRatings) {
    for (const { reviews, fetchedAt, ...columns } of placeRatings) {
      await database('placeRatings')
        .insert({
          ...columns,
          reviews: JSON.stringify(reviews),
          fetchedAt: fetchedAt ?? clock.now(),
        })
        .onConflict('placeId')
        .merge();
    }
  },
};
