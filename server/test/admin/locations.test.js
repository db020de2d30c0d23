import { beforeEach, describe, expect, it } from 'vitest';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { getHiddenValue, getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  await completeOrganization(server);
  staff = await signInAsStaff(server);
});

function postLocation(overrides, id = 'new') {
  return staff.post(`/admin/locations/${id}`, {
    name: 'Bayside Hardware',
    address: '48 Tidewater Street, Portland, ME 04101',
    coordinates: '43.6615, -70.2623',
    'donationHours[Monday][0][open]': '09:00',
    'donationHours[Monday][0][close]': '17:00',
    active: 'on',
    ...overrides,
  });
}

async function insertAddressPoint() {
  const streetKey = 'tidewater street';
  const [{ id: streetId }] = await server.database('streets').insert(
    {
      streetKey,
      baseKey: 'tidewater',
      name: 'Tidewater Street',
      cityKey: 'portland',
      municipalityKey: 'portland',
      city: 'Portland',
      postcode: '04101',
    },
    'id',
  );
  await server
    .database('addressPoints')
    .insert({ houseNumber: '48', streetKey, streetId, lat: 43.6571, lng: -70.2554 });
}

async function listApiLocations() {
  return (await server.api.get('/locations').expect(200)).body.items;
}

describe('saving a site', () => {
  it('serves its hours and closed dates through the API', async () => {
    await postLocation({
      'donationHours[Friday][0][open]': '20:00',
      'donationHours[Friday][0][close]': '02:00',
      'closedDates[0][date]': '2027-12-25',
      'closedDates[1][date]': '',
      'closedDates[2][date]': '2027-07-04',
    });

    expect(await listApiLocations()).toMatchObject([
      {
        donationHours: [
          { weekday: 1, open: '09:00', close: '17:00' },
          { weekday: 5, open: '20:00', close: '02:00' },
        ],
        storeHours: null,
        closedDates: ['2027-07-04', '2027-12-25'],
      },
    ]);
  });

  it('stores a closing at midnight as 24:00', async () => {
    await postLocation({ 'donationHours[Monday][0][close]': '00:00' });

    expect((await listApiLocations())[0].donationHours[0].close).toBe('24:00');
  });

  it('removes a hidden site from the API', async () => {
    const { id } = await createLocation(server);

    await postLocation({ active: '' }, id).expect(303);

    expect(await listApiLocations()).toEqual([]);
  });

  it('keeps the hours when another field is invalid', async () => {
    const response = await postLocation({ name: ' ' });

    expect(response.text).toMatch(/name="donationHours\[Monday]\[0]\[close]"[^>]*value="17:00"/);
  });
});

describe('going live', () => {
  it('needs the receipt details', async () => {
    await completeOrganization(server, { ein: null });

    const response = await postLocation();

    expect(getPageText(response)).toContain('legal name, address and EIN');
    expect(await listApiLocations()).toEqual([]);
  });

  it('needs donation hours', async () => {
    const response = await postLocation({
      'donationHours[Monday][0][open]': '',
      'donationHours[Monday][0][close]': '',
    });

    expect(getPageText(response)).toContain('A live site needs donation hours.');
  });
});

describe('coordinates', () => {
  it('come from an exact address match', async () => {
    await insertAddressPoint();

    await postLocation({ coordinates: '' });

    expect(await listApiLocations()).toMatchObject([{ lat: 43.6571, lng: -70.2554 }]);
  });

  it.each([
    ['street', '900 Tidewater Street, Portland, ME 04101'],
    ['town', '1 Unlisted Lane, Portland, ME 04101'],
  ])('never come from a match of the %s alone', async (_precision, address) => {
    await insertAddressPoint();

    const response = await postLocation({ address, coordinates: '' });

    expect(getPageText(response)).toContain("We couldn't find this exact address.");
  });

  it('may be missing while the site is hidden', async () => {
    await postLocation({ coordinates: '', active: '' });

    expect(await server.database('locations')).toMatchObject([{ lat: null, active: false }]);
  });

  it('can be pasted from Apple Maps', async () => {
    await postLocation({ coordinates: '43.66150° N, 70.26230° W' });

    expect(await listApiLocations()).toMatchObject([{ lat: 43.6615, lng: -70.2623 }]);
  });

  it.each([
    ['-70.2623, 43.6615', 'outside Maine'],
    ['43.66, -70.26', 'rounded too much'],
    ['Portland', 'Enter latitude and longitude'],
  ])('are refused when pasted as "%s"', async (coordinates, message) => {
    expect(getPageText(await postLocation({ coordinates }))).toContain(message);
  });

  function postNewAddress(id, page, overrides) {
    const values = {
      address: '7 Kiln Road, Bangor, ME',
      shownAddress: getHiddenValue(page, 'shownAddress'),
      shownCoordinates: getHiddenValue(page, 'shownCoordinates'),
    };
    return postLocation({ ...values, ...overrides }, id);
  }

  it('are questioned once when only the address changes', async () => {
    const { id } = await createLocation(server);

    const firstResponse = await postNewAddress(id, await staff.get(`/admin/locations/${id}`));
    const secondResponse = await postNewAddress(id, firstResponse);

    expect([firstResponse.status, secondResponse.status]).toEqual([422, 303]);
  });

  it('are still questioned after another field was refused', async () => {
    const { id } = await createLocation(server);
    const page = await staff.get(`/admin/locations/${id}`);
    const refusedPage = await postNewAddress(id, page, { name: '' });

    const response = await postNewAddress(id, refusedPage);

    expect(getPageText(response)).toContain('The address changed but these did not.');
  });
});

describe('deleting a site', () => {
  it('removes one that has no receipts', async () => {
    const { id } = await createLocation(server);

    await staff.post(`/admin/locations/${id}/delete`);

    expect(await server.database('locations')).toEqual([]);
  });

  it('keeps one that has receipts', async () => {
    const location = await createLocation(server);
    await createReceipt(server, { site: { ...location, locationId: location.id } });

    const response = await staff.post(`/admin/locations/${location.id}/delete`);

    expect(getPageText(response)).toContain('Hide it from the app instead.');
  });
});
