import { beforeEach, describe, expect, it } from 'vitest';
import { findShift } from '../../src/features/shifts/queries.js';
import { confirmShift } from '../../src/features/shifts/staffChanges.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { completeOrganization } from '../factories/organization.js';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import {
  buildClockIn,
  buildClockOut,
  getTestInstant,
  postClockAction,
} from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const NEXT_MORNING = getTestInstant('08:00', '2027-01-13');
let volunteer;
let shift;

beforeEach(async () => {
  server.clock.set(getTestInstant('23:00'));
  volunteer = await createSignedInUser(server);
  shift = await createShift(server, volunteer.user.id, { clockIn: getTestInstant('09:00') });
});

function reloadShift() {
  return findShift(server, { id: shift.id });
}

function postLateClockOut(time) {
  return postClockAction(
    server,
    volunteer,
    buildClockOut(shift.id, getTestInstant(time)),
    NEXT_MORNING,
  );
}

describe('auto-close', () => {
  it('caps a shift at 8 hours once it has been open for 14', async () => {
    await server.runScheduledJob('auto_close_shifts');

    expect(await reloadShift()).toMatchObject({
      status: 'auto_closed',
      needsReview: true,
      clockOut: new Date(getTestInstant('17:00')),
      netMinutes: 450,
    });
  });

  it('leaves a shift open 1 second before 14 hours', async () => {
    server.clock.set(getTestInstant('22:59:59'));

    await server.runScheduledJob('auto_close_shifts');

    expect((await reloadShift()).status).toBe('open');
  });

  it.each(['/timesheet', '/shifts'])('runs before GET %s', async (path) => {
    const response = await server.api.get(path).set(volunteer.headers);

    expect(response.text).toContain('"status":"auto_closed"');
  });

  it('runs before the next clock-in', async () => {
    await completeOrganization(server);

    const response = await postClockAction(server, volunteer, buildClockIn(NEXT_MORNING));

    expect(response.status).toBe(201);
  });

  it('delays its notification', async () => {
    await server.runScheduledJob('auto_close_shifts');

    expect(await server.database('notifications')).toEqual([]);
  });

  it('notifies once in the app and by e-mail, even if its jobs run twice', async () => {
    await server.runScheduledJob('auto_close_shifts');
    await server.runScheduledJob('auto_close_shifts');
    await enqueueJob(server, 'notify_auto_close', { shiftId: shift.id });

    await server.runJobs({ includeDelayed: true });

    expect(await server.database('notifications')).toMatchObject([{ kind: 'shifts' }]);
    expect(server.mailbox.getMessages()).toMatchObject([
      { to: volunteer.user.email, text: expect.stringContaining('Tuesday, January 12') },
    ]);
  });
});

describe('a clock-out that arrives after auto-close', () => {
  beforeEach(() => server.runScheduledJob('auto_close_shifts'));

  it.each([
    ['12:00', 180],
    ['22:59', 809],
  ])('replaces the cap when stamped %s', async (time, netMinutes) => {
    const response = await postLateClockOut(time);

    expect(response.body).toMatchObject({ status: 'closed', needsReview: false, netMinutes });
  });

  it('cancels the notification that has not been sent yet', async () => {
    await postLateClockOut('12:00');

    await server.runJobs({ includeDelayed: true });

    expect(server.mailbox.getMessages()).toEqual([]);
  });

  it('is refused when stamped at the 14-hour mark', async () => {
    const response = await postLateClockOut('23:00');

    expect(response.body.code).toBe('shift_auto_closed');
  });

  it('is refused once staff have reviewed the shift', async () => {
    const staff = await createUser(server, { role: 'staff' });
    await confirmShift(server, await reloadShift(), { staffId: staff.id, reason: 'Seen at 5 PM' });

    const response = await postLateClockOut('12:00');

    expect(response.body.code).toBe('shift_already_closed');
  });

  it('is refused if it would extend the shift over a later one', async () => {
    await createShift(server, volunteer.user.id, {
      clockIn: getTestInstant('18:00'),
      clockOut: getTestInstant('20:00'),
    });

    const response = await postLateClockOut('20:00');

    expect(response.body.code).toBe('shift_overlap');
  });
});
