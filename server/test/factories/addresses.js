import { importAddresses } from '../../src/features/geo/importAddresses.js';

const DEFAULT_POINT = {
  number: 14,
  street: 'Juniper Ledge Road',
  city: 'Portland',
  municipality: '',
  region: 'ME',
  postcode: '04101',
  lat: 43.66,
  lng: -70.26,
};

/** Imports one address point for each entry of `overrideList`. */
export function createAddressPoints(context, overrideList = [{}]) {
  const rows = overrideList.map((overrides, index) => {
    const entries = Object.entries({ ...DEFAULT_POINT, ...overrides });
    return {
      rowNumber: index + 1,
      values: Object.fromEntries(entries.map(([key, value]) => [key, String(value)])),
    };
  });
  return importAddresses(context, [rows]);
}
