import { beforeEach, describe, expect, it } from 'vitest';
import { CATEGORY_ICONS } from '../../src/admin/categories/form.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const CATEGORY = { name: 'Drones', section: 'Hobbies', icon: 'devices' };

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInAsStaff(server);
});

describe('an accepted category', () => {
  it('is served with its keywords and note', async () => {
    await staff.post('/admin/categories/new', {
      ...CATEGORY,
      note: 'Take the battery out.',
      keywords: 'quadcopter, DJI,\r\nquadcopter',
    });

    const { body } = await server.api.get('/accepted-categories').expect(200);
    expect(body.items.at(-1)).toMatchObject({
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
