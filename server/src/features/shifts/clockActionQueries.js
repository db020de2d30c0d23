// Each write is one statement that locks the user's row as runWithShiftLock does, changes the
// shift and records the action, so it needs no transaction.
import { translateConstraintViolation } from './queries.js';

const RECORD_ACTION_SQL = `
  insert into clock_actions (id, user_id, shift_id, type, occurred_at, received_at, request_hash)
  select :id, user_id, id, :type, :occurredAt, :receivedAt, :requestHash from shift`;

/** Returns the new shift, or undefined if the account is not active. */
export async function insertClockIn({ database }, action, shiftTimes) {
  const sql = `
    with account as (
      select id from users where id = :userId and account_status = 'active' for no key update
    ), shift as (
      insert into shifts (id, user_id, role, status, source, in_lat, in_lng,
        clock_in, local_date, gross_minutes, lunch_minutes, net_minutes)
      select :shiftId, id, :role, 'open', 'clock', :lat, :lng,
        :clockIn, :localDate, :grossMinutes, :lunchMinutes, :netMinutes
      from account
      returning *
    ), action as (${RECORD_ACTION_SQL})
    select * from shift`;
  const { rows } = await database
    .raw(sql, { ...action, ...shiftTimes })
    .catch(translateConstraintViolation);
  return rows[0];
}

/** Returns the closed shift, or undefined if it is past `revision` or its account is deleted. */
export async function insertClockOut({ database }, action, shiftTimes, revision) {
  const sql = `
    with account as (
      select id from users where id = :userId and deleted_at is null for no key update
    ), shift as (
      update shifts
      set status = 'closed', out_lat = :lat, out_lng = :lng, clock_out = :clockOut,
        gross_minutes = :grossMinutes, lunch_minutes = :lunchMinutes, net_minutes = :netMinutes,
        revision = revision + 1
      where id = :shiftId and revision = :revision and user_id = (select id from account)
      returning *
    ), action as (${RECORD_ACTION_SQL})
    select * from shift`;
  const { rows } = await database
    .raw(sql, { ...action, ...shiftTimes, revision })
    .catch(translateConstraintViolation);
  return rows[0];
}

export function findClockAction({ database }, id) {
  return database('clockActions').where({ id }).first();
}
