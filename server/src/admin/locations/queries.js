import { Problem } from '../../http/problems.js';
import { matchSearch } from '../lists/filters.js';

const LOCATION_HAS_RECEIPTS = {
  status: 409,
  code: 'location_has_receipts',
  title:
    'Receipts were issued at this site, so it cannot be deleted. Hide it from the app instead.',
};

export function selectLocations({ database }, { q, status }) {
  return database('locations')
    .where(status ? { active: status === 'live' } : {})
    .where(matchSearch(['name', 'address'], q))
    .orderBy(['name', 'id']);
}

/** Inserts the location, or updates it when `id` is given. Returns its id. */
export async function saveLocation({ database, clock }, location) {
  if (location.id && !location.active) {
    await database('locations')
      .where({ id: location.id, active: true })
      .update({ deactivatedAt: clock.now() });
  }
  const { coordinates, donationHours, storeHours, closedDates, ...columns } = location;
  const [{ id }] = await database('locations')
    .insert({
      ...columns,
      lat: coordinates?.lat ?? null,
      lng: coordinates?.lng ?? null,
      donationHours: JSON.stringify(donationHours),
      storeHours: storeHours.length > 0 ? JSON.stringify(storeHours) : null,
      closedDates: JSON.stringify([...new Set(closedDates)].sort()),
    })
    .onConflict('id')
    .merge()
    .returning('id');
  return id;
}

export async function deleteLocation({ database }, id) {
  try {
    await database('locations').where({ id }).delete();
  } catch (error) {
    if (error.constraint !== 'receipts_location_id_fkey') throw error;
    throw new Problem(LOCATION_HAS_RECEIPTS, `receipts refer to location ${id}`);
  }
}
