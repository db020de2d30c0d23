import { describe, expect, it } from 'vitest';
import { parseHoursCell } from '../../src/admin/imports/hoursCells.js';
import { parseDateCell, parseDateListCell } from '../../src/csv/dateCells.js';
import { buildWeeklyHours } from '../support/hours.js';

const NOW = new Date('2027-01-08T12:00:00Z');

describe('a date cell', () => {
  it.each([
    '2026-03-04',
    '3/4/2026',
    '03/04/26',
    '3/4/2026 0:00',
    'Mar 4, 2026',
    'March 4, 2026',
    'Wednesday, March 4, 2026',
    '4-Mar-26',
  ])('reads "%s" as March 4', (cell) => {
    expect(parseDateCell(cell, NOW)).toBe('2026-03-04');
  });

  it.each(['14/3/2026', '04.03.2026', '2/30/2026', '46085', '3/4', '3/4/202'])(
    'refuses "%s"',
    (cell) => {
      expect(parseDateCell(cell, NOW)).toBeNull();
    },
  );

  it.each(['7/4/2027, 12/25/2027', 'July 4, 2027; Dec 25, 2027'])('reads the list "%s"', (cell) => {
    expect(parseDateListCell(cell, NOW)).toEqual(['2027-07-04', '2027-12-25']);
  });
});

describe('an hours cell', () => {
  it.each([
    ['Mon-Wed 9am-5pm', buildWeeklyHours('09:00', '17:00', [1, 2, 3])],
    ['Monday – Wednesday: 9:00 a.m. to 5:00 p.m.', buildWeeklyHours('09:00', '17:00', [1, 2, 3])],
    ['Tues & Thurs 9:00-17:00; Sun closed', buildWeeklyHours('09:00', '17:00', [2, 4])],
    ['Sat-Sun noon-midnight', buildWeeklyHours('12:00', '24:00', [0, 6])],
    ['Fri 20:00-02:00', buildWeeklyHours('20:00', '02:00', [5])],
    ['Fri 22:00-4:30', buildWeeklyHours('22:00', '04:30', [5])],
    ['24/7', buildWeeklyHours('00:00', '24:00')],
    [
      'Mon 9am-12pm, 1pm-4:30pm',
      [...buildWeeklyHours('09:00', '12:00', [1]), ...buildWeeklyHours('13:00', '16:30', [1])],
    ],
  ])('reads "%s"', (cell, expectedHours) => {
    expect(parseHoursCell(cell)).toEqual(expectedHours);
  });

  it.each(['Mon 9-5', 'Mon 1:00-5:00', 'Mon 1-5pm', 'Mon 13:00-5:00'])(
    'refuses the ambiguous "%s"',
    (cell) => {
      expect(parseHoursCell(cell)).toBeNull();
    },
  );

  it.each(['Daily 9am-5pm; Sun closed', 'Mon-Sat 9am-5pm; Wed 9am-12pm'])(
    'refuses "%s", which names a day twice',
    (cell) => {
      expect(parseHoursCell(cell)).toBeNull();
    },
  );

  it.each([
    'By appointment',
    'First Sat 9am-1pm',
    'Monthly 9am-1pm',
    'Mon 9am-5pm in summer',
    'Mon',
    'Mon 9am-25:00',
  ])('refuses the unreadable "%s"', (cell) => {
    expect(parseHoursCell(cell)).toBeNull();
  });
});
