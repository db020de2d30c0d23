import { parseShiftEntry } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { getShiftTotals } from '../../src/features/shifts/service.js';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser } from '../factories/users.js';
import { getTestInstant } from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let volunteer;

beforeEach(async () => {
  server.clock.set(getTestInstant('18:00', '2027-02-02'));
  volunteer = await createSignedInUser(server);
});

function recordShift(date, startTime, endTime, role = 'Sorting') {
  return createShift(server, volunteer.user.id, {
    role,
    ...parseShiftEntry({ date, startTime, endTime }),
  });
}

async function getBody(path, caller = volunteer) {
  return (await server.api.get(path).set(caller.headers)).body;
}

function getTotals() {
  return getShiftTotals(server, volunteer.user.id);
}

describe('shift totals', () => {
  it('add three 20-minute shifts to exactly 60 minutes', async () => {
    await recordShift('2027-02-01', '09:00', '09:20');
    await recordShift('2027-02-01', '10:00', '10:20');
    await recordShift('2027-02-01', '11:00', '11:20');

    expect(await getTotals()).toMatchObject({ monthMinutes: 60, shiftCount: 3 });
  });

  it('start the week on a Sunday of the previous month', async () => {
    await recordShift('2027-01-30', '22:00', '23:00');
    await recordShift('2027-01-31', '09:00', '11:00');
    await recordShift('2027-02-01', '09:00', '13:00');

    expect(await getTotals()).toMatchObject({
      weekMinutes: 360,
      monthMinutes: 240,
      allTimeMinutes: 420,
    });
  });

  it('count each shift once on both sides of recentSince', async () => {
    await recordShift('2026-06-01', '09:00', '10:00', 'Driving');
    await recordShift('2026-12-31', '23:00', '01:00');
    await recordShift('2027-01-01', '09:00', '13:00');

    expect((await getTotals()).roleTotals).toEqual([
      { role: 'Sorting', netMinutes: 360 },
      { role: 'Driving', netMinutes: 60 },
    ]);
  });

  it('do not count shifts of 0 minutes', async () => {
    await recordShift('2026-06-01', '09:00', '09:00');
    await recordShift('2027-02-01', '09:00', '09:00');

    expect((await getTotals()).shiftCount).toBe(0);
  });

  it('exclude an open shift', async () => {
    const { id } = await createShift(server, volunteer.user.id, {
      clockIn: getTestInstant('09:00', '2027-02-02'),
    });

    expect(await getTotals()).toMatchObject({
      openShift: { id },
      allTimeMinutes: 0,
      shiftCount: 0,
    });
  });

  it('include the capped hours of an auto-closed shift', async () => {
    await createShift(server, volunteer.user.id, {
      clockIn: getTestInstant('09:00', '2027-02-01'),
    });

    expect(await getTotals()).toMatchObject({ openShift: null, monthMinutes: 450 });
  });
});

describe('reading shifts', () => {
  it('lists an overnight shift wholly in the month of its clock-in', async () => {
    await recordShift('2027-01-31', '20:00', '02:10');

    expect((await getBody('/shifts?month=2027-01')).items).toMatchObject([{ netMinutes: 340 }]);
    expect((await getBody('/shifts?month=2027-02')).items).toEqual([]);
  });

  it('refuses month 13', async () => {
    expect((await getBody('/shifts?month=2027-13')).code).toBe('invalid_request');
  });

  it('returns one shift by id', async () => {
    const { id } = await recordShift('2026-06-01', '09:00', '10:00');

    expect(await getBody(`/shifts/${id}`)).toMatchObject({ id, localDate: '2026-06-01' });
  });

  it("shows nothing of another user's shifts, even to staff", async () => {
    await recordShift('2026-06-01', '09:00', '10:00');
    const { id } = await recordShift('2027-02-01', '09:00', '10:00');
    const staff = await createSignedInUser(server, { role: 'staff' });

    expect(await getBody('/timesheet', staff)).toMatchObject({
      recentShifts: [],
      earlierTotals: [],
    });
    expect(await getBody('/shifts', staff)).toEqual({ items: [] });
    expect((await getBody(`/shifts/${id}`, staff)).status).toBe(404);
  });

  it.each(['/timesheet', '/shifts', '/correction-requests'])(
    'refuses a guest at %s',
    async (path) => {
      expect((await server.api.get(path)).status).toBe(401);
    },
  );
});
