import { matchInstantRange, matchSearch } from '../lists/filters.js';

/** Selects events, latest first. The `upcoming` filter lists them soonest first. */
export function selectEvents({ database, clock }, { q, status, from, to }) {
  const direction = status === 'upcoming' ? 'asc' : 'desc';
  const query = database('events')
    .where(matchSearch(['title', 'address'], q))
    .where(matchInstantRange('startsAt', { from, to }))
    .orderBy('startsAt', direction)
    .orderBy('id', direction);

  if (status === 'upcoming' || status === 'past') {
    query
      .where({ status: 'published' })
      .where('endsAt', status === 'past' ? '<=' : '>', clock.now());
  } else if (status) {
    query.where({ status });
  }
  return query;
}
