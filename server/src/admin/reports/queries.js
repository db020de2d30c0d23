import { matchDateRange, matchInstantRange } from '../lists/filters.js';

function selectWorkedShifts({ database }, range) {
  return database('shifts').where(matchDateRange('localDate', range)).where('netMinutes', '>', 0);
}

/** Ordered by name, so that a page adds up the shifts of its own people only. */
export function selectHoursByPerson(context, range) {
  const { database } = context;
  const roleTotals = selectWorkedShifts(context, range)
    .whereRaw('user_id = users.id')
    .select('role')
    .count({ shiftCount: '*' })
    .sum({ netMinutes: 'netMinutes' })
    .groupBy('role');
  return database('users')
    .joinRaw(
      `cross join lateral (
         select sum(shift_count)::integer as shift_count, sum(net_minutes)::integer as net_minutes,
           json_agg(json_build_array(role, net_minutes) order by net_minutes desc) as role_minutes
         from ? as role_totals
         having count(*) > 0
       ) as totals`,
      [roleTotals],
    )
    .select('id', 'displayName', 'email', 'totals.*')
    .orderByRaw('lower(display_name), id');
}

export function selectShiftRows(context, range) {
  return selectWorkedShifts(context, range)
    .join('users', 'users.id', 'userId')
    .select('displayName', 'email', 'shifts.role', 'clockIn', 'clockOut', 'localDate')
    .select('grossMinutes', 'lunchMinutes', 'netMinutes', 'needsReview')
    .orderBy(['clockIn', 'shifts.id']);
}

export function selectItemRows({ database }, range) {
  return database('receipts')
    .joinRaw('cross join jsonb_array_elements(items) with ordinality as line (item, line_number)')
    .where(matchDateRange('donationDate', range))
    .whereNull('voidedAt')
    .select('number', 'donationDate', 'source', 'siteName', 'donorName', 'email', 'item')
    .orderBy(['donationDate', 'serialNumber', 'lineNumber']);
}

function selectRequests({ database }, table, range) {
  return database(table).where(matchInstantRange('createdAt', range)).orderBy(['createdAt', 'id']);
}

export function selectPickupRows(context, range) {
  const itemCount = context
    .database('receipts')
    .whereRaw('id = receipt_id')
    .whereNull('voidedAt')
    .select('itemCount');
  return selectRequests(context, 'pickups', range).select('*', itemCount.as('itemCount'));
}

export function selectEquipmentRows(context, range) {
  const name = context.database('users').whereRaw('id = user_id').select('displayName');
  return selectRequests(context, 'equipmentRequests', range).select('*', name.as('requesterName'));
}
