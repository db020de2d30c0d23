import { readFile } from 'node:fs/promises';
import { importAddresses } from '../../src/features/geo/importAddresses.js';

const HOUSE_COUNT = 250;

/** Spaces made-up house numbers evenly between the approximate ends of a street. */
function buildStreetRows([street, city, postcode, startLat, startLng, endLat, endLng]) {
  return Array.from({ length: HOUSE_COUNT }, (_, index) => {
    const interpolate = (start, end) => String(start + ((end - start) * index) / HOUSE_COUNT);
    const position = { lat: interpolate(startLat, endLat), lng: interpolate(startLng, endLng) };
    const locality = { city, postcode, region: 'ME', municipality: city };
    const number = index + 1;
    return {
      rowNumber: number,
      values: { number: String(number), street, ...locality, ...position },
    };
  });
}

export async function loadSampleAddresses(context) {
  const streets = JSON.parse(await readFile(new URL('streets.json', import.meta.url), 'utf8'));
  await importAddresses(context, streets.map(buildStreetRows));
}
