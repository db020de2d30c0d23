import { describe, expect, it } from 'vitest';
import { completeOrganization, WAREHOUSE_POSITION } from '../factories/organization.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('GET /organization', () => {
  it('has starter shift roles and no warehouse on a fresh install', async () => {
    const { body } = await server.api.get('/organization').expect(200);

    expect(body).toMatchObject({
      warehouse: null,
      shiftRoles: expect.arrayContaining(['Sorting']),
    });
  });

  it('has the warehouse once staff set it', async () => {
    await completeOrganization(server);

    const { body } = await server.api.get('/organization').expect(200);

    expect(body.warehouse).toMatchObject({ name: 'Westbrook warehouse', ...WAREHOUSE_POSITION });
  });
});
