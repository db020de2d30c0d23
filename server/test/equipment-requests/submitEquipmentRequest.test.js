import { randomUUID } from 'node:crypto';
import {
  EQUIPMENT_ITEM_TYPE_MAX_LENGTH,
  EQUIPMENT_MAX_QUANTITY,
  EQUIPMENT_ORG_MAX_LENGTH,
  EQUIPMENT_PURPOSE_MAX_LENGTH,
} from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { buildGuest, createSignedInUser, createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const LARGEST_VALUES = {
  org: 'x'.repeat(EQUIPMENT_ORG_MAX_LENGTH),
  itemType: 'x'.repeat(EQUIPMENT_ITEM_TYPE_MAX_LENGTH),
  qty: EQUIPMENT_MAX_QUANTITY,
  purpose: 'x'.repeat(EQUIPMENT_PURPOSE_MAX_LENGTH),
};
let member;

beforeEach(async () => {
  member = await createSignedInUser(server, { role: 'member' });
});

function buildBody(overrides) {
  return {
    id: randomUUID(),
    org: 'Alder Library',
    itemType: 'Tablets',
    qty: 8,
    purpose: 'Lending',
    ...overrides,
  };
}

function postRequest(body, { headers } = member) {
  return server.api.post('/equipment-requests').set(headers).send(body);
}

describe('POST /equipment-requests', () => {
  it('stores a submitted request with trimmed text', async () => {
    const response = await postRequest(buildBody({ org: ' École <Nord> & Co ' }));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ org: 'École <Nord> & Co', qty: 8, status: 'submitted' });
  });

  it("accepts the largest values that the app's form allows", async () => {
    expect((await postRequest(buildBody(LARGEST_VALUES))).status).toBe(201);
  });

  it.each([
    ['a blank org', { org: '  ' }],
    ['an org over the limit', { org: `${LARGEST_VALUES.org}x` }],
    ['an itemType over the limit', { itemType: `${LARGEST_VALUES.itemType}x` }],
    ['a purpose over the limit', { purpose: `${LARGEST_VALUES.purpose}x` }],
    ['a qty over the limit', { qty: EQUIPMENT_MAX_QUANTITY + 1 }],
    ['a qty of 0', { qty: 0 }],
    ['a fractional qty', { qty: 1.5 }],
    ['a status', { status: 'approved' }],
  ])('refuses %s with a 400', async (_description, overrides) => {
    expect((await postRequest(buildBody(overrides))).body.code).toBe('invalid_request');
  });

  it('creates one request from 5 concurrent copies', async () => {
    const body = buildBody();

    const responses = await Promise.all(Array.from({ length: 5 }, () => postRequest(body)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
  });

  it('refuses a used id with another body', async () => {
    const body = buildBody();
    await postRequest(body);

    expect((await postRequest({ ...body, qty: 9 })).body.code).toBe('id_conflict');
  });

  it('refuses a used id from another user', async () => {
    const body = buildBody();
    await postRequest(body, await createSignedInUser(server));

    expect((await postRequest(body)).body.code).toBe('id_conflict');
  });

  it('refuses a guest', async () => {
    expect((await postRequest(buildBody(), buildGuest())).status).toBe(401);
  });

  it('refuses a closed account', async () => {
    const closedAccount = await createSignedInUser(server, { accountStatus: 'closed' });

    expect((await postRequest(buildBody(), closedAccount)).body.code).toBe('account_closed');
  });

  it('refuses the 21st request in an hour', async () => {
    for (let index = 0; index < 20; index += 1) await postRequest(buildBody()).expect(201);

    expect((await postRequest(buildBody())).body.code).toBe('rate_limited');
  });
});

describe("another user's request", () => {
  let id;

  beforeEach(async () => {
    ({ id } = await createEquipmentRequest(server, { userId: (await createUser(server)).id }));
  });

  it('is not listed', async () => {
    const ownRequest = await createEquipmentRequest(server, { userId: member.user.id });

    const response = await server.api.get('/equipment-requests').set(member.headers);

    expect(response.body.items).toMatchObject([{ id: ownRequest.id }]);
  });

  it('cannot be opened', async () => {
    const response = await server.api.get(`/equipment-requests/${id}`).set(member.headers);

    expect(response.status).toBe(404);
  });

  it('cannot be cancelled', async () => {
    const response = await server.api.post(`/equipment-requests/${id}/cancel`).set(member.headers);

    expect(response.status).toBe(404);
    expect(await server.database('equipmentRequests')).toMatchObject([{ status: 'submitted' }]);
  });
});
