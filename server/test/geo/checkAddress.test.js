import { getDistanceMeters } from '@respruce/rules';
import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createAddressPoints } from '../factories/addresses.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function checkAddress(address) {
  return (await server.api.post('/geo/check').send({ address })).body;
}

describe('POST /geo/check on a fresh install', () => {
  it('accepts an address and keeps its unit', async () => {
    expect(await checkAddress('100 Middle St Ste 210, Portland ME')).toMatchObject({
      address: '100 Middle St Ste 210, Portland ME',
      precision: 'locality',
    });
  });

  it('places an address in its town', async () => {
    const position = await checkAddress('3 Quill Rd, Caribou');

    expect(getDistanceMeters(position, { lat: 46.86, lng: -68.01 })).toBeLessThan(10_000);
  });

  it.each([
    '3 quill rd s portland maine',
    '3 Quill Rd, St. Agatha, Me., U.S.A.',
    '3 Quill Rd, Dover-Foxcroft',
    '3 Quill Rd, Unlisted Village, ME 04401-1234',
    '3 Quill Ct 04401',
    '3 Quill Rd, Washington',
    '3 New Hampshire Ave, Bangor ME, Apt 4',
    '3 Quill Rd\nBangor, ME',
    '3 Quill Rd, Fryeburg, ME 03813',
  ])('accepts %j', async (address) => {
    expect(await checkAddress(address)).toMatchObject({ precision: 'locality' });
  });

  it.each([
    '100 Maine Ave, Long Beach, CA',
    '1 Main St, Portland, OR',
    '1 main st portland or 04101',
    '1 Main St, Portland 97201',
    '3 Quill Rd, Gorham, N.H.',
    '3 quill rd gorham new hampshire',
    '3 quill rd portland ct',
    '3 Quill Rd, Seattle, Washington',
    '3 Quill Rd, Naples, FL 34102',
    '3 Quill Rd, St. Stephen, NB E3L 2C1, Canada',
  ])('refuses %j as outside Maine', async (address) => {
    expect(await checkAddress(address)).toMatchObject({ status: 422, code: 'outside_state' });
  });

  it.each(['3 Quill Rd', '3 Quill Ct', '3 Quill Rd, Nowhereville, ME', '', '?!'])(
    'refuses %j as not found',
    async (address) => {
      expect(await checkAddress(address)).toMatchObject({ status: 422, code: 'address_not_found' });
    },
  );
});

describe('POST /geo/check with street data', () => {
  it.each([
    ['14 juniper ledge rd #2 portland me', {}],
    ['14 Juniper Ledge Rd 04101', {}],
    ['Ledge School, 14 Juniper Ledge Rd., Portland', {}],
    ["14 St. Ann's Pt Rd, Portland", { street: 'Saint Anns Point Road' }],
    ['14 US-1, Portland', { street: 'Route One' }],
    ['14-B Juniper Ledge Rd, Portland', { number: '14B' }],
    ['14 Juniper Ledge Rd, China', { city: 'South China', municipality: 'China' }],
    ['14 Juniper Ledge Rd, Stow 03813', { city: 'Stow', postcode: '03813' }],
  ])('matches %j exactly', async (address, point) => {
    await createAddressPoints(server, [
      { ...point, lat: 43.7 },
      { ...point, number: 90 },
    ]);

    expect(await checkAddress(address)).toMatchObject({ lat: 43.7, precision: 'address' });
  });

  it('falls back to the nearest house number on the street', async () => {
    await createAddressPoints(server, [{ number: 2 }, { number: 400, lat: 43.7 }]);

    expect(await checkAddress('390 Juniper Ledge Rd, Portland')).toMatchObject({
      lat: 43.7,
      precision: 'street',
    });
  });

  it('does not report a misspelled street as exact', async () => {
    await createAddressPoints(server);

    expect(await checkAddress('14 Junipur Ledge Rd, Portland')).toMatchObject({
      precision: 'street',
    });
  });

  it('falls back to the town for an unknown street', async () => {
    await createAddressPoints(server);

    expect(await checkAddress('14 Quill Rd, Portland')).toMatchObject({ precision: 'locality' });
  });

  it('reads a direction before a town as part of the town', async () => {
    await createAddressPoints(server, [
      { street: 'Main Street South' },
      { street: 'Main Street', city: 'South Portland', postcode: '04106', lat: 43.63 },
    ]);

    expect(await checkAddress('14 main st south portland')).toMatchObject({ lat: 43.63 });
  });

  it('prefers the typed town to a distant ZIP code', async () => {
    await createAddressPoints(server, [
      {},
      { number: 20, city: 'Bangor', postcode: '04401', lat: 44.8 },
    ]);

    expect(await checkAddress('14 Juniper Ledge Rd, Bangor 04101')).toMatchObject({ lat: 44.8 });
  });

  it('refuses a New Hampshire address that also exists in Maine', async () => {
    await createAddressPoints(server, [{ city: 'Gorham', postcode: '04038' }]);

    expect(await checkAddress('14 juniper ledge rd gorham nh')).toMatchObject({
      code: 'outside_state',
    });
  });
});

it('answers arbitrary text without a server error', async () => {
  await createAddressPoints(server);
  const addressPart = fastCheck.oneof(
    fastCheck.constantFrom(
      '14',
      '9'.repeat(12),
      'juniper',
      'rd',
      ',',
      'portland',
      'me',
      '04101',
      '#2',
      '%',
      '½',
    ),
    fastCheck.string({ unit: 'grapheme', maxLength: 4 }),
  );

  const property = fastCheck.asyncProperty(fastCheck.array(addressPart), async (parts) => {
    const address = parts.join(' ');
    const checkResponse = await server.api.post('/geo/check').send({ address });
    const suggestResponse = await server.api.get('/geo/suggest').query({ q: address });
    expect([200, 422]).toContain(checkResponse.status);
    expect(suggestResponse.status).toBe(200);
  });

  await fastCheck.assert(property);
});
