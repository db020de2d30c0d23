import { buildWeeklyHours } from '../support/hours.js';

export async function createLocation({ database }, overrides = {}) {
  const {
    donationHours = buildWeeklyHours('00:00', '24:00'),
    storeHours,
    closedDates = [],
    ...columns
  } = overrides;
  const [location] = await database('locations')
    .insert({
      name: 'Bayside Hardware',
      address: '48 Tidewater Street, Portland, ME 04101',
      lat: 43.6615,
      lng: -70.2623,
      active: true,
      donationHours: JSON.stringify(donationHours),
      storeHours: storeHours && JSON.stringify(storeHours),
      closedDates: JSON.stringify(closedDates),
      ...columns,
    })
    .returning('*');
  return location;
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
