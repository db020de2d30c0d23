import { findNearestLocation, formatWeekdayHours, getOpenStatus } from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import { buildWeeklyHours } from '../support/hours.js';
import OPEN_STATUS_CASES from './open-status.json';

const timezone = 'America/New_York';

describe('getOpenStatus', () => {
  it.each(OPEN_STATUS_CASES)(
    'matches $category at $currentTime',
    ({ currentTime, expected, ...schedule }) => {
      const status = getOpenStatus(schedule, new Date(currentTime));

      const { opensAt, closesAt } = expected;
      expect(status).toMatchObject({
        ...expected,
        ...(opensAt && { opensAt: new Date(opensAt) }),
        ...(closesAt && { closesAt: new Date(closesAt) }),
      });
    },
  );

  it('has no closing time for a site that is always open', () => {
    const hours = buildWeeklyHours('00:00', '24:00');

    expect(
      getOpenStatus({ hours, timezone }, new Date('2027-06-01T12:00:00Z')).closesAt,
    ).toBeNull();
  });

  it('ends overnight hours at midnight before a closed date', () => {
    const schedule = {
      hours: buildWeeklyHours('20:00', '02:00', [5]),
      timezone,
      closedDates: ['2027-01-09'],
    };

    const { closesAt } = getOpenStatus(schedule, new Date('2027-01-08T21:00:00-05:00'));

    expect(closesAt).toEqual(new Date('2027-01-09T00:00:00-05:00'));
  });

  it('finds the next opening after three closed Saturdays', () => {
    const closedDates = ['2027-01-09', '2027-01-16', '2027-01-23'];
    const schedule = { hours: buildWeeklyHours('10:00', '14:00', [6]), timezone, closedDates };

    const { opensAt } = getOpenStatus(schedule, new Date('2027-01-02T15:00:00-05:00'));

    expect(opensAt).toEqual(new Date('2027-01-30T10:00:00-05:00'));
  });
});

describe('findNearestLocation', () => {
  const position = { lat: 44, lng: -70 };
  const now = new Date('2027-06-01T12:00:00-04:00');

  function buildLocation(lat, donationHours) {
    return { lat, lng: -70, timezone, donationHours };
  }

  it('prefers a farther open site to a closer closed one', () => {
    const openLocation = buildLocation(45, buildWeeklyHours('09:00', '17:00'));

    expect(findNearestLocation([buildLocation(44.1, []), openLocation], position, now)).toBe(
      openLocation,
    );
  });

  it('returns the closest site when none is open', () => {
    const closestLocation = buildLocation(44.1, []);

    expect(findNearestLocation([buildLocation(45, []), closestLocation], position, now)).toBe(
      closestLocation,
    );
  });
});

describe('formatWeekdayHours', () => {
  it.each([
    ['09:00', '16:30', '9 AM – 4:30 PM'],
    ['12:00', '24:00', '12 PM – midnight'],
    ['20:00', '00:15', '8 PM – 12:15 AM'],
    ['00:00', '24:00', '24 hours'],
  ])('formats %s to %s as "%s"', (open, close, expected) => {
    expect(formatWeekdayHours([{ weekday: 1, open, close }], 1)).toEqual([expected]);
  });
});
