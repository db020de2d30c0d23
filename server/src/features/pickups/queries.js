import { insertRowIfAbsent, updateRow } from '../../database/rows.js';
import { matchOwner } from '../../http/ownership.js';
import { fetchPage } from '../../http/pagination.js';
import { requireRecord } from '../../http/problems.js';

/** Builds a query for pickups, each with its `photoIds` in the donor's order. */
export function selectPickups({ database }) {
  return database('pickups').select(
    'pickups.*',
    database.raw(
      'array(select id from photos where pickup_id = pickups.id order by position) as photo_ids',
    ),
  );
}

export function findPickup(context, id) {
  return selectPickups(context).where({ id }).first();
}

export async function requirePickup(context, id) {
  return requireRecord(await findPickup(context, id), `pickup ${id}`);
}

/** Reads a pickup and holds its row lock until the transaction ends. */
export function lockPickup({ database }, id) {
  return database('pickups').where({ id }).forUpdate().first();
}

export function findOwnedPickup(context, owner, id) {
  return findPickup(context, id).where(matchOwner(owner));
}

export function listOwnedPickups(context, owner, page) {
  return fetchPage(selectPickups(context).where(matchOwner(owner)), 'createdAt', page);
}

export function insertPickup(context, pickup) {
  return insertRowIfAbsent(context, 'pickups', pickup);
}

export function updatePickup(context, conditions, changes) {
  return updateRow(context, 'pickups', conditions, changes);
}
