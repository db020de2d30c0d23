import { beforeEach, describe, expect, it } from 'vitest';
import { findPickup } from '../../src/features/pickups/queries.js';
import { voidReceipt } from '../../src/features/receipts/service.js';
import { completeOrganization } from '../factories/organization.js';
import { createPickup } from '../factories/pickups.js';
import { buildGuest, createUser } from '../factories/users.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const DONOR = { donorName: 'Alex Morin', email: 'alex@example.org' };
const COLLECTION = {
  completedDate: '2026-12-31',
  'items[0][category]': 'Laptops',
  'items[0][qty]': 7,
  'items[0][condition]': 'working',
};
const FORM_VALUES = {
  schedule: { scheduledDate: '2027-01-10', scheduleNote: 'Before noon.' },
  decline: { reason: 'We cannot take freezers.' },
  complete: COLLECTION,
  receipt: { ...COLLECTION, ...DONOR },
};
let staff;

beforeEach(async () => {
  server.clock.set('2026-12-31T23:30:00-05:00');
  await completeOrganization(server);
  staff = await signInAsStaff(server);
});

function postDecision(action, pickup, overrides) {
  return staff.post(`/admin/pickups/${pickup.id}/${action}`, {
    ...FORM_VALUES[action],
    ...overrides,
  });
}

async function getSentMessages() {
  await server.runJobs();
  return server.mailbox.getMessages();
}

describe.each([
  ['schedule', 'scheduled', "We'll come on Sunday, January 10, 2027. Before noon."],
  ['decline', 'declined', 'We cannot take freezers.'],
  ['complete', 'completed', 'We have collected your items.'],
])('the %s decision', (action, expectedStatus, expectedText) => {
  it(`makes the pickup ${expectedStatus}`, async () => {
    const pickup = await createPickup(server);

    await postDecision(action, pickup);

    expect(await findPickup(server, pickup.id)).toMatchObject({ status: expectedStatus });
  });

  it('adds an audit entry', async () => {
    const pickup = await createPickup(server);

    await postDecision(action, pickup);

    expect(await server.database('auditEntries')).toMatchObject([
      { actorId: staff.user.id, summary: expect.stringContaining(pickup.number) },
    ]);
  });

  it('e-mails a guest who left an address', async () => {
    await postDecision(action, await createPickup(server, { email: DONOR.email }), {
      email: DONOR.email,
    });

    expect(await getSentMessages()).toMatchObject([
      { to: DONOR.email, text: expect.stringContaining(expectedText) },
    ]);
  });

  it('notifies a signed-in donor in the app and at their account address', async () => {
    const user = await createUser(server);
    const pickup = await createPickup(server, { userId: user.id });

    await postDecision(action, pickup);

    expect(await server.database('notifications')).toMatchObject([
      { userId: user.id, path: `pickups/${pickup.id}` },
    ]);
    expect(await getSentMessages()).toMatchObject([{ to: user.email }]);
  });

  it('is refused once the pickup is declined', async () => {
    const pickup = await createPickup(server);
    await postDecision('decline', pickup);

    expect((await postDecision(action, pickup)).status).toBe(409);
  });
});

describe('an invalid decision', () => {
  it.each([
    ['schedule', { scheduledDate: '2026-12-30' }, 'Choose today or a later date.'],
    ['decline', { reason: ' ' }, 'Fill this in.'],
    ['complete', { completedDate: '2027-01-01' }, 'between the day of the request and today'],
    ['complete', { completedDate: '2026-12-30' }, 'between the day of the request and today'],
    ['complete', { 'items[0][category]': '', 'items[0][qty]': '' }, 'Add at least one item.'],
  ])('to %s with %j changes nothing', async (action, overrides, expectedMessage) => {
    const pickup = await createPickup(server);

    const response = await postDecision(action, pickup, overrides);

    expect(getPageText(response)).toContain(expectedMessage);
    expect(await findPickup(server, pickup.id)).toEqual(pickup);
  });

  it('keeps what was typed', async () => {
    const response = await postDecision('schedule', await createPickup(server), {
      scheduledDate: '',
    });

    expect(getPageText(response)).toContain('Before noon.');
  });
});

describe("a pickup's receipt", () => {
  it("lists the collected items and belongs to the pickup's guest", async () => {
    const { headers } = buildGuest();
    const pickup = await createPickup(server, {
      installationToken: headers['X-Installation-Token'],
    });

    await postDecision('complete', pickup, DONOR);

    const { receiptId } = (await server.api.get(`/pickups/${pickup.id}`).set(headers)).body;
    const response = await server.api.get(`/receipts/${receiptId}`).set(headers);
    expect(response.body).toMatchObject({ ...DONOR, items: [{ category: 'Laptops', qty: 7 }] });
  });

  it('is the only e-mail of a completion', async () => {
    await postDecision('complete', await createPickup(server), DONOR);

    expect(await getSentMessages()).toMatchObject([
      { attachments: [{ contentType: 'application/pdf' }] },
    ]);
  });

  it('waits for the donor, then has the date of the collection', async () => {
    const pickup = await createPickup(server);
    await postDecision('complete', pickup);
    server.clock.set('2027-01-01T00:30:00-05:00');

    await postDecision('receipt', pickup);

    expect(await server.database('receipts')).toMatchObject([
      { donationDate: '2026-12-31', issueDate: '2027-01-01' },
    ]);
  });

  it('is issued once when a pickup is completed twice at the same time', async () => {
    const pickup = await createPickup(server);

    await Promise.all([
      postDecision('complete', pickup, DONOR),
      postDecision('complete', pickup, DONOR),
    ]);

    expect(await server.database('receipts')).toHaveLength(1);
  });

  it('is issued once when it is requested twice at the same time', async () => {
    const pickup = await createPickup(server);
    await postDecision('complete', pickup);

    await Promise.all([postDecision('receipt', pickup), postDecision('receipt', pickup)]);

    expect(await server.database('receipts')).toHaveLength(1);
  });

  it('can be replaced after it is voided', async () => {
    const pickup = await createPickup(server);
    await postDecision('complete', pickup, DONOR);
    await voidReceipt(server, (await findPickup(server, pickup.id)).receiptId, 'Wrong count');

    await postDecision('receipt', pickup, { 'items[0][qty]': 9 });

    expect(await server.database('receipts').whereNull('voidedAt')).toMatchObject([
      { itemCount: 9 },
    ]);
  });

  it('leaves the pickup open when the organization has no EIN', async () => {
    const pickup = await createPickup(server);
    await completeOrganization(server, { ein: null });

    const response = await postDecision('complete', pickup, DONOR);

    expect(getPageText(response)).toContain('EIN in Settings first');
    expect(await findPickup(server, pickup.id)).toMatchObject({ status: 'submitted' });
  });
});
