import { normalizeEmail } from '@respruce/rules';
import { selectUsers } from '../../features/accounts/queries.js';

export const EMAIL_COLUMN = {
  key: 'email',
  label: 'E-mail',
  aliases: ['E-mail address'],
  example: 'robin@example.org',
};

/** Returns a Map from e-mail address to user, for the accounts that `rows` name. */
export async function loadUsersByEmail(context, rows) {
  const emails = [...new Set(rows.map(({ values }) => normalizeEmail(values.email)))];
  const users = await selectUsers(context)
    .whereRaw('email = any(?)', [emails])
    .select('id', 'email', 'displayName');
  return new Map(users.map((user) => [user.email, user]));
}
