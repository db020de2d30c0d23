import { selectUsers } from '../accounts/queries.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';

const DEFAULT_PREFERENCES = { events: true, news: true, shifts: true, equipment: true };

export async function getPreferences({ database }, userId) {
  const preferences = await database('notificationPreferences')
    .where({ userId })
    .first(Object.keys(DEFAULT_PREFERENCES));
  return preferences ?? DEFAULT_PREFERENCES;
}

/** Writes only the columns in `changes`, so that two devices do not undo each other's changes. */
export function updatePreferences(context, userId, changes) {
  return runWithRequesterLock(context, userId, ({ database }) =>
    database('notificationPreferences')
      .insert({ ...changes, userId })
      .onConflict('userId')
      .merge(),
  );
}

export function deletePreferences({ database }, userId) {
  return database('notificationPreferences').where({ userId }).delete();
}

/** Builds a query for the users who accept `kind`. A kind without a preference reaches everyone. */
export function selectRecipients(context, kind) {
  const query = selectUsers(context);
  if (!(kind in DEFAULT_PREFERENCES)) return query;
  return query.whereNotExists(
    context.database('notificationPreferences').whereRaw('user_id = users.id').where(kind, false),
  );
}
