import {
  CLOCK_IN_RADIUS_METERS,
  formatDistance,
  getDistanceMeters,
  METERS_PER_MILE,
  RECEIPT_RADIUS_METERS,
} from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import DISTANCE_CASES from './distance.json';

describe('getDistanceMeters', () => {
  it.each(DISTANCE_CASES)('gives $expected.meters m for $category', ({ from, to, expected }) => {
    const meters = getDistanceMeters(from, to);

    expect({
      meters,
      miles: meters / METERS_PER_MILE,
      isWithin200Meters: meters <= CLOCK_IN_RADIUS_METERS,
      isWithin300Meters: meters <= RECEIPT_RADIUS_METERS,
    }).toEqual({
      ...expected,
      meters: expect.closeTo(expected.meters, 3),
      miles: expect.closeTo(expected.miles, 6),
    });
  });
});

describe('formatDistance', () => {
  it.each([
    [100, '< 0.1 mi'],
    [1000, '0.6 mi'],
    [16_050, '10 mi'],
  ])('formats %i m as "%s"', (meters, expected) => {
    expect(formatDistance(meters)).toBe(expected);
  });
});
