import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createEvent } from '../factories/content.js';
import { completeOrganization } from '../factories/organization.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  server.clock.set('2027-01-08T15:00:00-05:00');
  await completeOrganization(server);
  staff = await signInAsStaff(server);
});

function postReceipt(overrides) {
  return staff.post('/admin/receipts/new', {
    id: randomUUID(),
    site: 'warehouse',
    donationDate: '2027-01-08',
    donorName: 'Bea Coombs',
    email: 'bea@example.org',
    'items[0][category]': 'Laptops',
    'items[0][qty]': '3',
    'items[0][condition]': 'working',
    ...overrides,
  });
}

async function createDecemberEvent() {
  const { id } = await createEvent(server, { title: 'Bangor drive' });
  await server
    .database('events')
    .update({ startsAt: '2026-12-31T17:00:00-05:00', endsAt: '2026-12-31T21:00:00-05:00' });
  return id;
}

it('e-mails a walk-in receipt to the donor', async () => {
  await postReceipt().expect(303);
  await server.runJobs();

  const [message] = server.mailbox.getMessages();
  expect(message.to).toBe('bea@example.org');
  expect(message.text).toContain('Item: Laptops; Qty: 3');
  expect(message.text).toContain('Westbrook warehouse');
});

it("dates an event's receipt on the day of the event", async () => {
  await postReceipt({ site: await createDecemberEvent(), donationDate: '2026-12-31' });

  expect(await server.database('receipts')).toMatchObject([
    {
      source: 'event',
      siteName: 'Bangor drive',
      donationDate: '2026-12-31',
      issueDate: '2027-01-08',
    },
  ]);
});

it('refuses a date on which the event was not held', async () => {
  const response = await postReceipt({ site: await createDecemberEvent() });

  expect(getPageText(response)).toContain('That event was held December 31, 2026.');
});

it.each([
  [{ donationDate: '2027-01-09' }, 'The donation date is in the future.'],
  [{ 'items[0][qty]': '100' }, 'Enter a whole number from 1 to 99.'],
  [{ 'items[0][category]': '', 'items[0][qty]': '' }, 'Add at least one item.'],
])('refuses %o and keeps what was typed', async (overrides, message) => {
  const response = await postReceipt(overrides);

  expect(getPageText(response)).toContain(message);
  expect(response.text).toContain('value="Bea Coombs"');
  expect(await server.database('receipts')).toEqual([]);
});

it('issues one receipt when the form is sent twice', async () => {
  const id = randomUUID();

  await Promise.all([postReceipt({ id }), postReceipt({ id })]);

  expect(await server.database('receipts')).toHaveLength(1);
});

it('issues a second receipt when the form is reused for another donor', async () => {
  const id = randomUUID();
  await postReceipt({ id });

  await postReceipt({ id, donorName: 'Gus Tibbetts' });

  expect(await server.database('receipts')).toHaveLength(2);
});
