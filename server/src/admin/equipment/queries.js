import { matchInstantRange, matchSearch } from '../lists/filters.js';

function selectWithRequester(database) {
  return database('equipmentRequests')
    .leftJoin('users', 'users.id', 'equipmentRequests.userId')
    .select('equipmentRequests.*', 'displayName as requesterName', 'email as requesterEmail');
}

export function findRequestWithRequester({ database }, id) {
  return selectWithRequester(database).where('equipmentRequests.id', id).first();
}

export function selectEquipmentRequests({ database }, { q, status, from, to }) {
  const query = selectWithRequester(database)
    .where(matchInstantRange('equipmentRequests.createdAt', { from, to }))
    .orderBy('equipmentRequests.createdAt', 'desc')
    .orderBy('equipmentRequests.id', 'desc');
  if (status) query.where({ status });
  if (!q) return query;

  // Unlike a condition on the joined table, an array of ids lets both alternatives use an index.
  const requesterIds = database('users')
    .where(matchSearch(['displayName'], q))
    .select('id');
  return query.where((builder) =>
    builder
      .where(matchSearch(['org', 'itemType'], q))
      .orWhereRaw('user_id = any(array ?)', [requesterIds]),
  );
}
