/**
 * Returns the active sites as a JSON array. PostgreSQL builds the text, because parsing each site's
 * hours only to serialize them again would take a third of the request's CPU time.
 */
export async function getActiveLocationsJson({ database }) {
  const { rows } = await database.raw(`
    select coalesce(json_agg(sites order by name), '[]')::text as json
    from (
      select id, name, address, lat, lng, place_id as "placeId", store_hours as "storeHours",
        donation_hours as "donationHours", closed_dates as "closedDates", timezone, active, notes,
        rating, count as "ratingCount"
      from locations left join place_ratings using (place_id)
      where active
    ) as sites
  `);
  return rows[0].json;
}

export async function listActiveLocations(context) {
  return JSON.parse(await getActiveLocationsJson(context));
}

export function findLocation({ database }, id) {
  return database('locations').where({ id }).first();
}

export function findPlaceRating({ database }, placeId) {
  return database('placeRatings').where({ placeId }).first();
}
