import { matchInstantRange, matchSearch } from '../lists/filters.js';

const RECORD_HISTORY_MAX_COUNT = 50;

export function insertAuditEntry({ database, clock }, { actorId, section, summary, note, path }) {
  return database('auditEntries').insert({
    actorId,
    section,
    summary,
    note: note || null,
    path,
    createdAt: clock.now(),
  });
}

function selectEntries(database) {
  const actorName = database('users').select('displayName').whereRaw('users.id = actor_id');
  return database('auditEntries').select('*', actorName.as('actorName'));
}

export function selectAuditEntries({ database }, { q, section, from, to }) {
  return selectEntries(database)
    .where(section ? { section } : {})
    .where(matchSearch(['summary'], q))
    .where(matchInstantRange('createdAt', { from, to }))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}

/** Lists the newest entries about the record whose page is `path`. */
export function listRecordHistory({ database }, path) {
  return selectEntries(database)
    .where({ path })
    .orderBy('id', 'desc')
    .limit(RECORD_HISTORY_MAX_COUNT);
}
