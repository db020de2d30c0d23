import { selectUsers } from '../../features/accounts/queries.js';
import { matchSearch } from '../lists/filters.js';

const SEARCH_COLUMNS = ['displayName', 'email'];

export function selectPeople(context, { q, role, status }) {
  return selectUsers(context)
    .select('id', 'displayName', 'email', 'role', 'accountStatus', 'photoFileId', 'createdAt')
    .where(matchSearch(SEARCH_COLUMNS, q))
    .where(role ? { role } : {})
    .where(status ? { accountStatus: status } : {})
    .orderByRaw('lower(display_name), id');
}

/** Without a `status`, selects the waiting applications, oldest first. */
export function selectApplications({ database }, { q, role, status }) {
  const order = status ? 'desc' : 'asc';
  return database('applications')
    .where({ status: status || 'submitted' })
    .where(matchSearch(SEARCH_COLUMNS, q))
    .where(role ? { role } : {})
    .orderBy('createdAt', order)
    .orderBy('id', order);
}

export async function countWaitingApplications({ database }) {
  const [{ count }] = await database('applications').where({ status: 'submitted' }).count();
  return count;
}
