import { beforeEach, describe, expect, it } from 'vitest';
import { CATEGORY_ICONS } from '../../src/admin/categories/form.js';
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
const CATEGORY = { name: 'Drones', section: 'Hobbies', icon: 'devices' };

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInAsStaff(server);
});

async function getApiBody(path) {
  return (await server.api.get(path).expect(200)).body;
}

describe('the organization', () => {
  it('gets the hyphen that an EIN was typed without', async () => {
    await staff.post('/admin/settings', DETAILS);

    expect((await getApiBody('/organization')).ein).toBe('00-1234567');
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

    expect(await getApiBody('/organization')).toMatchObject({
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

    const { impact } = await getApiBody('/organization');
    expect(impact).toEqual([{ label: 'Computers given', value: 8640 }]);
  });
});

describe('an accepted category', () => {
  it('is served with its keywords and note', async () => {
    await staff.post('/admin/categories/new', {
      ...CATEGORY,
      note: 'Take the battery out.',
      keywords: 'quadcopter, DJI,\r\nquadcopter',
    });

    expect((await getApiBody('/accepted-categories')).items.at(-1)).toMatchObject({
      name: 'Drones',
      status: 'accepted_note',
      keywords: ['quadcopter', 'DJI'],
    });
  });

  it("cannot take another's name in a different case", async () => {
    const response = await staff.post('/admin/categories/new', { ...CATEGORY, name: 'LAPTOPS' });

    expect(getPageText(response)).toContain('Another category has this name.');
  });

  it('is found by a keyword', async () => {
    const text = await staff.getText('/admin/categories?q=thinkpad');

    expect(text).toContain('Laptops');
    expect(text).not.toContain('Desktops');
  });

  it('can be deleted unless it is the last one', async () => {
    const ids = await server.database('acceptedCategories').pluck('id');

    for (const id of ids) await staff.post(`/admin/categories/${id}/delete`);

    expect(await server.database('acceptedCategories').pluck('id')).toEqual([ids.at(-1)]);
  });

  it('starts with an icon that the editor offers', async () => {
    const starterIcons = await server.database('acceptedCategories').pluck('icon');

    expect(CATEGORY_ICONS).toEqual(expect.arrayContaining(starterIcons));
  });
});
