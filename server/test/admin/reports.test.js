import { addDaysToLocalDate } from '@respruce/rules';
import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { sumByLabel } from '../../src/admin/reports/totals.js';
import { voidReceipt } from '../../src/features/receipts/service.js';
import { editShift } from '../../src/features/shifts/staffChanges.js';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { completeOrganization } from '../factories/organization.js';
import { createPickup } from '../factories/pickups.js';
import { createReceipt } from '../factories/receipts.js';
import { createShift } from '../factories/shifts.js';
import { createUser } from '../factories/users.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const JANUARY = 'from=2027-01-01&to=2027-01-31';
const LAST_MINUTE_OF_JANUARY = '2027-01-31T23:59:00-05:00';
const FIRST_MINUTE_OF_FEBRUARY = '2027-02-01T00:00:00-05:00';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  server.clock.set('2027-02-10T12:00:00-05:00');
  await completeOrganization(server);
  staff = await signInAsStaff(server);
});

async function downloadRows(name) {
  const { text } = await staff.get(`/admin/reports/${name}.csv?${JANUARY}`).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function createShortShift(userId, clockIn) {
  const clockOut = new Date(Date.parse(clockIn) + 20 * 60_000);
  return createShift(server, userId, { clockIn, clockOut });
}

describe('the range 1 to 31 January', () => {
  const createRecord = {
    items: (donorName) => createReceipt(server, { donorName }),
    pickups: (donorName) => createPickup(server, { donorName }),
    equipment: (org) => createEquipmentRequest(server, { org }),
    async shifts(displayName, instant) {
      await createShortShift((await createUser(server, { displayName })).id, instant);
    },
  };

  it.each([
    ['items', '/admin/receipts'],
    ['shifts', '/admin/reports'],
    ['pickups', '/admin/reports/pickups'],
    ['equipment', '/admin/reports/equipment'],
  ])('ends after 23:59 in the %s export and in %s', async (exportName, listPath) => {
    server.clock.set(LAST_MINUTE_OF_JANUARY);
    await createRecord[exportName]('Included', LAST_MINUTE_OF_JANUARY);
    server.clock.set(FIRST_MINUTE_OF_FEBRUARY);
    await createRecord[exportName]('Excluded', FIRST_MINUTE_OF_FEBRUARY);

    const listText = await staff.getText(`${listPath}?${JANUARY}`);
    const exportText = JSON.stringify(await downloadRows(exportName));

    expect(listText.match(/Included|Excluded/g)).toEqual(['Included']);
    expect(exportText.match(/Included|Excluded/g)).toEqual(['Included']);
  });
});

it('shows a range that has one date only', async () => {
  await createShortShift(staff.user.id, '2020-05-01T15:00Z');

  const text = await staff.getText('/admin/reports?from=&to=2027-01-31');

  expect(text).toContain('The beginning to Jan 31, 2027');
  expect(text).toContain('Net hours 20 min');
});

describe('an export', () => {
  it('starts with a byte-order mark', async () => {
    const { text } = await staff.get('/admin/reports/items.csv');

    expect(text).toMatch(/^\uFEFFReceipt,/);
  });

  it('keeps accents, commas and quotation marks', async () => {
    await createReceipt(server, { donorName: 'Peña, "Pepe"', donatedAt: LAST_MINUTE_OF_JANUARY });

    expect(await downloadRows('items')).toMatchObject([{ Donor: 'Peña, "Pepe"' }]);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\n+2'])('marks %j as text', async (purpose) => {
    await createEquipmentRequest(server, { purpose, createdAt: LAST_MINUTE_OF_JANUARY });

    expect(await downloadRows('equipment')).toMatchObject([{ Purpose: `'${purpose}` }]);
  });

  it('shows the preferred date of a pickup requested in the evening', async () => {
    server.clock.set('2027-01-08T19:30:00-05:00');
    await createPickup(server, { preferredDate: '2027-01-10' });

    expect(await downloadRows('pickups')).toMatchObject([
      { Requested: '2027-01-08', 'Preferred date': '2027-01-10' },
    ]);
  });

  it('refuses a reversed range', async () => {
    const response = await staff.get('/admin/reports/shifts.csv?from=2027-02-01&to=2027-01-01');

    expect(getPageText(response)).toContain('The first date is after the last date.');
  });
});

describe('three shifts of 20 minutes', () => {
  beforeEach(async () => {
    for (const day of [11, 12, 13]) await createShortShift(staff.user.id, `2027-01-${day}T15:00Z`);
  });

  it('show as 1 h', async () => {
    expect(await staff.getText(`/admin/reports?${JANUARY}`)).toContain('Net hours 1 h Shifts 3');
  });

  it.each(['hours-by-person', 'hours-by-role', 'shifts'])('add up to 1 in %s', async (name) => {
    const rows = await downloadRows(name);

    expect(rows.reduce((total, row) => total + Number(row.Hours), 0)).toBe(1);
  });
});

describe('totals', () => {
  it('count each day of any range once', async () => {
    const dates = Array.from({ length: 70 }, (_, index) => addDaysToLocalDate('2026-11-27', index));
    for (const date of dates) await createShortShift(staff.user.id, `${date}T15:00Z`);
    const bound = fc.constantFrom('', ...dates.filter((date) => /-(01|02|15|30|31)$/.test(date)));

    const property = fc.asyncProperty(bound, bound, async (from, to) => {
      const { recordCount } = await sumByLabel(server, 'minutes_by_role', { from, to });

      expect(recordCount).toBe(dates.filter((date) => date >= from && (!to || date <= to)).length);
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('follow a shift that staff move to another month and role', async () => {
    const shift = await createShortShift(staff.user.id, FIRST_MINUTE_OF_FEBRUARY);
    const times = {
      clockIn: new Date('2027-01-05T14:00Z'),
      clockOut: new Date('2027-01-05T16:00Z'),
    };

    await editShift(
      server,
      { ...shift, ...times, role: 'Driving' },
      { staffId: staff.user.id, reason: 'Wrong day' },
    );

    expect(await downloadRows('hours-by-role')).toMatchObject([{ Role: 'Driving', Hours: '2' }]);
    expect(await staff.getText('/admin/reports')).toContain('Nothing was recorded');
  });

  it.each([
    ['before', false],
    ['after', true],
  ])('leave out a void receipt %s compaction', async (_when, isCompacted) => {
    const donatedAt = LAST_MINUTE_OF_JANUARY;
    const [{ id }] = await Promise.all([1, 2, 3].map(() => createReceipt(server, { donatedAt })));

    await voidReceipt(server, id, 'Entered twice');
    if (isCompacted) await server.runScheduledJob('compact_report_totals');

    const expectedRows = [{ Receipts: '2', Items: '4' }];
    expect(await downloadRows('items-by-category')).toMatchObject(expectedRows);
    expect(await downloadRows('items-by-site')).toMatchObject(expectedRows);
  });

  it('are compacted to one row for each period and label', async () => {
    await createShortShift(staff.user.id, '2027-01-11T15:00Z');
    await createShortShift(staff.user.id, '2027-01-11T17:00Z');

    await server.runScheduledJob('compact_report_totals');

    expect(await server.database('reportTotals').orderBy('period')).toMatchObject([
      { period: 'day', recordCount: 2, amount: 40 },
      { period: 'month', recordCount: 2, amount: 40 },
    ]);
  });
});
