import { beforeEach, expect, it } from 'vitest';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { createPickup } from '../factories/pickups.js';
import { createReceipt } from '../factories/receipts.js';
import { createCorrectionRequest, createShift } from '../factories/shifts.js';
import { createUser } from '../factories/users.js';
import { signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  server.clock.set('2027-01-08T15:00:00-05:00');
  staff = await signInAsStaff(server);
});

it('shows the checklist on an empty database', async () => {
  expect(await staff.getText('/admin/')).toContain('0 of 5 steps done');
});

it('hides the checklist once every step is done', async () => {
  await Promise.all([completeOrganization(server), createLocation(server), createUser(server)]);

  expect(await staff.getText('/admin/')).not.toContain('steps done');
});

it('lists only the records that wait for staff', async () => {
  await createPickup(server);
  await createPickup(server, { status: 'scheduled', scheduledDate: '2027-01-08' });
  await createPickup(server, { status: 'scheduled', scheduledDate: '2027-01-09' });
  await createEquipmentRequest(server, { status: 'declined' });

  const text = await staff.getText('/admin/');

  expect(text).toContain('1 pickup to schedule');
  expect(text).toContain('1 pickup due for collection');
  expect(text).not.toContain('equipment request');
});

it.each(['1 pickup without a receipt Waiting since January 7', '1 certificate to issue'])(
  'lists "%s" for a completed pickup',
  async (expectedText) => {
    await createPickup(server, {
      status: 'completed',
      completedDate: '2027-01-07',
      wantsCertificate: true,
    });

    expect(await staff.getText('/admin/')).toContain(expectedText);
  },
);

it('shows who is on shift', async () => {
  await createShift(server, staff.user.id, { clockIn: '2027-01-08T09:00:00-05:00' });

  expect(await staff.getText('/admin/')).toContain('Dana Thibodeau Sorting · since 9:00 AM');
});

it('treats a shift left open for 14 hours as one to review', async () => {
  await createShift(server, staff.user.id, { clockIn: '2027-01-08T01:00:00-05:00' });

  const text = await staff.getText('/admin/');

  expect(text).toContain('On shift now 0');
  expect(text).toContain('1 auto-closed shift to review');
});

it('charts a donation in its local month', async () => {
  await completeOrganization(server);
  await createReceipt(server, { donatedAt: '2026-12-31T23:30:00-05:00' });

  const text = await staff.getText('/admin/');

  expect(text).toContain('December 2026: 2 items');
  expect(text).toContain('January 2027: 0 items');
});

it.each([
  [2, '2'],
  [101, '99+'],
])('shows %i waiting corrections in the sidebar as %s', async (correctionCount, expectedText) => {
  for (let index = 0; index < correctionCount; index += 1) {
    await createCorrectionRequest(server, staff.user.id);
  }

  const { text } = await staff.get('/admin/receipts');

  expect(/Shifts\s*<span class="count">([^<]*)/.exec(text)[1]).toBe(expectedText);
});
