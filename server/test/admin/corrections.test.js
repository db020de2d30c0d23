import { beforeEach, describe, expect, it } from 'vitest';
import { createCorrectionRequest, createShift } from '../factories/shifts.js';
import { createUser } from '../factories/users.js';
import { getHiddenValue, getPageText, signInAsStaff } from '../support/adminClient.js';
import { getTestInstant } from '../support/clockActionRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const MORNING = { clockIn: getTestInstant('09:00'), clockOut: getTestInstant('12:00') };
let staff;
let user;

beforeEach(async () => {
  server.clock.set(getTestInstant('10:00', '2027-01-14'));
  staff = await signInAsStaff(server);
  user = await createUser(server);
});

function createRequest(overrides) {
  return createCorrectionRequest(server, user.id, { ...MORNING, ...overrides });
}

async function postDecision(correction, decision, values) {
  const path = `/admin/shifts/corrections/${correction.id}`;
  const shiftRevision = getHiddenValue(await staff.get(path), 'shiftRevision');
  return staff.post(`${path}/${decision}`, { shiftRevision, ...values });
}

async function listNetMinutes() {
  return (await server.database('shifts')).map((shift) => shift.netMinutes);
}

describe('the correction list', () => {
  it('puts pending requests before decided ones', async () => {
    await postDecision(await createRequest({ reason: 'Decided reason' }), 'approve');
    await createRequest({ reason: 'Waiting reason' });

    expect(await staff.getText('/admin/shifts/corrections')).toMatch(
      /Waiting reason.*Decided reason/,
    );
  });

  it.each(['q=nobody', 'status=declined', 'from=2027-01-13'])(
    'filters by %s',
    async (queryString) => {
      await createRequest();

      expect(await staff.getText(`/admin/shifts/corrections?${queryString}`)).toContain(
        'Nothing matches',
      );
    },
  );

  it('shows markup in a reason as text', async () => {
    await createRequest({ reason: '<b>Bus</b> & rain' });

    expect(await staff.getText('/admin/shifts/corrections')).toContain('<b>Bus</b> & rain');
  });
});

describe('approving a correction', () => {
  it('adds a missed shift once, even when two people approve at the same time', async () => {
    const correction = await createRequest();

    await Promise.all([postDecision(correction, 'approve'), postDecision(correction, 'approve')]);

    expect(await listNetMinutes()).toEqual([180]);
  });

  it('replaces the times of an auto-closed shift and keeps the old ones', async () => {
    const shift = await createShift(server, user.id, { clockIn: MORNING.clockIn });

    await postDecision(await createRequest({ shiftId: shift.id }), 'approve');

    expect(await listNetMinutes()).toEqual([180]);
    expect(await server.database('shiftChanges')).toMatchObject([
      { staffId: staff.user.id, oldValues: { netMinutes: 450 } },
    ]);
  });

  it('leaves a second request for the same hours pending', async () => {
    await postDecision(await createRequest(), 'approve');

    const response = await postDecision(await createRequest(), 'approve');

    expect(getPageText(response)).toMatch(/Pending.*These times overlap another shift/);
    expect(await listNetMinutes()).toEqual([180]);
  });

  it('is refused after the request was declined', async () => {
    const correction = await createRequest();
    await postDecision(correction, 'decline', { note: 'We were closed.' });

    const response = await postDecision(correction, 'approve');

    expect(response.status).toBe(409);
    expect(await listNetMinutes()).toEqual([]);
  });
});

describe('a decision', () => {
  it.each([
    ['approve', 'Your correction was approved'],
    ['decline', 'Your correction was declined'],
  ])('to %s gives one notification, e-mail and audit entry', async (decision, title) => {
    await postDecision(await createRequest(), decision, { note: 'I checked the sheet.' });

    await server.runJobs();

    expect(await server.database('notifications')).toMatchObject([{ userId: user.id, title }]);
    expect(server.mailbox.getMessages()).toMatchObject([{ to: user.email, subject: title }]);
    expect(await server.database('auditEntries').where({ section: 'shifts' })).toMatchObject([
      { note: 'I checked the sheet.' },
    ]);
  });

  it('to decline needs a reason', async () => {
    const response = await postDecision(await createRequest(), 'decline', { note: '' });

    expect(response.status).toBe(422);
  });
});
