import { buildWeeklyHours } from '../support/hours.js';
import { insertRow } from '../support/insertRow.js';

export function createLocation(context, overrides = {}) {
  const {
    donationHours = buildWeeklyHours('00:00', '24:00'),
    storeHours,
    closedDates = [],
    ...columns
  } = overrides;
  return insertRow(context, 'locations', {
    name: 'Bayside Hardware',
    address: '48 Tidewater Street, Portland, ME 04101',
    lat: 43.6615,
    lng: -70.2623,
    active: true,
    donationHours: JSON.stringify(donationHours),
    storeHours: storeHours && JSON.stringify(storeHours),
    closedDates: JSON.stringify(closedDates),
    ...columns,
  });
}

export async function createPlaceRating({ database, clock }, { reviews = [], ...columns }) {
  await database('placeRatings').insert({
    rating: 4.7,
    count: 128,
    reviews: JSON.stringify(reviews),
    fetchedAt: clock.now(),
    ...columns,
  });
}
