const MIN_STREET_SIMILARITY = 0.5;

/** Within one town or ZIP code, the most representative locality comes first. */
export const LOCALITY_ORDER = 'is_bundled desc, point_count desc, postcode';

export function listLocalities({ database }, { nameKeys, postcodes }) {
  return database('localities')
    .whereIn('nameKey', nameKeys)
    .orWhereIn('postcode', postcodes)
    .orderByRaw(LOCALITY_ORDER);
}

/**
 * Finds the point with the nearest house number on the best-matching street of a town, its ZIP
 * codes or `postcode`. A street matches by one of `streetKeys`, best first, or by `baseKey`'s
 * spelling.
 */
export async function findNearestPoint({ database }, search) {
  const { rows } = await database.raw(
    `with matching_streets as materialized (
       select id, city_key, municipality_key, postcode,
         array_position(:streetKeys, street_key) as key_rank,
         similarity(street_key, :fullStreetKey) as key_similarity
       from streets
       where (
           city_key = :townKey or municipality_key = :townKey or postcode = :postcode
           or postcode = any(array(select postcode from localities where name_key = :townKey and is_bundled))
         )
         and (street_key = any(:streetKeys) or similarity(base_key, :baseKey) >= :minSimilarity)
     )
     select house_number, street_key, lat, lng,
       :townKey in (city_key, municipality_key) or postcode = :postcode as is_in_typed_area
     from matching_streets
     join address_points on street_id = matching_streets.id
     order by
       key_rank,
       key_similarity desc,
       :townKey in (city_key, municipality_key) desc,
       abs(substring(house_number from '^\\d+')::integer - :houseNumberValue),
       house_number = :houseNumber desc,
       postcode = :postcode desc,
       municipality_key = :townKey desc,
       house_number, street_id
     limit 1`,
    {
      ...search,
      fullStreetKey: search.streetKeys[0],
      houseNumberValue: Number.parseInt(search.houseNumber ?? '0', 10),
      minSimilarity: MIN_STREET_SIMILARITY,
    },
  );
  return rows[0];
}
