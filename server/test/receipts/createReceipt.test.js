import { DAY_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { saveLocation } from '../../src/admin/locations/queries.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { buildGuest } from '../factories/users.js';
import { buildReceiptRequest } from '../support/receiptRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const guest = buildGuest();
const LAPTOP = { category: 'Laptops', qty: 1, condition: 'working' };
let location;

beforeEach(async () => {
  server.clock.set('2027-03-10T15:00:00Z');
  await completeOrganization(server);
  location = await createLocation(server);
});

function postReceipt(body, caller = guest) {
  return server.api.post('/receipts').set(caller.headers).send(body);
}

describe('POST /receipts', () => {
  it('issues a numbered receipt 299 m from the site', async () => {
    const response = await postReceipt(buildReceiptRequest(location, { distanceMeters: 299 }));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      number: expect.stringMatching(/^R-\d+$/),
      siteName: 'Bayside Hardware',
      issuer: { legalName: 'Respruce Maine, Inc.', ein: '00-1234567' },
      donationDate: '2027-03-10',
      emailStatus: 'queued',
    });
  });

  it('keeps the donation date of a receipt that arrives 6 days late', async () => {
    const response = await postReceipt(
      buildReceiptRequest(location, { donatedAt: '2027-03-04T15:00:00Z' }),
    );

    expect(response.body).toMatchObject({ donationDate: '2027-03-04', issueDate: '2027-03-10' });
  });

  it("keeps the donor's name on one line", async () => {
    const response = await postReceipt(
      buildReceiptRequest(location, { donorName: 'Alex\n Morin' }),
    );

    expect(response.body.donorName).toBe('Alex Morin');
  });

  it('normalizes the e-mail address', async () => {
    const response = await postReceipt(
      buildReceiptRequest(location, { email: ' Alex@Example.ORG ' }),
    );

    expect(response.body.email).toBe('alex@example.org');
  });

  it.each([
    ['a position 301 m away', { distanceMeters: 301 }, 'too_far_from_site'],
    ['an address without a domain', { email: 'alex@example' }, 'invalid_email'],
    ['two addresses', { email: 'a@example.org,b@example.org' }, 'invalid_email'],
    ['an unlisted category', { items: [{ ...LAPTOP, category: 'Cars' }] }, 'unknown_category'],
    ['a donation over 7 days old', { donatedAt: '2027-03-03T14:59:00Z' }, 'donation_too_old'],
    ['a donation 6 minutes ahead', { donatedAt: '2027-03-10T15:06:00Z' }, 'donation_in_future'],
  ])('refuses %s with a 422', async (_description, overrides, expectedCode) => {
    const response = await postReceipt(buildReceiptRequest(location, overrides));

    expect(response.body).toMatchObject({ status: 422, code: expectedCode });
  });

  it.each([
    ['no items', { items: [] }],
    ['51 lines', { items: Array(51).fill(LAPTOP) }],
    ['a quantity of 0', { items: [{ ...LAPTOP, qty: 0 }] }],
    ['a quantity of 100', { items: [{ ...LAPTOP, qty: 100 }] }],
    ['a blank name', { donorName: '  ' }],
    ['a null latitude', { lat: null }],
    ['February 30', { donatedAt: '2027-02-30T12:00:00Z' }],
    ['a NUL character', { donorName: 'Alex\0' }],
    ['an unpaired surrogate', { items: [{ ...LAPTOP, description: '\ud83d' }] }],
  ])('refuses %s with a 400', async (_description, overrides) => {
    const response = await postReceipt(buildReceiptRequest(location, overrides));

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('refuses an inactive location', async () => {
    const inactiveLocation = await createLocation(server, { name: 'Former site', active: false });

    const response = await postReceipt(buildReceiptRequest(inactiveLocation));

    expect(response.body.code).toBe('unknown_location');
  });

  it('refuses the 11th receipt in an hour to one recipient', async () => {
    for (let index = 0; index < 10; index += 1) {
      await postReceipt(buildReceiptRequest(location), buildGuest()).expect(201);
    }

    const response = await postReceipt(buildReceiptRequest(location), buildGuest());

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('POST /receipts a day after staff hid the site', () => {
  beforeEach(async () => {
    const { id, name, address, donationHours } = location;
    const hours = { donationHours, storeHours: [], closedDates: [] };
    await saveLocation(server, {
      id,
      name,
      address,
      coordinates: location,
      ...hours,
      active: false,
    });
    server.clock.advance(DAY_MS);
  });

  it.each([
    ['accepts a donation made before', '2027-03-10T14:59:00Z', 201],
    ['refuses a donation made after', '2027-03-10T15:01:00Z', 422],
  ])('%s it was hidden', async (_description, donatedAt, expectedStatus) => {
    const response = await postReceipt(buildReceiptRequest(location, { donatedAt }));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('repeating POST /receipts', () => {
  it('stores one receipt for 5 concurrent copies of a request', async () => {
    const body = buildReceiptRequest(location);

    const responses = await Promise.all(Array.from({ length: 5 }, () => postReceipt(body)));

    const storedNumbers = await server.database('receipts').pluck('number');
    expect([...new Set(responses.map((response) => response.body.number))]).toEqual(storedNumbers);
    expect(storedNumbers).toHaveLength(1);
  });

  it('returns the first receipt even when the donation is by then over 7 days old', async () => {
    const body = buildReceiptRequest(location, { donatedAt: '2027-03-10T15:00:00Z' });
    const firstResponse = await postReceipt(body);
    server.clock.advance(8 * DAY_MS);

    const response = await postReceipt(body);

    expect(response.status).toBe(200);
    expect(response.body).toEqual(firstResponse.body);
  });

  it('refuses the same id with another body', async () => {
    const body = buildReceiptRequest(location);
    await postReceipt(body);

    const response = await postReceipt({ ...body, donorName: 'Sam Ouellette' });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('refuses the same id from another owner', async () => {
    const body = buildReceiptRequest(location);
    await postReceipt(body);

    const response = await postReceipt(body, buildGuest());

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });
});
