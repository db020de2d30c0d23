import { formatEventTime } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { Problem, STATUS_CONFLICT } from '../../http/problems.js';
import { notifySubscribers } from '../notifications/service.js';
import { EVENT_ENDED, EVENT_ENDS_TOO_EARLY } from './problems.js';
import { findEvent } from './queries.js';

/** A mistyped date would unlist the event, and every phone would then delete its reminder. */
async function assertNotMovedToPast(context, { id, endsAt }) {
  const now = context.clock.now();
  const previousEvent = await findEvent(context, id);
  if (previousEvent?.status === 'published' && previousEvent.startsAt > now && endsAt <= now) {
    throw new Problem(
      EVENT_ENDED,
      `endsAt must be in the future; received ${endsAt.toISOString()}`,
    );
  }
}

/** Creates a draft, or changes an event without changing its status. */
export async function saveEvent(context, event) {
  if (event.endsAt <= event.startsAt) {
    throw new Problem(EVENT_ENDS_TOO_EARLY, 'endsAt must be later than startsAt');
  }
  await assertNotMovedToPast(context, event);
  const [savedEvent] = await context
    .database('events')
    .insert(event, '*')
    .onConflict('id')
    .merge()
    .whereNot('events.status', 'cancelled');
  if (!savedEvent) throw new Problem(STATUS_CONFLICT, `event ${event.id} must not be cancelled`);
  return savedEvent;
}

/** Each transition can happen once, so subscribers hear of it once. */
function announceTransition(context, id, { from, to, heading }) {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const [event] = await database('events')
      .where({ id, status: from })
      .update({ status: to }, '*');
    if (!event) throw new Problem(STATUS_CONFLICT, `event ${id} must have status "${from}"`);
    if (event.endsAt <= clock.now()) {
      throw new Problem(EVENT_ENDED, `event ${id} ended at ${event.endsAt.toISOString()}`);
    }
    const notifiedCount = await notifySubscribers(transaction, {
      kind: 'events',
      title: `${heading}: ${event.title}`,
      body: `${formatEventTime(event)}\n${event.address}`,
      path: 'events',
    });
    return { event, notifiedCount };
  });
}

export function publishEvent(context, id) {
  return announceTransition(context, id, { from: 'draft', to: 'published', heading: 'New event' });
}

export function cancelEvent(context, id) {
  return announceTransition(context, id, {
    from: 'published',
    to: 'cancelled',
    heading: 'Canceled',
  });
}

export async function deleteDraftEvent({ database }, id) {
  const [event] = await database('events').where({ id, status: 'draft' }).delete('*');
  if (!event) throw new Problem(STATUS_CONFLICT, `event ${id} must be a draft`);
  return event;
}
