import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/admin/lists/paging.js';
import { findEquipmentRequest } from '../../src/features/equipment-requests/queries.js';
import { detachEquipmentRequestsFromAccount } from '../../src/features/equipment-requests/service.js';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { createUser } from '../factories/users.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;
let member;

beforeEach(async () => {
  staff = await signInAsStaff(server);
  member = await createUser(server, { displayName: 'Owen Gagnon' });
});

function createRequest(overrides) {
  return createEquipmentRequest(server, { userId: member.id, ...overrides });
}

describe('the equipment list', () => {
  it.each(['q=alder', 'q=tablet', 'q=coombs', 'status=approved', 'from=2020-01-01&to=2020-01-31'])(
    'shows only the match for ?%s',
    async (queryString) => {
      await createRequest();
      await createRequest({
        userId: (await createUser(server, { displayName: 'Bea Coombs' })).id,
        org: 'Alder Library',
        itemType: 'Tablets',
        status: 'approved',
        createdAt: new Date('2020-01-31T23:59:00-05:00'),
      });

      const text = await staff.getText(`/admin/equipment?${queryString}`);

      expect(text.match(/12 × \w+/g)).toEqual(['12 × Tablets']);
    },
  );

  it('puts the oldest request on the second page', async () => {
    await createRequest({ itemType: 'Tablets', createdAt: new Date('2020-01-01') });
    for (let index = 0; index < PAGE_SIZE; index += 1) await createRequest();

    const text = await staff.getText('/admin/equipment?page=2');

    expect(text.match(/12 × \w+/g)).toEqual(['12 × Tablets']);
  });
});

describe('an equipment request page', () => {
  it('escapes markup that the member typed', async () => {
    const markup = '<marquee>x</marquee>';
    const { id } = await createRequest({ org: markup, itemType: markup, purpose: markup });

    const { text: html } = await staff.get(`/admin/equipment/${id}`);

    expect(html).toContain('&lt;marquee&gt;');
    expect(html).not.toContain('<marquee>');
  });

  it('opens after its requester deletes their account', async () => {
    const { id } = await createRequest();
    await detachEquipmentRequestsFromAccount(server, member.id);

    expect(await staff.getText(`/admin/equipment/${id}`)).toContain('Deleted account');
  });

  it('is a 404 for an unknown id', async () => {
    expect((await staff.get(`/admin/equipment/${randomUUID()}`)).status).toBe(404);
  });
});

describe.each([
  ['approve', 'submitted', 'approved'],
  ['decline', 'submitted', 'declined'],
  ['fulfill', 'approved', 'fulfilled'],
])('the %s form', (action, status, expectedStatus) => {
  let id;

  beforeEach(async () => {
    ({ id } = await createRequest({ status }));
    await staff.post(`/admin/equipment/${id}/${action}`, { staffNote: 'Ask for Dana.' });
  });

  it(`makes the request ${expectedStatus}`, async () => {
    expect(await findEquipmentRequest(server, { id })).toMatchObject({
      status: expectedStatus,
      staffNote: 'Ask for Dana.',
    });
  });

  it('notifies the member', async () => {
    expect(await server.database('notifications')).toMatchObject([
      { userId: member.id, title: `Equipment request ${expectedStatus}` },
    ]);
  });

  it('adds an audit entry', async () => {
    expect(await server.database('auditEntries').where({ section: 'equipment' })).toMatchObject([
      { actorId: staff.user.id, path: `/admin/equipment/${id}`, note: 'Ask for Dana.' },
    ]);
  });
});

describe('a refused decision', () => {
  it('leaves the request submitted when a decline has no reason', async () => {
    const { id } = await createRequest();

    const response = await staff.post(`/admin/equipment/${id}/decline`, { staffNote: ' ' });

    expect(response.status).toBe(422);
    expect(await findEquipmentRequest(server, { id })).toMatchObject({ status: 'submitted' });
  });

  it('keeps a note that is too long in the form', async () => {
    const { id } = await createRequest();
    const staffNote = 'x'.repeat(501);

    const response = await staff.post(`/admin/equipment/${id}/approve`, { staffNote });

    expect(response.text).toContain(`${staffNote}</textarea>`);
  });

  it('explains why a cancelled request cannot be approved', async () => {
    const { id } = await createRequest({ status: 'cancelled' });

    const response = await staff.post(`/admin/equipment/${id}/approve`, {});

    expect(response.status).toBe(409);
    expect(getPageText(response)).toContain('Its status has changed');
  });
});
