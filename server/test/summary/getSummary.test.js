import QRCode from 'qrcode';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { completeOrganization, WAREHOUSE_POSITION } from '../factories/organization.js';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let volunteer;

beforeEach(async () => {
  // Wednesday, four days before daylight saving time starts.
  server.clock.set('2027-03-10T20:00:00Z');
  volunteer = await createSignedInUser(server);
});

async function getSummary(caller = volunteer) {
  const response = await server.api.get('/summary').set(caller.headers).expect(200);
  return response.body;
}

function addShift(clockIn, clockOut) {
  return createShift(server, volunteer.user.id, { clockIn, clockOut });
}

describe('GET /summary', () => {
  it('requires a session', async () => {
    const response = await server.api.get('/summary');

    expect(response.status).toBe(401);
  });

  it('totals net minutes for the week, the month and all time', async () => {
    await addShift('2027-03-08T14:00:00Z', '2027-03-08T20:10:00Z');
    await addShift('2027-03-02T14:00:00Z', '2027-03-02T15:00:00Z');
    await addShift('2026-11-02T14:00:00Z', '2026-11-02T14:20:00Z');

    expect(await getSummary()).toMatchObject({
      week: { netMinutes: 340 },
      month: { netMinutes: 400 },
      allTimeNetMinutes: 420,
    });
  });

  it('ends the week at midnight in Maine, before a clock change', async () => {
    expect((await getSummary()).week.endsAt).toBe('2027-03-14T05:00:00.000Z');
  });

  it('ends the month at midnight in Maine, after a clock change', async () => {
    expect((await getSummary()).month.endsAt).toBe('2027-04-01T04:00:00.000Z');
  });

  it('returns the open shift with milliseconds in clockIn, which the Swift decoder requires', async () => {
    const { id } = await addShift('2027-03-10T14:00:00Z');

    const { openShift } = await getSummary();

    expect(openShift).toEqual({ id, role: 'Sorting', clockIn: '2027-03-10T14:00:00.000Z' });
  });

  it('counts a shift that has been open for 14 hours as 8 hours less lunch', async () => {
    await addShift('2027-03-10T06:00:00Z');

    expect(await getSummary()).toMatchObject({
      openShift: null,
      week: { netMinutes: 450 },
      autoCloseMinutes: 840,
    });
  });

  it("excludes another user's shifts", async () => {
    const otherUser = await createUser(server);
    await createShift(server, otherUser.id, {
      clockIn: '2027-03-09T14:00:00Z',
      clockOut: '2027-03-09T15:00:00Z',
    });
    await createShift(server, otherUser.id, { clockIn: '2027-03-10T14:00:00Z' });

    expect(await getSummary()).toMatchObject({ openShift: null, allTimeNetMinutes: 0 });
  });

  it('returns the roles and the area that a clock-in needs', async () => {
    const { shiftRoles } = await completeOrganization(server);

    expect(await getSummary()).toMatchObject({
      shiftRoles,
      clockInArea: { ...WAREHOUSE_POSITION, radiusMeters: 200 },
    });
  });

  it('has no clock-in area until the warehouse is set', async () => {
    expect((await getSummary()).clockInArea).toBeNull();
  });

  it("returns rows that equal the pixels of the badge code's QR image", async () => {
    const png = await QRCode.toBuffer(volunteer.user.badgeCode, { margin: 0, scale: 1 });
    const pixels = await sharp(png).extractChannel('red').raw().toBuffer();

    const { badgeQrRows } = await getSummary();

    expect(badgeQrRows).toHaveLength(Math.sqrt(pixels.length));
    expect(badgeQrRows.join('')).toBe([...pixels].map((pixel) => (pixel === 0 ? 1 : 0)).join(''));
  });

  it('has no QR code for a closed account', async () => {
    const closedAccount = await createSignedInUser(server, { accountStatus: 'closed' });

    expect(await getSummary(closedAccount)).toMatchObject({
      accountStatus: 'closed',
      badgeQrRows: null,
    });
  });
});
