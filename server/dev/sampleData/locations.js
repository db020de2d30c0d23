import { readFile } from 'node:fs/promises';
import { DAY_MS, getLocalDate } from '@respruce/rules';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

function buildHours(weekdays, open, close) {
  return weekdays.map((weekday) => ({ weekday, open, close }));
}

const DONATION_HOURS = {
  always: buildHours([0, ...MONDAY_TO_FRIDAY, 6], '00:00', '24:00'),
  warehouse: [
    ...buildHours(MONDAY_TO_FRIDAY, '08:00', '18:00'),
    ...buildHours([6], '09:00', '15:00'),
  ],
  store: [...buildHours(MONDAY_TO_FRIDAY, '09:00', '17:00'), ...buildHours([6], '10:00', '14:00')],
  split: [
    ...buildHours([2, 3, 4, 5], '09:00', '12:00'),
    ...buildHours([2, 3, 4, 5], '13:00', '16:30'),
  ],
  evening: [...buildHours([2, 3, 4], '15:00', '21:00'), ...buildHours([5], '18:00', '01:00')],
  weekend: buildHours([0, 6], '10:00', '16:00'),
};

const STORE_HOURS = [
  ...buildHours([1, 2, 3, 4], '08:00', '20:00'),
  ...buildHours([5, 6], '08:00', '18:00'),
  ...buildHours([0], '12:00', '17:00'),
];

const REVIEWS = [
  [
    'Marguerite D.',
    5,
    'In and out in five minutes, and the receipt was in my inbox before I left the lot.',
  ],
  [
    'Tom B.',
    5,
    'They carried two old desktops out of my trunk and explained exactly how the drives get wiped. I had put this off for years because I worried about old tax files and family photos. I wish I had come sooner.',
  ],
  ['Hodan A.', 4, 'Friendly people. The entrance is easy to miss the first time.'],
  ['Pete L.', 5, 'Finally somewhere to take the box of mystery cables.'],
  ['Carol W.', 4, 'A short line on Saturday morning, but it moved quickly.'],
  ['Sam R.', 5, 'Good to know my old laptop is going to a student.'],
];

function getUpcomingHolidays(now) {
  const today = getLocalDate(now);
  const year = Number(today.slice(0, 4));
  return [year, year + 1]
    .flatMap((holidayYear) => ['01-01', '07-04', '12-25'].map((day) => `${holidayYear}-${day}`))
    .filter((date) => date >= today)
    .slice(0, 3);
}

function buildPlaceRating(placeId, siteIndex, now) {
  const reviews = REVIEWS.slice(siteIndex % 4).map(([author, rating, text], reviewIndex) => ({
    author,
    rating,
    text,
    time: new Date(now - (4 + siteIndex + reviewIndex * 19) * DAY_MS),
  }));
  return {
    placeId,
    rating: (49 - ((siteIndex * 2) % 7)) / 10,
    count: 212 - ((siteIndex * 84) % 197),
    reviews: JSON.stringify(reviews),
    fetchedAt: now,
  };
}

export async function loadSampleLocations({ database, clock }) {
  const now = clock.now();
  const sites = JSON.parse(await readFile(new URL('./locations.json', import.meta.url), 'utf8'));

  for (const [index, { schedule, ...site }] of sites.entries()) {
    const placeId = schedule === 'weekend' ? null : `sample-${index + 1}`;
    await database('locations').insert({
      ...site,
      placeId,
      active: true,
      donationHours: JSON.stringify(DONATION_HOURS[schedule]),
      storeHours: schedule === 'store' ? JSON.stringify(STORE_HOURS) : null,
      closedDates: JSON.stringify(schedule === 'always' ? [] : getUpcomingHolidays(now)),
    });
    if (placeId) await database('placeRatings').insert(buildPlaceRating(placeId, index, now));
  }
}
