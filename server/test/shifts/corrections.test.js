import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { getTestInstant } from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const MORNING = { clockIn: getTestInstant('09:00'), clockOut: getTestInstant('12:00') };
let volunteer;

beforeEach(async () => {
  server.clock.set(getTestInstant('18:00'));
  volunteer = await createSignedInUser(server);
});

function postCorrection(overrides = {}, caller = volunteer) {
  return server.api
    .post('/correction-requests')
    .set(caller.headers)
    .send({ id: randomUUID(), role: 'Sorting', reason: 'No signal', ...MORNING, ...overrides });
}

describe('POST /correction-requests', () => {
  it('stores a missed shift as pending, without adding hours', async () => {
    const response = await postCorrection();

    expect(response.body).toMatchObject({ status: 'pending', shiftId: null, ...MORNING });
    expect(await server.database('shifts')).toEqual([]);
  });

  it('stores one request when it is sent twice at once', async () => {
    const id = randomUUID();

    await Promise.all([postCorrection({ id }), postCorrection({ id })]);

    expect(await server.database('correctionRequests')).toHaveLength(1);
  });

  it('lets a shift keep a retired role', async () => {
    const shift = await createShift(server, volunteer.user.id, { ...MORNING, role: 'Baling' });

    const response = await postCorrection({ shiftId: shift.id, role: 'Baling' });

    expect(response.status).toBe(201);
  });

  it.each([
    ['an end before the start', { clockOut: getTestInstant('08:00') }, 'shift_ends_before_start'],
    ['an end in the future', { clockOut: getTestInstant('18:01') }, 'shift_in_future'],
    ['over 24 hours', { clockIn: getTestInstant('11:59', '2027-01-11') }, 'shift_too_long'],
    ['an unknown role', { role: 'Astronaut' }, 'unknown_role'],
    ['a blank reason', { reason: '  ' }, 'invalid_request'],
  ])('refuses %s', async (_description, overrides, expectedCode) => {
    const response = await postCorrection(overrides);

    expect(response.body.code).toBe(expectedCode);
  });

  it("refuses another user's shift", async () => {
    const shift = await createShift(server, (await createUser(server)).id, MORNING);

    const response = await postCorrection({ shiftId: shift.id });

    expect(response.status).toBe(404);
  });

  it('refuses a closed account', async () => {
    const response = await postCorrection(
      {},
      await createSignedInUser(server, { accountStatus: 'closed' }),
    );

    expect(response.body.code).toBe('account_closed');
  });

  it('refuses the 31st request in a day', async () => {
    await Promise.all(Array.from({ length: 30 }, () => postCorrection()));

    const response = await postCorrection();

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('GET /correction-requests', () => {
  it("lists the caller's requests only", async () => {
    const { body: ownCorrection } = await postCorrection();
    await postCorrection({}, await createSignedInUser(server));

    const response = await server.api.get('/correction-requests').set(volunteer.headers);

    expect(response.body.items).toEqual([ownCorrection]);
  });
});
