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
const START = getTestInstant('09:00');
let volunteer;

beforeEach(async () => {
  server.clock.set(START);
  await completeOrganization(server);
  volunteer = await createSignedInUser(server);
});

function postAction(action, receivedAt) {
  return postClockAction(server, volunteer, action, receivedAt);
}

describe('clock-in', () => {
  it('is accepted 199 m from the warehouse', async () => {
    const response = await postAction(buildClockIn(START, { distanceMeters: 199 }));

    expect(response.status).toBe(201);
  });

  it('opens a shift with its role, time and position', async () => {
    const action = buildClockIn(START);

    const response = await postAction(action);

    expect(response.body).toMatchObject({
      id: action.shiftId,
      status: 'open',
      role: 'Sorting',
      clockIn: START,
      inLat: action.lat,
      inLng: action.lng,
    });
  });

  it.each([201, 1000])('is refused %i m from the warehouse', async (distanceMeters) => {
    const response = await postAction(buildClockIn(START, { distanceMeters }));

    expect(response.body).toMatchObject({ status: 422, code: 'too_far_from_warehouse' });
  });

  it.each([
    ['an unknown role', { role: 'Astronaut' }, 'unknown_role'],
    ['no role', { role: undefined }, 'invalid_request'],
    ['no position', { lat: undefined, lng: undefined }, 'invalid_request'],
    ['a latitude without a longitude', { lng: undefined }, 'invalid_request'],
  ])('is refused with %s', async (_description, overrides, expectedCode) => {
    const response = await postAction(buildClockIn(START, overrides));

    expect(response.body.code).toBe(expectedCode);
  });

  it('is refused for a closed account', async () => {
    const closedAccount = await createSignedInUser(server, { accountStatus: 'closed' });

    const response = await postClockAction(server, closedAccount, buildClockIn(START));

    expect(response.body).toMatchObject({ status: 403, code: 'account_closed' });
  });

  it('is refused until staff set the warehouse', async () => {
    await completeOrganization(server, {
      warehouseName: null,
      warehouseLat: null,
      warehouseLng: null,
    });

    const response = await postAction(buildClockIn(START));

    expect(response.body.code).toBe('warehouse_not_set');
  });

  it.each([
    ['exactly 24 hours late', getTestInstant('09:00', '2027-01-13')],
    ['exactly 5 minutes early', getTestInstant('08:55')],
  ])('keeps its own time when it arrives %s', async (_description, receivedAt) => {
    const response = await postAction(buildClockIn(START), receivedAt);

    expect(response.body.clockIn).toBe(START);
  });

  it.each([
    ['over 24 hours late', getTestInstant('09:00:01', '2027-01-13'), 'action_too_old'],
    ['over 5 minutes early', getTestInstant('08:54:59'), 'action_in_future'],
  ])('is refused when it arrives %s', async (_description, receivedAt, expectedCode) => {
    const response = await postAction(buildClockIn(START), receivedAt);

    expect(response.body.code).toBe(expectedCode);
  });

  it('records when it arrived', async () => {
    await postAction(buildClockIn(START), getTestInstant('11:30'));

    const [action] = await server.database('clockActions');

    expect(action.receivedAt.toISOString()).toBe(getTestInstant('11:30'));
  });

  it.each([
    ['during', '10:30'],
    ['before', '09:00'],
  ])('is refused when stamped %s a recorded shift', async (_description, time) => {
    await createShift(server, volunteer.user.id, {
      clockIn: getTestInstant('10:00'),
      clockOut: getTestInstant('11:00'),
    });

    const response = await postAction(buildClockIn(getTestInstant(time)), getTestInstant('12:00'));

    expect(response.body).toMatchObject({ status: 409, code: 'shift_overlap' });
  });

  it('can start at the instant when the previous shift ended', async () => {
    await createShift(server, volunteer.user.id, {
      clockIn: getTestInstant('08:00'),
      clockOut: START,
    });

    const response = await postAction(buildClockIn(START));

    expect(response.status).toBe(201);
  });

  it('leaves one open shift after 50 concurrent clock-ins', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => postAction(buildClockIn(START))),
    );

    expect(responses.filter(({ body }) => body.code === 'already_clocked_in')).toHaveLength(49);
    expect(await server.database('shifts')).toMatchObject([{ status: 'open' }]);
  });
});

describe('a repeated clock-in', () => {
  it('is applied once when 20 copies arrive together', async () => {
    const action = buildClockIn(START);

    const responses = await Promise.all(Array.from({ length: 20 }, () => postAction(action)));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
  });

  it('succeeds after 3 days without reopening its shift', async () => {
    const action = buildClockIn(START);
    await postAction(action);
    await postAction(buildClockOut(action.shiftId, getTestInstant('12:00')));

    const response = await postAction(action, getTestInstant('09:00', '2027-01-15'));

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ status: 'closed', netMinutes: 180 });
  });

  it('is recognized with upper-case ids and another UTC offset', async () => {
    const action = buildClockIn(START);
    await postAction(action);

    const response = await postAction({
      ...action,
      id: action.id.toUpperCase(),
      shiftId: action.shiftId.toUpperCase(),
      occurredAt: '2027-01-12T09:00:00-05:00',
    });

    expect(response.status).toBe(200);
  });

  it('is a conflict with another body', async () => {
    const action = buildClockIn(START);
    await postAction(action);

    const response = await postAction({ ...action, role: 'Driving' });

    expect(response.body.code).toBe('id_conflict');
  });

  it.each(['id', 'shiftId'])('is a conflict when another user sends its %s', async (field) => {
    const action = buildClockIn(START);
    await postAction(action);
    const otherAction = buildClockIn(START, { [field]: action[field] });

    const response = await postClockAction(server, await createSignedInUser(server), otherAction);

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });
});
