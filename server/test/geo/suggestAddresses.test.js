import { beforeEach, describe, expect, it } from 'vitest';
import { createAddressPoints } from '../factories/addresses.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function listSuggestions(text) {
  const response = await server.api.get('/geo/suggest').query({ q: text }).expect(200);
  return response.body.items.map(({ address, precision }) => [address, precision]);
}

describe('GET /geo/suggest on a fresh install', () => {
  it.each([
    ['3 Quill Rd, Cari', '3 Quill Rd, Caribou, ME 04736'],
    ['3 Quill Rd Apt 2 presque i', '3 Quill Rd Apt 2, Presque Isle, ME 04769'],
    ['3 Quill Rd 04736', '3 Quill Rd, Caribou, ME 04736'],
    ['3 Quill Rd, Caribou, Mai', '3 Quill Rd, Caribou, ME 04736'],
    ['3 Broadway Carib', '3 Broadway, Caribou, ME 04736'],
  ])('completes %j as a town match', async (text, expectedAddress) => {
    expect(await listSuggestions(text)).toEqual([[expectedAddress, 'locality']]);
  });

  it('returns at most five suggestions', async () => {
    expect(await listSuggestions('3 Quill Rd, B')).toHaveLength(5);
  });

  it.each(['', '120', '120 Main St', '1 Main St, Portland, OR'])(
    'suggests nothing for %j',
    async (text) => {
      expect(await listSuggestions(text)).toEqual([]);
    },
  );
});

describe('GET /geo/suggest with street data', () => {
  beforeEach(() =>
    createAddressPoints(server, [
      { number: 7, street: 'Juniper Avenue', city: 'Bath', postcode: '04530' },
      { number: 14, street: 'Juniper Ledge Road' },
      { number: 14, street: 'US Route 1' },
      { number: 14, street: 'Cobble Way' },
    ]),
  );

  it('lists streets that have the house number before those that do not', async () => {
    expect(await listSuggestions('14 Juni')).toEqual([
      ['14 Juniper Ledge Road, Portland, ME 04101', 'address'],
      ['14 Juniper Avenue, Bath, ME 04530', 'street'],
    ]);
  });

  it.each([
    ['the start of a town', '14 juniper, por', '14 Juniper Ledge Road'],
    ['a unit', '14 Juniper Ledge Rd Ste 210', '14 Juniper Ledge Road Ste 210'],
    ['a misspelling', '14 Junipur Ledge', '14 Juniper Ledge Road'],
    ['an unfinished route name', '14 US Ro', '14 US Route 1'],
    ['two letters that are also a state code', '14 Co', '14 Cobble Way'],
  ])('completes text with %s', async (_condition, text, expectedStreetLine) => {
    expect(await listSuggestions(text)).toEqual([
      [`${expectedStreetLine}, Portland, ME 04101`, 'address'],
    ]);
  });
});
