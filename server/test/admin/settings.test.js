import { beforeEach, describe, expect, it } from 'vitest';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const DETAILS = {
  name: 'Respruce',
  legalName: 'Respruce Maine, Inc.',
  address: '12 Millrace Way, Westbrook, ME 04092',
  ein: '001234567',
};
const WAREHOUSE = {
  name: 'Westbrook warehouse',
  address: DETAILS.address,
  coordinates: '43.6770, -70.3712',
  'shiftRoles[0][name]': 'Testing',
};

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInAsStaff(server);
});

async function fetchOrganization() {
  return (await server.api.get('/organization').expect(200)).body;
}

describe('the organization', () => {
  it('gets the hyphen that an EIN was typed without', async () => {
    await staff.post('/admin/settings', DETAILS);

    expect((await fetchOrganization()).ein).toBe('00-1234567');
  });

  it.each([{ ein: '' }, { ein: '12-34' }, { website: 'javascript:void(0)' }, { phone: '555' }])(
    'refuses %o',
    async (overrides) => {
      const response = await staff.post('/admin/settings', { ...DETAILS, ...overrides });

      expect(response.status).toBe(422);
    },
  );

  it('serves its warehouse and shift roles through the API', async () => {
    await staff.post('/admin/settings/warehouse', WAREHOUSE);

    expect(await fetchOrganization()).toMatchObject({
      warehouse: { lat: 43.677, lng: -70.3712 },
      shiftRoles: ['Testing'],
    });
  });

  it.each([
    [{ coordinates: '' }, "We couldn't find this exact address."],
    [{ 'shiftRoles[0][name]': '' }, 'Keep at least one role.'],
    [{ 'shiftRoles[1][name]': 'testing' }, 'Two roles have the same name.'],
  ])('refuses a warehouse with %o', async (overrides, message) => {
    const response = await staff.post('/admin/settings/warehouse', { ...WAREHOUSE, ...overrides });

    expect(getPageText(response)).toContain(message);
  });

  it('reads an impact number typed with a thousands separator', async () => {
    await staff.post('/admin/settings/story', {
      story: 'We began in a classroom.',
      'impact[0][label]': 'Computers given',
      'impact[0][value]': '8,640',
    });

    const { impact } = await fetchOrganization();
    expect(impact).toEqual([{ label: 'Computers given', value: 8640 }]);
  });
});
