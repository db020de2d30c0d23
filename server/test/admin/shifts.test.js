import { beforeEach, describe, expect, it } from 'vitest';
import { getShiftTotals } from '../../src/features/shifts/service.js';
import { createShift } from '../factories/shifts.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { getHiddenValue, getPageText, signInAsStaff } from '../support/adminClient.js';
import { buildClockOut, getTestInstant, postClockAction } from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const MORNING = { clockIn: getTestInstant('09:00'), clockOut: getTestInstant('12:00') };
const ENTRY = {
  date: '2027-01-12',
  startTime: '09:00',
  endTime: '15:10',
  role: 'Driving',
  reason: 'From the paper sheet',
};
let staff;
let volunteer;

beforeEach(async () => {
  server.clock.set(getTestInstant('08:00', '2027-01-13'));
  staff = await signInAsStaff(server);
  volunteer = await createSignedInUser(server, { displayName: 'Maya Levesque' });
});

function recordShift(overrides) {
  return createShift(server, volunteer.user.id, { ...MORNING, ...overrides });
}

async function getAllTimeMinutes() {
  return (await getShiftTotals(server, volunteer.user.id)).allTimeMinutes;
}

async function readRevision(shift) {
  return getHiddenValue(await staff.get(`/admin/shifts/${shift.id}`), 'revision');
}

async function postChange(shift, action, values) {
  const revision = await readRevision(shift);
  return staff.post(`/admin/shifts/${shift.id}/${action}`, { revision, ...ENTRY, ...values });
}

function postNewShift(values) {
  return staff.post(`/admin/shifts/new/${volunteer.user.id}`, { ...ENTRY, ...values });
}

describe('the shift list', () => {
  it.each(['q=beal', 'role=Driving', 'status=needs_review', 'to=2027-01-11'])(
    'filters by %s',
    async (queryString) => {
      await recordShift();
      const { id } = await createUser(server, { displayName: 'Theo Beal' });
      await createShift(server, id, {
        role: 'Driving',
        clockIn: getTestInstant('23:59', '2027-01-11'),
      });

      const text = await staff.getText(`/admin/shifts?${queryString}`);

      expect(text).toContain('Theo Beal');
      expect(text).not.toContain('Maya Levesque');
    },
  );

  it('puts the oldest of 26 shifts on page 2', async () => {
    for (let day = 1; day <= 26; day += 1) {
      const date = `2026-12-${String(day).padStart(2, '0')}`;
      await recordShift({
        clockIn: getTestInstant('09:00', date),
        clockOut: getTestInstant('10:00', date),
      });
    }

    const text = await staff.getText(`/admin/shifts?userId=${volunteer.user.id}&page=2`);

    expect(text.match(/Dec \d+/g)).toEqual(['Dec 1']);
  });

  it('says when no shift needs review', async () => {
    expect(await staff.getText('/admin/shifts?status=needs_review')).toContain('Nothing to review');
  });

  it('answers 404 for a userId that is not a UUID', async () => {
    expect((await staff.get('/admin/shifts?userId=maya')).status).toBe(404);
  });
});

describe('adding a shift', () => {
  it('adds its net time to the total', async () => {
    await postNewShift();

    expect(await getAllTimeMinutes()).toBe(340);
  });

  it('counts once when the form is sent twice at the same time', async () => {
    await Promise.all([postNewShift(), postNewShift()]);

    expect(await getAllTimeMinutes()).toBe(340);
  });

  it('notifies the volunteer', async () => {
    await postNewShift();

    expect(await server.database('notifications')).toMatchObject([
      { userId: volunteer.user.id, body: expect.stringContaining('5 h 40 min') },
    ]);
  });

  it.each([
    [{ reason: ' ' }, 'Fill this in.'],
    [{ endTime: '09:00' }, 'A shift must end after it starts.'],
    [{ date: '2027-01-13' }, 'A shift cannot end in the future.'],
  ])('refuses %o and keeps what was typed', async (values, expectedMessage) => {
    const response = await postNewShift(values);

    expect(getPageText(response)).toContain(expectedMessage);
    expect(response.text).toContain('value="09:00"');
  });
});

describe('a shift of 14 hours or more', () => {
  const LONG_ENTRY = { endTime: '03:10' };

  function getShownTimes(page) {
    return {
      shownStartTime: getHiddenValue(page, 'shownStartTime'),
      shownEndTime: getHiddenValue(page, 'shownEndTime'),
    };
  }

  it('is questioned when it is added', async () => {
    const response = await postNewShift(LONG_ENTRY);

    expect(getPageText(response)).toContain('That is 18 h 10 min. Check AM and PM');
  });

  it('does not replace the stored times on the first save', async () => {
    await postChange(await recordShift(), 'edit', LONG_ENTRY);

    expect(await getAllTimeMinutes()).toBe(180);
  });

  it('is stored on the second save', async () => {
    const questionedPage = await postNewShift(LONG_ENTRY);

    await postNewShift({ ...LONG_ENTRY, ...getShownTimes(questionedPage) });

    expect(await getAllTimeMinutes()).toBe(1060);
  });
});

describe('changing a shift', () => {
  it('keeps who, when, why and the old values', async () => {
    const shift = await recordShift();

    await postChange(shift, 'edit');

    expect(await staff.getText(`/admin/shifts/${shift.id}`)).toContain(
      'Edited by Dana Thibodeau From the paper sheet ' +
        'Before: Sorting, Jan 12, 2027, 9:00 AM – 12:00 PM (3 h) ' +
        'After: Driving, Jan 12, 2027, 9:00 AM – 3:10 PM (5 h 40 min) ' +
        'Changed Jan 13, 2027, 8:00 AM',
    );
  });

  it('keeps the seconds of untouched times, which decide the lunch deduction', async () => {
    const shift = await recordShift({
      clockIn: getTestInstant('09:00:45'),
      clockOut: getTestInstant('15:00:10'),
    });

    await postChange(shift, 'edit', { endTime: '15:00' });

    expect(await server.database('shifts')).toMatchObject([{ role: 'Driving', netMinutes: 359 }]);
  });

  it('is refused when it would overlap another shift', async () => {
    await recordShift({ clockIn: getTestInstant('15:00'), clockOut: getTestInstant('16:00') });

    const response = await postChange(await recordShift(), 'edit');

    expect(getPageText(response)).toContain('Those times overlap');
  });

  it.each([
    ['confirm', 450],
    ['edit', 340],
    ['void', 0],
  ])('ends the review of an auto-closed shift on %s', async (action, netMinutes) => {
    await postChange(await recordShift({ clockOut: null }), action);

    expect(await server.database('shifts')).toMatchObject([{ needsReview: false, netMinutes }]);
  });

  it.each(['confirm', 'edit', 'void'])('records and e-mails the reason on %s', async (action) => {
    await postChange(await recordShift({ clockOut: null }), action);

    await server.runJobs({ includeDelayed: true });

    expect(await server.database('auditEntries').where({ section: 'shifts' })).toMatchObject([
      { actorId: staff.user.id, note: ENTRY.reason },
    ]);
    expect(server.mailbox.getMessages()).toMatchObject([
      { to: volunteer.user.email, text: expect.stringContaining(ENTRY.reason) },
    ]);
  });

  it('offers to void a 20-second shift, which would block one added over it', async () => {
    const shift = await recordShift({ clockOut: getTestInstant('09:00:20') });

    expect(await staff.getText(`/admin/shifts/${shift.id}`)).toContain('Void this shift');
  });

  it('does not overwrite a clock-out that arrived after the page was opened', async () => {
    const shift = await recordShift({ clockOut: null });
    const revision = await readRevision(shift);
    await postClockAction(
      server,
      volunteer,
      buildClockOut(shift.id, MORNING.clockOut),
      server.clock.now(),
    );

    const response = await postChange(shift, 'edit', { revision });

    expect(getPageText(response)).toContain('This shift changed after you opened it.');
    expect(await getAllTimeMinutes()).toBe(180);
  });
});
