import { feature } from 'topojson-client';
import atlas from 'us-atlas/counties-10m.json';
import landmarks from './landmarks.json';

const MAINE_FIPS_CODE = '23';
const NEIGHBOR_FIPS_CODES = ['25', '33', '50'];
const LONGITUDE_SCALE = Math.cos((45 * Math.PI) / 180);

// The atlas covers the United States only, so this rough outline stands in for Canada.
const CANADA_OUTLINE = [
  [-76, 44.9],
  [-67.2, 44.9],
  [-66.8, 45.08],
  [-66, 45.2],
  [-64.6, 45.7],
  [-64.6, 52],
  [-76, 52],
];

/** Projects a point onto a plane whose unit is one degree of latitude. */
export function projectPoint({ lat, lng }) {
  return { x: lng * LONGITUDE_SCALE, y: -lat };
}

function projectRing(ring) {
  return ring.map(([lng, lat]) => projectPoint({ lat, lng }));
}

function getRings(geometries) {
  return geometries.flatMap((topology) => {
    const { type, coordinates } = feature(atlas, topology).geometry;
    return (type === 'Polygon' ? coordinates : coordinates.flat()).map(projectRing);
  });
}

const { counties, states } = atlas.objects;

export const COUNTY_RINGS = getRings(
  counties.geometries.filter(({ id }) => id.startsWith(MAINE_FIPS_CODE)),
);

export const NEIGHBOR_RINGS = [
  projectRing(CANADA_OUTLINE),
  ...getRings(states.geometries.filter(({ id }) => NEIGHBOR_FIPS_CODES.includes(id))),
];

export const TOWNS = landmarks.towns.map((town) => ({ ...town, ...projectPoint(town) }));

/** Schematic roads: straight lines from town to town. */
export const ROADS = landmarks.roads.map((townNames) =>
  townNames.map((townName) => TOWNS.find(({ name }) => name === townName)),
);
