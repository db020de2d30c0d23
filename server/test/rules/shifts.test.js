import {
  addMonthsToLocalMonth,
  calculateShiftMinutes,
  formatMinutes,
  formatShiftEntry,
  parseShiftEntry,
} from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import SHIFT_CASES from './shift-minutes.json';

describe('calculateShiftMinutes', () => {
  it.each(SHIFT_CASES)('$category: $clockIn to $clockOut', ({ clockIn, clockOut, expected }) => {
    expect(calculateShiftMinutes(new Date(clockIn), new Date(clockOut))).toEqual(expected);
  });
});

describe('formatMinutes', () => {
  it.each([
    [0, '0 min'],
    [60, '1 h'],
    [340, '5 h 40 min'],
  ])('formats %i as "%s"', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});

describe('parseShiftEntry', () => {
  it('puts an end time before the start time on the next day', () => {
    const { clockOut } = parseShiftEntry({
      date: '2027-01-31',
      startTime: '20:00',
      endTime: '02:10',
    });

    expect(clockOut).toEqual(new Date('2027-02-01T02:10:00-05:00'));
  });

  it('keeps an untouched time in the hour that daylight saving repeats', () => {
    const shift = {
      clockIn: new Date('2027-11-06T22:00:00-04:00'),
      clockOut: new Date('2027-11-07T01:30:00-05:00'),
    };

    expect(parseShiftEntry(formatShiftEntry(shift), shift)).toEqual(shift);
  });
});

describe('addMonthsToLocalMonth', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 1, '2027-01'],
  ])('moves %s by %i to %s', (month, monthCount, expected) => {
    expect(addMonthsToLocalMonth(month, monthCount)).toBe(expected);
  });
});
