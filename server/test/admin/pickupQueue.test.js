import { beforeEach, describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/admin/lists/paging.js';
import { deletePickupData } from '../../src/features/pickups/service.js';
import { createPickup } from '../factories/pickups.js';
import { createUser } from '../factories/users.js';
import { signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const COMPLETED = { status: 'completed', completedDate: '2027-01-08' };
let staff;

beforeEach(async () => {
  server.clock.set('2027-01-08T19:30:00-05:00');
  staff = await signInAsStaff(server);
});

async function listPickupNumbers(query = {}) {
  const pageText = await staff.getText(`/admin/pickups?${new URLSearchParams(query)}`);
  return pageText.match(/P-\d+/g);
}

describe('the pickup queue', () => {
  it('shows a preferred date of 10 January and the address precision', async () => {
    await createPickup(server, { preferredDate: '2027-01-10' });

    expect(await staff.getText('/admin/pickups')).toContain(
      'Town only Submitted Prefers Jan 10, 2027',
    );
  });

  it('lists submitted pickups by date, then scheduled ones, then the rest', async () => {
    const later = await createPickup(server, { preferredDate: '2027-02-01' });
    const scheduled = await createPickup(server, {
      status: 'scheduled',
      scheduledDate: '2027-01-09',
    });
    const sooner = await createPickup(server, { preferredDate: '2027-01-20' });
    const completed = await createPickup(server, COMPLETED);

    expect(await listPickupNumbers()).toEqual(
      [sooner, later, scheduled, completed].map(({ number }) => number),
    );
  });

  it.each([
    [{ q: 'peña' }, { donorName: 'Mateo Peña' }],
    [{ q: 'quill caribou' }, { address: '3 Quill Rd, Caribou' }],
    [{ q: '2075550199' }, { contactPhone: '(207) 555-0199' }],
    [{ status: 'completed' }, COMPLETED],
    [{ status: 'needs_receipt' }, COMPLETED],
    [{ precision: 'street' }, { addressPrecision: 'street' }],
    [{ from: '2027-01-31', to: '2027-01-31' }, { preferredDate: '2027-01-31' }],
  ])('filters by %j', async (query, columns) => {
    await createPickup(server);
    const expectedPickup = await createPickup(server, columns);

    expect(await listPickupNumbers(query)).toEqual([expectedPickup.number]);
  });

  it('continues on a second page', async () => {
    for (let count = 0; count < PAGE_SIZE; count += 1) await createPickup(server);
    const lastPickup = await createPickup(server, COMPLETED);

    expect(await listPickupNumbers({ page: 2 })).toEqual([lastPickup.number]);
  });
});

describe('the pickup page', () => {
  it.each(['', '/thumbnail'])("serves a guest's photo at /photos/:id%s", async (suffix) => {
    const { photoIds } = await createPickup(server);

    const response = await staff.get(`/admin/pickups/photos/${photoIds[0]}${suffix}`);

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
  });

  it("shows the donor's markup as text", async () => {
    const description = '27" monitor <HDMI> & cable';
    const { id } = await createPickup(server, { description });

    expect(await staff.getText(`/admin/pickups/${id}`)).toContain(description);
  });

  it('explains a pickup whose account was deleted', async () => {
    const user = await createUser(server);
    const { id } = await createPickup(server, { userId: user.id });
    await deletePickupData(server, user.id);

    expect(await staff.getText(`/admin/pickups/${id}`)).toContain('contact details are gone');
  });
});
