import { beforeEach, describe, expect, it } from 'vitest';
import { completeOrganization } from '../factories/organization.js';
import { createCorrectionRequest } from '../factories/shifts.js';
import { createSignedInUser } from '../factories/users.js';
import {
  buildClockIn,
  buildClockOut,
  getTestInstant,
  postClockAction,
} from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const clockIn = buildClockIn(getTestInstant('09:00'));
let volunteer;

beforeEach(async () => {
  await completeOrganization(server);
  server.clock.set(clockIn.occurredAt);
  volunteer = await createSignedInUser(server);
  await postClockAction(server, volunteer, clockIn);
});

function deleteAccountAt(time) {
  server.clock.set(getTestInstant(time));
  return server.api.delete('/me').set(volunteer.headers).expect(204);
}

describe('deleting an account', () => {
  it('closes its open shift at that moment', async () => {
    await deleteAccountAt('11:00');

    expect(await server.database('shifts')).toMatchObject([
      { userId: volunteer.user.id, status: 'closed', netMinutes: 120 },
    ]);
  });

  it('caps a shift that was already overdue', async () => {
    await deleteAccountAt('23:30');

    expect(await server.database('shifts')).toMatchObject([
      { status: 'auto_closed', grossMinutes: 480 },
    ]);
  });

  it('keeps its shifts without coordinates', async () => {
    const clockOut = buildClockOut(clockIn.shiftId, getTestInstant('12:00'), { lat: 44, lng: -70 });
    await postClockAction(server, volunteer, clockOut);

    await deleteAccountAt('13:00');

    expect(await server.database('shifts')).toMatchObject([
      { netMinutes: 180, inLat: null, inLng: null, outLat: null, outLng: null },
    ]);
  });

  it('clears the request hash of each clock action', async () => {
    await postClockAction(
      server,
      volunteer,
      buildClockOut(clockIn.shiftId, getTestInstant('12:00')),
    );

    await deleteAccountAt('13:00');

    expect(await server.database('clockActions').select('requestHash')).toEqual([
      { requestHash: null },
      { requestHash: null },
    ]);
  });

  it('removes its correction requests', async () => {
    await createCorrectionRequest(server, volunteer.user.id);

    await deleteAccountAt('11:00');

    expect(await server.database('correctionRequests')).toEqual([]);
  });
});
