import { beforeEach, describe, expect, it } from 'vitest';
import { completeOrganization } from '../factories/organization.js';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser } from '../factories/users.js';
import {
  buildClockIn,
  buildClockOut,
  getTestInstant,
  postClockAction,
} from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const NOON = getTestInstant('12:00');
let volunteer;

beforeEach(async () => {
  server.clock.set(NOON);
  volunteer = await createSignedInUser(server);
});

function createOpenShift(clockIn = getTestInstant('09:00')) {
  return createShift(server, volunteer.user.id, { clockIn });
}

function postClockOut(shift, occurredAt, overrides) {
  return postClockAction(server, volunteer, buildClockOut(shift.id, occurredAt, overrides));
}

describe('clock-out', () => {
  it('deducts 30 lunch minutes from 6 hours 10 minutes', async () => {
    const response = await postClockOut(await createOpenShift(), getTestInstant('15:10'));

    expect(response.body).toMatchObject({
      status: 'closed',
      grossMinutes: 370,
      lunchMinutes: 30,
      netMinutes: 340,
    });
  });

  it('counts elapsed time across the daylight saving change', async () => {
    const shift = await createOpenShift(getTestInstant('22:00', '2027-03-13'));

    const response = await postClockOut(shift, getTestInstant('04:30', '2027-03-14'));

    expect(response.body).toMatchObject({ grossMinutes: 330, lunchMinutes: 0 });
  });

  it('records a position far from the warehouse', async () => {
    const response = await postClockOut(await createOpenShift(), NOON, { lat: 44.8, lng: -68.8 });

    expect(response.body).toMatchObject({ status: 'closed', outLat: 44.8, outLng: -68.8 });
  });

  it('works for an account that was closed during the shift', async () => {
    const shift = await createOpenShift();
    await server.database('users').update({ accountStatus: 'closed' });

    const response = await postClockOut(shift, NOON);

    expect(response.body.netMinutes).toBe(180);
  });

  it('is refused when stamped before the clock-in', async () => {
    const response = await postClockOut(await createOpenShift(), getTestInstant('08:59'));

    expect(response.body.code).toBe('shift_ends_before_start');
  });

  it('is refused for a shift that another clock-out has ended', async () => {
    const shift = await createOpenShift();
    await postClockOut(shift, NOON);

    const response = await postClockOut(shift, getTestInstant('13:00'));

    expect(response.body.code).toBe('shift_already_closed');
  });

  it('leaves a newer shift open when it is repeated', async () => {
    const action = buildClockOut((await createOpenShift()).id, NOON);
    await postClockAction(server, volunteer, action);
    const newerShift = await createOpenShift(getTestInstant('13:00'));

    await postClockAction(server, volunteer, action, getTestInstant('14:00')).expect(200);

    expect(await server.database('shifts').where({ status: 'open' })).toEqual([newerShift]);
  });

  it('succeeds on a retry after it arrived before its clock-in', async () => {
    await completeOrganization(server);
    const clockIn = buildClockIn(getTestInstant('09:00'));
    const clockOut = buildClockOut(clockIn.shiftId, NOON);
    await postClockAction(server, volunteer, clockOut).expect(404);
    await postClockAction(server, volunteer, clockIn, NOON);

    const response = await postClockAction(server, volunteer, clockOut);

    expect(response.body).toMatchObject({ status: 'closed', netMinutes: 180 });
  });

  it("cannot close another user's shift", async () => {
    const shift = await createOpenShift();
    const staff = await createSignedInUser(server, { role: 'staff' });

    const response = await postClockAction(server, staff, buildClockOut(shift.id, NOON));

    expect(response.status).toBe(404);
    expect(await server.database('shifts')).toEqual([shift]);
  });
});
