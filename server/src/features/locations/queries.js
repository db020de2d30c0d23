export function listActiveLocations({ database }) {
  return database('locations')
    .leftJoin('placeRatings', 'placeRatings.placeId', 'locations.placeId')
    .where({ active: true })
    .orderBy('name')
    .select('locations.*', 'placeRatings.rating', 'placeRatings.count as ratingCount');
}

export function findLocation({ database }, id) {
  return database('locations').where({ id }).first();
}

export function findPlaceRating({ database }, placeId) {
  return database('placeRatings').where({ placeId }).first();
}
