import { LOCALITY_ORDER } from './queries.js';

// Keys hold only letters, digits and spaces, all of which sort before "~".
const READINGS_SQL = `
  unnest(:streetPrefixes::text[], :townPrefixes::text[]) as readings (street_prefix, town_prefix)`;
const TOWN_MATCH_SQL = `(
  starts_with(city_key, town_prefix) or starts_with(municipality_key, town_prefix)
  or starts_with(postcode, town_prefix)
)`;

function buildBindings(readings, otherBindings) {
  return {
    streetPrefixes: readings.map(({ streetPrefix }) => streetPrefix),
    townPrefixes: readings.map(({ townPrefix }) => townPrefix),
    ...otherBindings,
  };
}

/** Lists the streets that have `houseNumber` and match a `{ streetPrefix, townPrefix }` reading. */
export async function listStreetsWithNumber({ database }, { readings, houseNumber, limit }) {
  const { rows } = await database.raw(
    `select distinct name, city, postcode, point_count
     from ${READINGS_SQL}
     cross join lateral (
       select streets.* from address_points as points
       join streets on streets.id = points.street_id
       where house_number = :houseNumber
         and points.street_key between street_prefix and street_prefix || '~'
         and ${TOWN_MATCH_SQL}
       order by point_count desc, id
       limit :limit
     ) as matches
     order by point_count desc, name, city
     limit :limit`,
    buildBindings(readings, { houseNumber, limit }),
  );
  return rows;
}

export async function listStreets({ database }, { readings, limit }) {
  const { rows } = await database.raw(
    `select distinct name, city, postcode, point_count
     from ${READINGS_SQL}
     cross join lateral (
       select * from streets
       where street_key between street_prefix and street_prefix || '~' and ${TOWN_MATCH_SQL}
       order by point_count desc, id
       limit :limit
     ) as matches
     order by point_count desc, name, city
     limit :limit`,
    buildBindings(readings, { limit }),
  );
  return rows;
}

/** Lists the streets that have `houseNumber` and are spelled like `baseKey`. */
export function listSimilarStreets({ database }, { baseKey, houseNumber, limit }) {
  return database('streets')
    .select('name', 'city', 'postcode')
    .join('addressPoints', { streetId: 'id', 'addressPoints.streetKey': 'streets.streetKey' })
    .where({ houseNumber })
    .whereRaw('base_key % ?', [baseKey])
    .orderByRaw('similarity(base_key, ?) desc, point_count desc', [baseKey])
    .limit(limit);
}

/** Lists localities by a prefix of their key or ZIP code. Each town comes once before any repeats. */
export function listLocalitiesByPrefix({ database }, { prefixes, limit }) {
  const patterns = prefixes.map((prefix) => `${prefix}%`);
  return database('localities')
    .select('name as city', 'postcode')
    .whereRaw('name_key like any(:patterns) or postcode like any(:patterns)', { patterns })
    .orderByRaw(`row_number() over (partition by name_key order by ${LOCALITY_ORDER})`)
    .orderByRaw('name_key = any(?) desc', [prefixes])
    .orderByRaw('count(*) over (partition by name_key) desc, name_key')
    .limit(limit);
}
