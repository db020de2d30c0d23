import { beforeEach, describe, expect, it } from 'vitest';
import { findEquipmentRequest } from '../../src/features/equipment-requests/queries.js';
import {
  cancelEquipmentRequest,
  decideEquipmentRequest,
  detachEquipmentRequestsFromAccount,
} from '../../src/features/equipment-requests/service.js';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { createSignedInUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await createSignedInUser(server, { role: 'member' });
});

function createRequest(status) {
  return createEquipmentRequest(server, { userId: member.user.id, status });
}

function postCancellation(id) {
  return server.api.post(`/equipment-requests/${id}/cancel`).set(member.headers);
}

describe('POST /equipment-requests/:id/cancel', () => {
  it('cancels a submitted request', async () => {
    const { id } = await createRequest('submitted');

    expect((await postCancellation(id)).body.status).toBe('cancelled');
  });

  it('returns the first result when it is repeated', async () => {
    const { id } = await createRequest('submitted');
    const firstResponse = await postCancellation(id).expect(200);
    server.clock.advance(5000);

    expect((await postCancellation(id)).body).toEqual(firstResponse.body);
  });

  it.each(['approved', 'fulfilled', 'declined'])('refuses a request that is %s', async (status) => {
    const { id } = await createRequest(status);

    expect((await postCancellation(id)).body).toMatchObject({
      status: 409,
      code: 'status_conflict',
    });
  });
});

describe('decideEquipmentRequest', () => {
  it.each([
    ['submitted', 'approved'],
    ['submitted', 'declined'],
    ['approved', 'declined'],
    ['approved', 'fulfilled'],
  ])('changes %s to %s', async (currentStatus, status) => {
    const { id } = await createRequest(currentStatus);

    expect(await decideEquipmentRequest(server, id, { status })).toMatchObject({ status });
  });

  it.each([
    ['submitted', 'fulfilled'],
    ['approved', 'approved'],
    ['cancelled', 'approved'],
    ['declined', 'approved'],
    ['fulfilled', 'declined'],
  ])('refuses to change %s to %s', async (currentStatus, status) => {
    const { id } = await createRequest(currentStatus);

    const decision = decideEquipmentRequest(server, id, { status });

    await expect(decision).rejects.toMatchObject({ code: 'status_conflict' });
  });

  it('applies exactly one of a concurrent approval and cancellation', async () => {
    for (let attempt = 0; attempt < 20; attempt += 1) {
      const { id } = await createRequest('submitted');

      const results = await Promise.allSettled([
        decideEquipmentRequest(server, id, { status: 'approved' }),
        cancelEquipmentRequest(server, member.user.id, id),
      ]);

      const appliedChanges = results.flatMap(({ value }) => value ?? []);
      expect(appliedChanges).toEqual([await findEquipmentRequest(server, { id })]);
    }
  });

  it('notifies the requester in the app and by e-mail', async () => {
    const { id } = await createRequest('submitted');

    await decideEquipmentRequest(server, id, { status: 'approved', staffNote: 'Ready Friday.' });
    await server.runJobs();

    const expectedBody = 'We approved 12 × Laptops for Harborview Middle School. Ready Friday.';
    expect(await server.database('notifications')).toMatchObject([
      { kind: 'equipment', body: expectedBody, path: `equipment-requests/${id}` },
    ]);
    expect(server.mailbox.getMessages()).toMatchObject([
      { to: member.user.email, text: expect.stringContaining(expectedBody) },
    ]);
  });
});

describe('detachEquipmentRequestsFromAccount', () => {
  it.each([
    ['submitted', 'cancelled'],
    ['approved', 'cancelled'],
    ['fulfilled', 'fulfilled'],
  ])('anonymizes a request that is %s and leaves it %s', async (status, expectedStatus) => {
    const { id } = await createRequest(status);

    await detachEquipmentRequestsFromAccount(server, member.user.id);

    expect(await findEquipmentRequest(server, { id })).toMatchObject({
      status: expectedStatus,
      userId: null,
      purpose: '',
      qty: 12,
    });
  });
});
