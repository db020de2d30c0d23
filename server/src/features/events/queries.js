const MAX_LISTED_EVENT_COUNT = 200;

/** Lists the published and cancelled events that have not ended, soonest first. */
export function listUpcomingEvents({ database, clock }) {
  return database('events')
    .whereNot({ status: 'draft' })
    .where('endsAt', '>', clock.now())
    .orderBy(['startsAt', 'id'])
    .limit(MAX_LISTED_EVENT_COUNT);
}

export function findEvent({ database }, id) {
  return database('events').where({ id }).first();
}
