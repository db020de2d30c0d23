import {
  addDaysToLocalDate,
  ALL_TIME_START_DATE,
  formatLocalDate,
  getInstant,
} from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteAccount } from '../../src/features/accounts/deleteAccount.js';
import { completeOrganization } from '../factories/organization.js';
import { createCorrectionRequest, createShift } from '../factories/shifts.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { signInAsStaff } from '../support/adminClient.js';
import { downloadPdfPages, downloadPdfText } from '../support/documents.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const YEAR_2026 = { from: '2026-01-01', to: '2026-12-31' };

const server = setUpTestServer();
let volunteer;

beforeEach(async () => {
  server.clock.set('2027-01-08T10:00:00-05:00');
  await completeOrganization(server);
  volunteer = await createSignedInUser(server);
});

function addShift(localDate, { start = '09:00', end = '15:10', ...overrides } = {}) {
  const times = { clockIn: getInstant(localDate, start), clockOut: getInstant(localDate, end) };
  return createShift(server, volunteer.user.id, { ...times, ...overrides });
}

function postLetter(range = YEAR_2026, { headers } = volunteer) {
  return server.api.post('/hours-letters').set(headers).send(range);
}

function getLetterRow() {
  return server.database('documents').first();
}

describe('an hours letter', () => {
  it('shows the volunteer, each shift, the totals by role and the staff contact', async () => {
    await addShift('2026-03-02');
    await addShift('2026-03-03', { end: '10:00', role: 'Driving' });

    const text = await downloadPdfText(await postLetter());

    expect(text).toContain('Robin Pelletier volunteered with Respruce Maine, Inc. for 6 h 40 min');
    expect(text).toContain('Sorting 1 5 h 40 min Driving 1 1 h Total 2 6 h 40 min');
    expect(text).toContain('Mon, Mar 2, 2026 Sorting 9:00 AM – 3:10 PM 30 min 5 h 40 min');
    expect(text).toContain('Dana Thibodeau, Volunteer Coordinator, vouches for this record');
  });

  it('prints each of 200 shifts whole, under a header on its page', async () => {
    const dates = Array.from({ length: 200 }, (_, index) =>
      addDaysToLocalDate('2026-01-01', index),
    );
    for (const date of dates) await addShift(date);

    const pages = await downloadPdfPages(await postLetter());

    for (const date of dates) {
      const row = `${formatLocalDate(date, 'EEE, MMM d, yyyy')} Sorting 9:00 AM – 3:10 PM 30 min 5 h 40 min`;
      expect(pages.find((page) => page.includes(row))).toContain('Date Role Time Lunch Net time');
    }
    expect(pages[0]).toContain('Total 200 1133 h 20 min');
  });

  it('includes a shift by the local date of its clock-in', async () => {
    await addShift('2026-12-31', { start: '23:00', end: '23:45' });
    await addShift('2027-01-01', { start: '00:00', end: '01:00' });

    expect(await downloadPdfText(await postLetter())).toContain('for 45 min, in 1 shift');
  });

  it('covers the first shift through today when the range is unbounded', async () => {
    await addShift('2026-03-02');

    const response = await postLetter({ from: ALL_TIME_START_DATE, to: '2030-01-01' });

    expect(await downloadPdfText(response)).toContain('from March 2, 2026 through January 8, 2027');
  });

  it('is stored once for concurrent identical requests', async () => {
    await addShift('2026-03-02');

    await Promise.all([postLetter().expect(201), postLetter().expect(201)]);

    expect(await server.database('documents')).toHaveLength(1);
  });

  it("stays valid after its volunteer's account is deleted", async () => {
    await addShift('2026-03-02');
    await postLetter().expect(201);

    await deleteAccount(server, volunteer.user.id);

    expect(await getLetterRow()).toMatchObject({ voidedAt: null });
  });
});

describe('unconfirmed shifts', () => {
  beforeEach(async () => {
    await addShift('2026-03-02', { status: 'auto_closed', reviewedAt: server.clock.now() });
    const disputedShift = await addShift('2026-03-03');
    await createCorrectionRequest(server, volunteer.user.id, { shiftId: disputedShift.id });
    await addShift('2026-03-04', { clockOut: null });
  });

  it('are listed in the preview with their reasons', async () => {
    const { body } = await server.api
      .get('/hours-letters/preview')
      .query(YEAR_2026)
      .set(volunteer.headers);

    expect(body).toMatchObject({
      shiftCount: 1,
      netMinutes: 340,
      excludedShifts: [{ reason: 'correction_pending' }, { reason: 'unreviewed' }],
    });
  });

  it('are left out of the letter', async () => {
    const text = await downloadPdfText(await postLetter());

    expect(text).toContain('Mar 2, 2026');
    expect(text).not.toMatch(/Mar [34], 2026/);
  });
});

describe('a change to a shift', () => {
  it.each([
    ['clock-in', { clockIn: getInstant('2026-03-02', '08:00') }],
    ['clock-out', { clockOut: getInstant('2026-03-02', '16:00') }],
    ['role', { role: 'Driving' }],
  ])('voids its letter when the %s changes', async (_, changes) => {
    const { id } = await addShift('2026-03-02');
    await postLetter();

    await server.database('shifts').where({ id }).update(changes);

    expect((await getLetterRow()).voidReason).toBe('A shift in this letter was changed.');
  });

  it('tells the volunteer which letter it voided', async () => {
    const { id, revision } = await addShift('2026-03-02');
    await postLetter();
    const staff = await signInAsStaff(server);

    await staff.post(`/admin/shifts/${id}/void`, { revision, reason: 'Not worked' }).expect(303);

    await server.runJobs();
    const { number } = await getLetterRow();
    expect(server.mailbox.getMessages()[0].text).toContain(`letter that lists it (${number})`);
  });

  it('keeps its letter valid when the times stay the same', async () => {
    const { id, clockIn } = await addShift('2026-03-02');
    await postLetter();

    await server.database('shifts').where({ id }).update({ clockIn, revision: 2 });

    expect((await getLetterRow()).voidedAt).toBeNull();
  });

  it('keeps a letter for other dates valid', async () => {
    await addShift('2026-03-02');
    const { id } = await addShift('2025-03-02');
    await postLetter();

    await server.database('shifts').where({ id }).update({ role: 'Driving' });

    expect((await getLetterRow()).voidedAt).toBeNull();
  });
});

describe('POST /hours-letters', () => {
  it("does not use another person's shifts", async () => {
    await addShift('2026-03-02');

    const response = await postLetter(YEAR_2026, await createSignedInUser(server));

    expect(response.body.code).toBe('no_eligible_shifts');
  });

  it('refuses a reversed range', async () => {
    expect((await postLetter({ from: '2026-02-01', to: '2026-01-01' })).body.code).toBe(
      'invalid_date_range',
    );
  });

  it('refuses a guest', async () => {
    expect((await postLetter(YEAR_2026, buildGuest())).status).toBe(401);
  });
});
